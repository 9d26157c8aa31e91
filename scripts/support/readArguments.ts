import { parseArgs } from 'node:util';

/** The value of each `--name value` that was given. Anything else is refused, with the usage. */
export function readArguments<Name extends string>(
  args: string[],
  names: Name[],
  usage: string,
): Partial<Record<Name, string>> {
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' } as const]));
  try {
    return parseArgs({ args, options }).values as Partial<Record<Name, string>>;
  } catch (error) {
    const hint = 'Keep the " -- " before the options, and put quotes around a value with spaces.';
    throw new Error([(error as Error).message, hint, '', usage].join('\n'), { cause: error });
  }
}
