import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kt: kotlin, swift });

const SOURCES = ['modules', 'targets']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name)),
  )
  .filter((file) => /\.(kt|swift)$/.test(file));

const read = (file) => readFileSync(file, 'utf8');
const namesIn = (text, pattern) => new Set([...text.matchAll(pattern)].map(([, name]) => name));

/** The parser marks what it cannot read, and invents an empty token for one that is missing. */
function faultyLines(node) {
  const isFault = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node.range().start.line + 1] : node.children().flatMap(faultyLines);
}

const syntaxFaults = (language, text) => faultyLines(parse(language, text).root());

test.each(SOURCES)('%s has no syntax error', (file) => {
  expect(syntaxFaults(path.extname(file).slice(1), read(file))).toEqual([]);
});

test.each([
  ['kt', 'class A {\n  fun b() {\n}\n'],
  ['swift', 'struct A {\n  func b() {\n}\n'],
])('the syntax check notices a missing brace in a .%s file', (language, text) => {
  expect(syntaxFaults(language, text)).not.toEqual([]);
});

test('TypeScript declares exactly the functions that Swift and Kotlin define', () => {
  const definitions = SOURCES.filter((file) => file.includes('RefikSystemModule')).map(read);

  expect(namesIn(read('modules/refik-system/index.ts'), /^ {2}(\w+)\??: \(/gm)).toEqual(
    namesIn(definitions.join('\n'), /Function(?:<\w+>)?\("(\w+)"/g),
  );
});

describe.each(['android', 'apple'])('linking for %s', (platform) => {
  const command = `npx --no-install expo-modules-autolinking resolve --json --platform ${platform}`;
  const { modules } = JSON.parse(execSync(command));

  test('finds our own module', () => {
    expect(modules.map(({ packageName }) => packageName)).toContain('refik-system');
  });

  test('takes every Expo module from one major version', () => {
    const majors = modules
      .filter(({ packageName }) => /^@?expo\b/.test(packageName))
      .map(({ packageVersion }) => packageVersion.split('.')[0]);

    expect([...new Set(majors)]).toHaveLength(1);
  });
});
