export const about = {
  title: 'Hakkında',
  summary: 'Gizlilik, kaynaklar ve sürüm',
  version: 'Sürüm {{version}}',
  promise: 'Üyelik istemez, reklam göstermez.',
  stays: {
    title: 'Telefonunuzda kalanlar',
    message:
      'Notlarınız, oteliniz, sohbet ve çeviri geçmişiniz, ayarlarınız ve kaldığınız yerler yalnızca bu telefonda saklanır; bulut yedeğine de girmez. Vakitler ve kıble telefonunuzda hesaplanır.',
  },
  leaves: {
    title: 'Telefonunuzdan çıkanlar',
    assistant: {
      what: 'Sorularınız ve sesiniz',
      when: 'Asistanı veya çeviriyi kullandığınızda, izninizle: acentenizin sunucusuna, oradan yapay zekâ sağlayıcısına. Sorunuzla birlikte son 10 mesaj da gider.',
    },
    hotel: {
      what: 'Aradığınız yer ve konumunuz',
      when: 'Otel aradığınızda yazdıklarınız; yol tarifi istediğinizde sizin ve otelinizin konumu: acentenizin sunucusuna, oradan harita sağlayıcısına.',
    },
    map: {
      what: 'Haritada baktığınız bölge',
      when: 'Bir harita göründüğünde: Google Haritalar’a. Google ayrıca cihaz bilgisi ve adınızı içermeyen bir kimlik toplar.',
    },
    recitation: {
      what: 'Dinlediğiniz ayet',
      when: 'Tilaveti başlattığınızda: ses kayıtlarını sunan siteye.',
    },
    code: {
      what: 'Misafir kodunuz',
      when: 'Kod doğrulanırken, kurlar alınırken ve diğer her istekte: acentenizin sunucusuna. Kod bütün kafilede aynıdır; kim olduğunuzu göstermez.',
    },
    footnote:
      'Bağlandığınız her sunucu IP adresinizi görür. Acentenizin sunucusu sizinle ilgili kayıt tutmaz.',
  },
  erase: {
    label: 'Verilerimi sil',
    title: 'Tüm verileriniz silinsin mi?',
    message:
      'Notlarınız, oteliniz, geçmişiniz, ayarlarınız ve misafir kodunuz silinir; kurulu uyarılar ve geri sayım kaldırılır. Geri alınamaz.',
    confirm: 'Hepsini sil',
    done: 'Verileriniz silindi',
    failed: 'Verileriniz silinemedi. Tekrar deneyin.',
  },
  credits: {
    title: 'Kaynaklar',
    summary: 'Tanzil, GeoNames ve diğerleri',
    sources: 'Metinler ve veriler',
    adhans: 'Ezanlar (uyarılar için kısaltıldı)',
    photos: 'Fotoğraflar (küçültüldü)',
    works: {
      quranText: "Kur'an metni",
      quranMeaning: 'Türkçe meal',
      surahNames: 'Sure adları',
      prayerTimes: 'Vakit hesabı',
      cities: 'Şehirler',
      regions: 'Bölgeler ve saat dilimleri',
      districts: 'İl ve ilçeler',
      magneticModel: 'Pusula düzeltmesi',
      routes: 'Yer arama ve yol tarifi',
      rates: 'Döviz kurları',
      fonts: 'Yazı tipleri',
      icons: 'Simgeler',
    },
  },
};
