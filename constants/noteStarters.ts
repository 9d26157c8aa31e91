export const NOTE_STARTERS = [
  { name: 'prayers', icon: 'hand-heart', isChecklist: true },
  { name: 'packing', icon: 'bag-suitcase', isChecklist: true },
  { name: 'gifts', icon: 'gift', isChecklist: true },
  { name: 'diary', icon: 'book-open-variant', isChecklist: false },
] as const;
