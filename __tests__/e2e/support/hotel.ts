/** From the empty state to a form in which every field is filled. */
export async function fillHotelForm({ app, t }) {
  await app.tap(`${t('hotel.sources.search.title')}, ${t('hotel.sources.search.hint')}`);
  await app.type(t('hotel.search.field'), 'ecyad');
  await app.tap(t('hotel.search.submit'));
  await app.tap(/^Örnek Otel Ecyad/);
  await app.type(t('hotel.form.labels.room'), '1214');
  await app.type(t('hotel.form.labels.nearestGate'), '79');
  await app.type(t('hotel.form.labels.phone'), '+966 12 000 0000');
}

export async function saveHotel({ app, t }) {
  await fillHotelForm({ app, t });
  await app.tap(t('common.save'));
  await app.control(t('hotel.takeMeThere')).waitFor();
}
