export const guide = {
  arefe: {
    title: 'Arefe: hacılar namazları birleştirir',
    arafat: "Hacılar Öğle ile İkindi'yi Arafat'ta, Öğle vaktinde birlikte kılar.",
    muzdalifah: "Hacılar Akşam ile Yatsı'yı Müzdelife'de, Yatsı vaktinde birlikte kılar.",
    followGuide: 'Kafilenizin din görevlisine uyun.',
  },
};
