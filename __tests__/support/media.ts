const credit = {
  title: 'Sample work',
  author: 'Sample archive',
  licence: 'CC BY 4.0',
  page: 'https://example.org/work',
};

function adhan(id, name, morning, recording) {
  return { id, name, morning, credit, alertFile: `${id}.wav`, recording };
}

export const SAMPLE_ADHANS = [
  adhan('adhan_mecca', { tr: 'Mekke ezanı', en: 'Mecca adhan' }, false, 101),
  adhan('adhan_medina', { tr: 'Medine ezanı', en: 'Medina adhan' }, false, 102),
  adhan('adhan_morning', { tr: 'Sabah ezanı', en: 'Morning adhan' }, true, 103),
];

export function samplePhoto(placeId) {
  return { placeId, image: 201, credit };
}

/** An adhan as staff list it in content/media.json. */
export function listedAdhan(changes = {}) {
  const { id, name } = SAMPLE_ADHANS[0];
  return { id, name, source: 'adhan.mp3', alertCutSeconds: [1, 3], credit, ...changes };
}

export function listedPhoto(changes = {}) {
  return { placeId: 'kaaba', source: 'photo.png', credit, ...changes };
}
