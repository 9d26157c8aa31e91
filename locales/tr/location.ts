export const location = {
  use: 'Konumumu kullan',
  locating: 'Konum aranıyor…',
  chooseCity: 'Şehir seç',
  changeCity: '{{city}}, şehri değiştir',
  search: 'Şehir veya ilçe ara',
  noCity: 'Bu adla bir yer bulunamadı. Size en yakın büyük şehri arayın.',
  shortcuts: 'Hızlı seçim',
  followsYou: 'Vakitler ve uyarılar gittiğiniz şehre uyar',
  refused: 'Konum izni verilmedi. Şehrinizi listeden seçebilirsiniz.',
  noFix: 'Konum bulunamadı. Telefonun konumunu açın veya şehrinizi seçin.',
  blocked: {
    title: 'Konum izni kapalı',
    message: "Telefon ayarlarından Refik'e konum izni verip tekrar deneyin.",
  },
  checkCity: 'Şehriniz doğru mu?',
  switchTo: '{{city}} vakitlerine geç',
  doubts: {
    elsewhere: 'Telefonunuz {{here}} yakınında, ama vakitler ve uyarılar {{city}} için.',
    zoneChanged: 'Telefonunuzun saat dilimi değişti, ama vakitler ve uyarılar hâlâ {{city}} için.',
    locationOff: 'Konum kapalı. Vakitler {{city}} için gösteriliyor.',
    chosenCity: 'Konumunuz kullanılmıyor. Vakitler {{city}} için gösteriliyor.',
  },
  clockDiffers:
    'Vakitler telefonunuzun saatiyle gösteriliyor. Telefonunuzda {{phoneClock}} iken {{city}} saati {{cityClock}}.',
};
