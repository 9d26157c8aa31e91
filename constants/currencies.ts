import type { Words } from './languages';

type CurrencyNames = Words & {
  /** Other words by which it is searched for. */
  also?: string;
};

/** In the picker's order. Hermes has no Intl.DisplayNames to take these from. */
export const CURRENCIES: Record<string, CurrencyNames> = {
  SAR: { tr: 'Suudi riyali', en: 'Saudi riyal', also: 'Suudi Arabistan Saudi Arabia' },
  TRY: { tr: 'Türk lirası', en: 'Turkish lira', also: 'Türkiye TL Turkey' },
  USD: { tr: 'ABD doları', en: 'US dollar', also: 'Amerika America United States' },
  EUR: { tr: 'Euro', en: 'Euro', also: 'Avro Avrupa Almanya Europe Germany' },
  GBP: { tr: 'İngiliz sterlini', en: 'British pound', also: 'İngiltere United Kingdom sterling' },
  AED: { tr: 'BAE dirhemi', en: 'UAE dirham', also: 'Dubai Emirlikleri Emirates' },
  AUD: { tr: 'Avustralya doları', en: 'Australian dollar' },
  AZN: { tr: 'Azerbaycan manatı', en: 'Azerbaijani manat' },
  BAM: { tr: 'Bosna-Hersek markı', en: 'Bosnian mark' },
  BDT: { tr: 'Bangladeş takası', en: 'Bangladeshi taka' },
  BHD: { tr: 'Bahreyn dinarı', en: 'Bahraini dinar' },
  CAD: { tr: 'Kanada doları', en: 'Canadian dollar', also: 'Canada' },
  CHF: { tr: 'İsviçre frangı', en: 'Swiss franc', also: 'frank Switzerland' },
  CNY: { tr: 'Çin yuanı', en: 'Chinese yuan', also: 'China' },
  DKK: { tr: 'Danimarka kronu', en: 'Danish krone', also: 'Denmark' },
  DZD: { tr: 'Cezayir dinarı', en: 'Algerian dinar' },
  EGP: { tr: 'Mısır lirası', en: 'Egyptian pound' },
  IDR: { tr: 'Endonezya rupisi', en: 'Indonesian rupiah' },
  INR: { tr: 'Hindistan rupisi', en: 'Indian rupee' },
  IQD: { tr: 'Irak dinarı', en: 'Iraqi dinar' },
  JOD: { tr: 'Ürdün dinarı', en: 'Jordanian dinar' },
  JPY: { tr: 'Japon yeni', en: 'Japanese yen', also: 'Japonya' },
  KWD: { tr: 'Kuveyt dinarı', en: 'Kuwaiti dinar' },
  KZT: { tr: 'Kazakistan tengesi', en: 'Kazakhstani tenge' },
  MAD: { tr: 'Fas dirhemi', en: 'Moroccan dirham', also: 'Morocco' },
  MYR: { tr: 'Malezya ringgiti', en: 'Malaysian ringgit' },
  NOK: { tr: 'Norveç kronu', en: 'Norwegian krone', also: 'Norway' },
  OMR: { tr: 'Umman riyali', en: 'Omani rial' },
  PKR: { tr: 'Pakistan rupisi', en: 'Pakistani rupee' },
  QAR: { tr: 'Katar riyali', en: 'Qatari riyal' },
  RUB: { tr: 'Rus rublesi', en: 'Russian rouble', also: 'Rusya' },
  SEK: { tr: 'İsveç kronu', en: 'Swedish krona', also: 'Sweden' },
  TND: { tr: 'Tunus dinarı', en: 'Tunisian dinar' },
  UZS: { tr: 'Özbekistan somu', en: 'Uzbekistani som' },
};
