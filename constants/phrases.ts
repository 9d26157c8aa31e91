export type Phrase = {
  tr: string;
  en: string;
  ar: string;
  /** What "this" in the phrase means. It is shown with the phrase. */
  pointsTo?: 'dutyPhone' | 'hotel';
};

/** Simple standard Arabic, addressed to a man, in words that a speaker of either sex can use. */
export const PHRASES = {
  lost: [
    {
      tr: 'Kayboldum. Lütfen yardım edin.',
      en: 'I am lost. Please help me.',
      ar: 'ضللت الطريق. ساعدني من فضلك.',
    },
    { tr: 'Grubumu kaybettim.', en: 'I have lost my group.', ar: 'فقدت مجموعتي.' },
    {
      tr: 'Lütfen bu numarayı arayın.',
      en: 'Please call this number.',
      ar: 'اتصل بهذا الرقم من فضلك.',
      pointsTo: 'dutyPhone',
    },
    { tr: "Harem'e nasıl giderim?", en: 'How do I get to the Haram?', ar: 'كيف أذهب إلى الحرم؟' },
    { tr: 'Tuvalet nerede?', en: 'Where is the toilet?', ar: 'أين دورة المياه؟' },
    {
      tr: 'Türkçe bilen biri var mı?',
      en: 'Does anyone speak Turkish?',
      ar: 'هل يوجد أحد يتكلم التركية؟',
    },
  ],
  pharmacy: [
    { tr: 'En yakın eczane nerede?', en: 'Where is the nearest pharmacy?', ar: 'أين أقرب صيدلية؟' },
    { tr: 'Bu ilaç sizde var mı?', en: 'Do you have this medicine?', ar: 'هل عندكم هذا الدواء؟' },
    { tr: 'Ağrı kesici istiyorum.', en: 'I would like a painkiller.', ar: 'أريد مسكنًا للألم.' },
    { tr: 'Şeker hastasıyım.', en: 'I have diabetes.', ar: 'عندي مرض السكري.' },
    { tr: 'Doktora ihtiyacım var.', en: 'I need a doctor.', ar: 'أحتاج إلى طبيب.' },
    {
      tr: 'Lütfen ambulans çağırın.',
      en: 'Please call an ambulance.',
      ar: 'اتصل بالإسعاف من فضلك.',
    },
  ],
  taxi: [
    {
      tr: 'Lütfen beni bu otele götürün.',
      en: 'Please take me to this hotel.',
      ar: 'خذني إلى هذا الفندق من فضلك.',
      pointsTo: 'hotel',
    },
    {
      tr: "Harem'e gitmek istiyorum.",
      en: 'I want to go to the Haram.',
      ar: 'أريد الذهاب إلى الحرم.',
    },
    { tr: 'Ücret ne kadar?', en: 'How much is the fare?', ar: 'كم الأجرة؟' },
    { tr: 'Lütfen burada durun.', en: 'Please stop here.', ar: 'توقف هنا من فضلك.' },
  ],
  shopping: [
    { tr: 'Bu kaç riyal?', en: 'How many riyals is this?', ar: 'بكم ريال هذا؟' },
    { tr: 'Lütfen fiyatı yazın.', en: 'Please write down the price.', ar: 'اكتب السعر من فضلك.' },
    { tr: 'İndirim yapar mısınız?', en: 'Can you lower the price?', ar: 'هل يمكن تخفيض السعر؟' },
    { tr: 'Kartla ödeyebilir miyim?', en: 'Can I pay by card?', ar: 'هل يمكنني الدفع بالبطاقة؟' },
    {
      tr: 'Teşekkürler, Allah razı olsun.',
      en: 'Thank you, may God reward you.',
      ar: 'شكرًا، جزاك الله خيرًا.',
    },
  ],
} satisfies Record<string, Phrase[]>;

export const PHRASE_TOPICS = Object.keys(PHRASES) as (keyof typeof PHRASES)[];
