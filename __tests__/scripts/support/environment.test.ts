import { loadEnvironment } from '../../../scripts/support/environment';
import { scratchFile } from '../../support/scratch';

const SAVED_ON_WINDOWS = '\uFEFFAPPLE_TEAM_ID=TEAM123456\r\nBUILD_NUMBER=7\r\n';
const load = (contents) => loadEnvironment(scratchFile('.env', contents));

test('a byte-order mark does not hide the first setting', () => {
  expect(load(SAVED_ON_WINDOWS).APPLE_TEAM_ID).toBe('TEAM123456');
});

test('a file in UTF-16, as PowerShell writes one, is refused with how to save it', () => {
  expect(() => load(Buffer.from(SAVED_ON_WINDOWS, 'utf16le'))).toThrow(
    '.env: it is not saved as UTF-8',
  );
});

test('a line of spaces does not hide the next setting', () => {
  expect(load('APP_ENV=production\n  \nBUILD_NUMBER=7').BUILD_NUMBER).toBe('7');
});

// Node 24 reads this file. Node 20 misreads it, and so would a build.
test('a setting under a line of spaces and a comment is read or named, never lost', async () => {
  const outcome = await Promise.resolve('APP_ENV=production\n  \n# Raise it.\nBUILD_NUMBER=7')
    .then((contents) => load(contents).BUILD_NUMBER)
    .catch((error) => error.message);
  expect(outcome).toMatch(/^7$|\.env: a line above BUILD_NUMBER has only spaces/);
});
