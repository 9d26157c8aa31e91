export const online = {
  failures: {
    codeRefused: {
      title: 'Misafir kodunuz artık geçerli değil',
      message: 'Acentenizden yeni kodu isteyip girin. İnternetsiz çalışan bölümler açık kalır.',
    },
    noConnection: {
      title: 'Bağlantı yok',
      message: 'İnternetinizi kontrol edin. Otel ağındaysanız önce giriş sayfasını açın.',
    },
    slow: {
      title: 'Yanıt zamanında gelmedi',
      message: 'Bağlantı yavaş olabilir. Daha iyi çeken bir yerde tekrar deneyin.',
    },
    unavailable: {
      title: 'Hizmet şu an kullanılamıyor',
      message: 'Biraz sonra tekrar deneyin. Sorun sürerse acentenize haber verin.',
    },
    noSpeech: {
      title: 'Konuşma duyulmadı',
      message: 'Telefonu ağzınıza yaklaştırıp tekrar söyleyin.',
    },
    noRoute: {
      title: 'Yürüyüş yolu bulunamadı',
      message: 'Yönü izleyin veya harita uygulamasını açın.',
    },
    badInput: {
      title: 'Bu hâliyle gönderilemedi',
      message: 'Kısaltıp tekrar deneyin.',
    },
  },
  enterNewCode: 'Yeni kodu gir',
  codeReplaced: 'Yeni kodunuz kaydedildi. Şimdi tekrar deneyebilirsiniz.',
  consent: {
    title: 'Göndermeden önce',
    message:
      'Asistana yazdıklarınız ve çeviri için söyledikleriniz acentenizin yapay zekâ sağlayıcısına gönderilir. Adınız, numaranız veya konumunuz eklenmez. Bunu yalnızca bir kez soruyoruz.',
    agree: 'Kabul ediyorum',
  },
};
