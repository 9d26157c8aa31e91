export const settings = {
  title: 'Ayarlar',
  summary: 'Dil ve görünüm',
  language: 'Dil',
  light: 'Görünüm',
  lights: { auto: 'Vakte göre', dawn: 'Seher', day: 'Gündüz', dusk: 'Akşam', night: 'Gece' },
  autoDetail: 'Gökyüzü namaz vakitleriyle değişir',
};
