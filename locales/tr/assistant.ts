export const assistant = {
  empty: {
    title: 'Aklınıza takılanı sorun',
    message: 'Hac, umre, namaz, dua ve yolculuk hakkında.',
  },
  notice: 'Yapay zekâ yanılabilir. Dinî hükümleri din görevlinize de danışın.',
  suggested: 'Şunları sorabilirsiniz',
  suggestions: {
    umrah: 'Umre nasıl yapılır?',
    ihram: 'İhramda neler yasaktır?',
    tawaf: 'Tavafta hangi dualar okunur?',
    packing: 'Yanıma neler almalıyım?',
  },
  question: 'Sorunuz',
  placeholder: 'Sorunuzu yazın',
  tooLong: '{{length}} · Sorunuzu kısaltın',
  send: 'Gönder',
  stop: 'Durdur',
  answering: 'Yanıt yazılıyor',
  stopped: 'Yanıt bitmeden durduruldu',
  failed: 'Yanıt alınamadı',
  unreadable: 'Önceki sohbetiniz açılamadı. Hiçbir şey silinmedi.',
  clearAll: 'Sohbeti temizle',
  clear: {
    title: 'Sohbet temizlensin mi?',
    message: 'Bütün sorular ve yanıtlar telefonunuzdan silinir. Notlara kaydettikleriniz kalır.',
    confirmLabel: 'Temizle',
  },
};
