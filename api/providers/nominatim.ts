import * as z from 'zod/mini';
import { getJson } from './getJson';
import type { Providers } from './providers';

const degrees = z.pipe(z.string().check(z.regex(z.regexes.number)), z.transform(Number));

const results = z.array(
  z.object({ lat: degrees, lon: degrees, name: z.nullish(z.string()), display_name: z.string() }),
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
    const found = results.parse(await getJson(`${url}/search`, { params, signal }));

    return found.map(({ lat, lon, name: ownName, display_name: fullName }) => {
      const parts = fullName.split(', ');
      const name = [ownName, ...parts].find(Boolean) ?? fullName;
      return { name, address: parts.filter((part) => part !== name).join(', '), lat, lon };
    });
  };
}
