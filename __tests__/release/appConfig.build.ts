import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_CODE } from '../../dev/testCode';
import { copyProject, expo } from './project';

const bundledConfig = (settings) => expo(['config', '--type', 'public', '--json'], settings);

test('the app is handed the operator, with numbers that work abroad', () => {
  expect(JSON.parse(bundledConfig()).extra.operator).toMatchObject({
    name: 'Çağrı Turizm',
    whatsapp: '+90 532 123 45 67',
  });
});

test('the app is told which system has a Maps key', () => {
  const { extra } = JSON.parse(bundledConfig({ GOOGLE_MAPS_IOS_KEY: ' ' }));

  expect(extra.hasMapsKey).toEqual({ ios: false, android: true });
});

test('even the sample operator’s config does not hold the test code', () => {
  const sample = { APP_ENV: 'development', OPERATOR_FILE: 'dev/operator.json' };

  expect(bundledConfig(sample)).not.toContain(TEST_CODE);
});

test('with no operator file, the build says what to provide', () => {
  expect(() => bundledConfig({ OPERATOR_FILE: '' })).toThrow('Set OPERATOR_FILE');
});

test('a store build refuses the sample operator', () => {
  expect(() => bundledConfig({ OPERATOR_FILE: 'dev/operator.json' })).toThrow(/name: .*sample/);
});

test.each([
  ['content/guide/steps/umrah.json', [{ id: 'new-step' }], '"new-step" > title'],
  ['content/places/medina.json', [{ id: 'new-place' }], '"new-place" > name'],
  ['content/media.json', { adhans: [{ id: 'adhan_new' }] }, 'adhans > "adhan_new" > source'],
])('a mistake in %s fails the build with the entry and the field', (file, contents, field) => {
  const cwd = copyProject();
  writeFileSync(path.join(cwd, file), JSON.stringify(contents));

  expect(() => bundledConfig({ cwd })).toThrow(`${file}: ${field}`);
});
