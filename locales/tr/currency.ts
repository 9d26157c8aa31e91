export const currency = {
  amount: 'Tutar ({{code}})',
  enterAmount: 'Bir tutar yazın',
  faults: {
    unreadable: 'Tutar anlaşılamadı. 1250,50 gibi, yalnızca rakamla yazın.',
    notPositive: 'Tutar sıfırdan büyük olmalı.',
    tooPrecise: 'En çok iki ondalık basamak yazın.',
    tooLarge: 'Tutar en çok 1.000.000 olabilir.',
  },
  from: 'Hangi paradan',
  to: 'Hangi paraya',
  swap: 'Yönü değiştir',
  search: 'Para birimi ara',
  ratesFrom: 'Kur zamanı: {{day}} {{time}}',
  published: '{{day}} tarihli gösterge kuru. Döviz bürolarında farklı olabilir.',
  loading: 'Kurlar alınıyor',
  unavailable: 'Kurlar alınamadı',
  needsOneConnection: 'Kurlar bir kez alındıktan sonra çevirici internetsiz de çalışır.',
};
