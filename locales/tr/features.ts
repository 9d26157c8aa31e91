export const features = {
  Guide: {
    short: 'Rehber',
    title: 'Hac ve umre rehberi',
    summary: 'Adım adım ibadetler, niyetler ve dualar',
  },
  Hotel: { short: 'Otelim', title: 'Otelim', summary: 'Otelinizi kaydedin, yolunu bulun' },
  Quran: { short: "Kur'an", title: "Kur'an-ı Kerim", summary: '114 sure, meal ve tilavet' },
  Translate: { short: 'Çeviri', title: 'Sesli çeviri', summary: 'Siz konuşun, Refik çevirsin' },
  HolyPlaces: {
    short: 'Mekânlar',
    title: 'Kutsal mekânlar',
    summary: "Mekke ve Medine'de ziyaret yerleri",
  },
  Notes: { short: 'Notlar', title: 'Notlarım', summary: 'Dua isteyenler, ilaçlar, listeler' },
  Currency: { short: 'Döviz', title: 'Döviz çevirici', summary: 'Riyal kaç lira eder?' },
  Assistant: { short: 'Asistan', title: 'Asistan', summary: 'Hac, umre ve yolculuk soruları' },
  Contact: { short: 'İletişim', title: 'İletişim', summary: 'Acenteniz ve acil numaralar' },
  needsCode: 'Misafir koduyla açılır',
};
