export const access = {
  title: 'Misafir kodu',
  gate: {
    title: 'Misafir kodunuz',
    message: 'Bu bölüm {{operator}} misafirlerine özeldir. Kodunuzu bir kez girmeniz yeterli.',
  },
  card: {
    title: '{{operator}} misafirleri için',
    message:
      'Vakitler, kıble ve iletişim herkese açık. Diğer bölümler acentenizin verdiği kodla açılır.',
    enter: 'Kodumu gir',
  },
  field: '16 haneli kod',
  continue: 'Devam et',
  noCode: 'Kodum yok, acenteye yaz',
  askForCode: 'Merhaba, Refik uygulaması için misafir kodumu gönderebilir misiniz?',
  accepted: 'Kodunuz kabul edildi',
  problems: {
    wrongLength: 'Kod 16 rakamdan oluşur; siz {{typed}} rakam yazdınız.',
    wrong: 'Bu kod geçerli değil. Rakamları kontrol edin veya acentenize yazın.',
    ended: 'Bu kod artık kullanılmıyor. Acentenizden yenisini isteyin.',
    unverified:
      'Kod şu anda doğrulanamadı. Rakamlar doğruysa internete bağlanıp tekrar deneyin; yeni kodlar için bağlantı gerekir.',
    notSaved: 'Kod doğru, ancak kaydedilemedi. Telefonda yer açıp tekrar deneyin.',
  },
  entered: 'Kodunuz kayıtlı',
  notEntered: 'Henüz girilmedi',
  guestOf: '{{operator}} misafiri',
  newCode: 'Yeni kod girin',
  passOn: 'Daveti paylaş',
  passOnDetail: 'Yol arkadaşınıza gönderin',
  invitation: [
    '{{operator}} sizi hac ve umre yol arkadaşınız Refik uygulamasına davet ediyor.',
    'Misafir kodunuz: {{code}}',
    'Uygulama kod sorduğunda bu rakamları yazın veya mesajın tamamını yapıştırın.',
    'Uygulama yüklüyse: {{link}}',
  ].join('\n\n'),
};
