import { type ParseErrorCode, printParseErrorCode, visit } from 'jsonc-parser';

const LONE_BACKSLASH = 'a \\ inside a text must be written \\\\. In a path, write /';
const CAUSES: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  CloseBraceExpected: 'a closing } is missing',
  CloseBracketExpected: 'a closing ] is missing',
  ColonExpected: 'a colon is missing after a name',
  CommaExpected: 'a comma or a closing bracket is missing here, or on the line before',
  EndOfFileExpected: 'there is more after the last closing bracket',
  InvalidCharacter: 'a text holds a tab or another unseen character',
  InvalidCommentToken: 'comments are not allowed',
  InvalidEscapeCharacter: LONE_BACKSLASH,
  InvalidSymbol: 'a text goes between straight quotes ("), and quotes inside it are curly (“ ”)',
  InvalidUnicode: LONE_BACKSLASH,
  PropertyNameExpected: 'a name in quotes is missing, or a number has a decimal comma',
  UnexpectedEndOfString: 'a text has no closing quote. For a new line inside it, write \\n',
  ValueExpected: 'a value is missing',
};

/** The first slip in the syntax, with its line. `JSON.parse` gives no line for the likeliest. */
export function jsonMistake(text: string): string | undefined {
  const mistakes: string[] = [];
  const fields = new Set<string>();

  function note(offset: number, cause = 'this cannot be read') {
    const line = text.slice(0, offset).split('\n').length;
    mistakes.push(`it is not valid JSON on line ${line}: ${cause}`);
  }

  function onError(code: ParseErrorCode, offset: number) {
    const before = text.slice(0, offset).trimEnd();
    if (before.endsWith(',') && /[\]}]/.test(text.charAt(offset))) {
      note(before.length, 'the last entry must have no comma after it');
    } else {
      note(offset, CAUSES[printParseErrorCode(code)]);
    }
  }

  visit(
    text,
    {
      onError,
      // `JSON.parse` would keep the second of two fields with one name, and say nothing.
      onObjectProperty(name, offset, _length, _line, _column, pathOf) {
        const field = JSON.stringify([...pathOf(), name]);
        if (fields.has(field)) note(offset, `"${name}" is given a second time`);
        fields.add(field);
      },
    },
    { disallowComments: true },
  );
  return mistakes[0];
}
