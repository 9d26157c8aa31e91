import * as v from 'valibot';
import type { Providers } from './providers';
import { getJson } from './requests';

const degrees = v.pipe(v.string(), v.decimal(), v.transform(Number));

const results = v.array(
  v.object({ lat: degrees, lon: degrees, name: v.nullish(v.string()), display_name: v.string() }),
);

export function nominatimProvider(url: string): Providers['places'] {
  return async ({ q, lang }, signal) => {
    const params = {
      q,
      format: 'jsonv2',
      limit: '10',
      countrycodes: 'sa',
      // Few Saudi places have a Turkish name, and an English one reads better than none.
      'accept-language': `${lang},en`,
    };
    const found = v.parse(results, await getJson(`${url}/search`, { params, signal }));

    return found.map(({ lat, lon, name: ownName, display_name: fullName }) => {
      const parts = fullName.split(', ');
      const name = [ownName, ...parts].find(Boolean) ?? fullName;
      return { name, address: parts.filter((part) => part !== name).join(', '), lat, lon };
    });
  };
}
