export const qibla = {
  title: 'Kıble · {{city}}',
  dial: {
    live: 'Kıble pusulası. Kıble, kuzeyden saat yönünde {{bearing}}.',
    still: 'Sabit kadran, kuzey yukarıda. Kıble, kuzeyden saat yönünde {{bearing}}.',
    blank: 'Kıble pusulası. Yön gösterilmiyor.',
  },
  cardinals: { north: 'K', east: 'D', south: 'G', west: 'B' },
  turn: {
    left: '{{degrees}}° sola dönün',
    right: '{{degrees}}° sağa dönün',
    aligned: 'Kıbleye döndünüz',
  },
  waiting: 'Pusula açılıyor…',
  bearing: 'Kıble açısı',
  distance: "Kâbe'ye",
  sunTime: 'Kıble saati',
  noSunTime: 'Yok',
  sunHint: 'Kıble saatinde güneş tam kıble yönündedir.',
  noSunHint: 'Bugün burada güneş kıble yönünden geçmiyor.',
  unreliable: 'Pusula şu an güvenilir değil',
  faults: {
    uncalibrated: {
      title: 'Telefonla havada 8 çizin',
      message: 'Bu uyarı kalkana kadar bileğinizi çevirerek tekrarlayın.',
    },
    metal: {
      title: 'Metalden uzaklaşın',
      message: 'Mıknatıslı kılıf, araç ve asansör pusulayı şaşırtır.',
    },
    tilted: {
      title: 'Telefonu düz tutun',
      message: 'Ekranı yukarı bakacak şekilde avucunuza yatırın.',
    },
  },
  noSensor: {
    title: 'Pusula sensörü bulunamadı',
    message: 'Kadran dönmez. Yüzünüzü kuzeye çevirin, sonra saat yönünde {{bearing}} dönün.',
  },
  beside: {
    title: "Kâbe'nin yanındasınız",
    message: "Kâbe'yi görüyorsanız ona dönün. Görmüyorsanız saflara uyun.",
    distance: "Kâbe'ye yaklaşık {{distance}}",
  },
  allowLocation: 'Konuma izin ver',
  vague: {
    title: 'Kıble için tam konumunuz gerekli',
    refused: "Kâbe'ye bu kadar yakınken yön, bulunduğunuz semte göre değişir.",
    searching: 'Konumunuz aranıyor. Telefonun konumunu açın; pencereye yaklaşın veya dışarı çıkın.',
    rough: 'Konumunuz yeterince kesin değil. Dışarı çıkın veya ayarlardan kesin konumu açın.',
  },
  assumed: {
    zoneChanged: 'Telefonunuzun saat dilimi değişti. Kıble için şu an bulunduğunuz yer gerekli.',
    refused: 'Konum kapalı. Kıble {{city}} için gösteriliyor.',
    searching: 'Konumunuz henüz bulunamadı. Kıble {{city}} için gösteriliyor.',
  },
  help: {
    title: 'Kıble nasıl bulunur?',
    hold: {
      title: 'Telefonu avucunuza yatırın',
      message: 'Mıknatıslı kılıfı çıkarın; araçtan ve metal eşyadan uzak durun.',
    },
    turn: {
      title: 'Yavaşça dönün',
      message: 'Kâbe üstteki işarete gelince kadran renk değiştirir ve telefon bir kez titrer.',
    },
    sun: {
      title: 'Güneşle doğrulayın',
      message:
        'Kıble saatinde güneş kıble yönündedir; gölgeniz tam arkanıza düşer. Güneşe doğrudan bakmayın.',
    },
    mosque: {
      title: 'Camide mihraba uyun',
      message: 'Bina içinde pusula uyarı vermeden de sapabilir. Mihrap ve saflar önce gelir.',
    },
  },
};
