import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { TEST_CODE } from '../../dev/testCode';
import { MEDIA_FOLDER } from '../../scripts/media/madeIndex';
import { formatCode } from '../../utils/access/guestCode';
import { scratchFolder } from '../support/scratch';
import { expo } from './project';

const MB = 1_000_000;
const NOT_FOR_PHONES = [
  /^\/(dev|__tests__|scripts|plugins)\//,
  /^\/api\/(?!contract\.ts)/,
  /node_modules\/(react-native-web|react-dom|@testing-library|jest[^/]*|sql\.js)\//,
];

/** Hermes publishes no compiler for Linux on Arm. */
const makesBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportApp(...flags) {
  const folder = scratchFolder();
  expo(['export', '--output-dir', folder, ...flags, ...(makesBytecode ? [] : ['--no-bytecode'])]);
  const read = (file) => readFileSync(path.join(folder, file));
  return {
    ...JSON.parse(read('metadata.json')).fileMetadata,
    read,
    sizeOf: (file) => statSync(path.join(folder, file)).size,
  };
}

describe('what the bundles hold', () => {
  let app;
  const modulesOf = (system) => JSON.parse(app.read(`${app[system].bundle}.map`)).sources;

  beforeAll(() => {
    app = exportApp('--source-maps');
  });

  describe.each(['android', 'ios'])('on %s', (system) => {
    test('the phone’s own services', () => {
      expect(modulesOf(system)).toContain('/services/phone/index.ts');
    });

    test('nothing of the preview, the tests, the scripts or the server', () => {
      const strays = modulesOf(system).filter((name) =>
        NOT_FOR_PHONES.some((pattern) => pattern.test(name)),
      );

      expect(strays).toEqual([]);
    });

    test('no test code', () => {
      const bundle = app.read(app[system].bundle);

      expect([TEST_CODE, formatCode(TEST_CODE)].filter((code) => bundle.includes(code))).toEqual(
        [],
      );
    });
  });
});

(makesBytecode ? describe : describe.skip)('the size of the Android export', () => {
  let app;

  // With no source map, the debug tables stay inside the bytecode, so this is its larger form.
  beforeAll(() => {
    app = exportApp('--platform', 'android', '--dump-assetmap');
  });

  test('its bytecode is 10 MB at most', () => {
    expect(app.sizeOf(app.android.bundle)).toBeLessThanOrEqual(10 * MB);
  });

  test('all its files, before the operator’s media, are 14 MB at most', () => {
    const operatorMedia = Object.values(JSON.parse(app.read('assetmap.json')))
      .filter(({ httpServerLocation }) => httpServerLocation.endsWith(MEDIA_FOLDER))
      .flatMap(({ fileHashes }) => fileHashes);
    const ownAssets = app.android.assets
      .map((asset) => asset.path)
      .filter((file) => !operatorMedia.includes(path.basename(file)));
    const sizes = [app.android.bundle, ...ownAssets].map(app.sizeOf);

    expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(14 * MB);
  });
});
