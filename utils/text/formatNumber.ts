import type { Language } from '../../constants/languages';

export const NUMBER_MARKS = {
  tr: { thousands: '.', decimal: ',' },
  en: { thousands: ',', decimal: '.' },
};

export function formatNumber(value: number, language: Language, decimals = 0): string {
  const marks = NUMBER_MARKS[language];
  const [whole = '', fraction] = value.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, marks.thousands);
  return fraction ? grouped + marks.decimal + fraction : grouped;
}
