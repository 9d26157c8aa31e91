import type { Language } from '../../constants/languages';
import { toWesternDigits } from '../text/digits';
import { withoutDirectionMarks } from '../text/direction';
import { NUMBER_MARKS } from '../text/formatNumber';

const AMOUNT_LIMIT = 1_000_000;

type AmountFault = 'empty' | 'unreadable' | 'notPositive' | 'tooPrecise' | 'tooLarge';

type Reading = { amount: number; fault?: never } | { amount?: never; fault: AmountFault };

/** Arabic's own marks, ٬ and ٫, and a space between thousands mean the same in every notation. */
function notation({ thousands, decimal }: (typeof NUMBER_MARKS)[Language]): RegExp {
  const grouped = `[1-9]\\d{0,2}(?:[${thousands}٬ ]\\d{3})+`;
  return new RegExp(`^([-−]?)(${grouped}|\\d*)(?:[${decimal}٫](\\d*))?$`);
}

const NOTATIONS = { tr: notation(NUMBER_MARKS.tr), en: notation(NUMBER_MARKS.en) };

/** Takes either notation. Where both fit, as for `1.250`, the app's language decides. */
export function readAmount(typed: string, language: Language): Reading {
  const text = toWesternDigits(withoutDirectionMarks(typed))
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  const parts =
    NOTATIONS[language].exec(text) ?? NOTATIONS.tr.exec(text) ?? NOTATIONS.en.exec(text);
  if (!parts) return { fault: 'unreadable' };

  const [, minus, whole = '', fraction = ''] = parts;
  if (whole + fraction === '') return { fault: 'empty' };
  if (fraction.length > 2) return { fault: 'tooPrecise' };

  const amount = Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  if (minus || amount === 0) return { fault: 'notPositive' };
  return amount > AMOUNT_LIMIT ? { fault: 'tooLarge' } : { amount };
}
