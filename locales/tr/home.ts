export const home = {
  tabs: {
    Home: 'Ana Sayfa',
    Times: 'Vakitler',
    Library: 'Kitaplık',
    Qibla: 'Kıble',
    More: 'Diğer',
  },
  tagline: 'Hac ve umre yol arkadaşınız',
  welcome: {
    title: 'Hoş geldiniz',
    host: 'Refik, {{operator}} misafirleri için hazırlandı.',
    why: 'Namaz vakitlerini ve kıbleyi bulunduğunuz yere göre hesaplamak için konumunuz gerekir. Hesaplama telefonunuzda yapılır.',
  },
  next: 'Sıradaki vakit',
  nextTomorrow: 'Sıradaki vakit, yarın',
  untilIftar: 'İftara kalan',
  untilSahurEnds: 'Sahurun bitmesine',
  timeLeft: '{{hours}} saat {{minutes}} dakika kaldı',
  travelTools: 'Yolculuk',
  agencyAndApp: 'Acente ve uygulama',
};
