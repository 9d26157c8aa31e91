import { fullIndex } from '../../../scripts/media/madeIndex';
import { madeMedia } from '../../../utils/media/madeMedia';
import { listedAdhan, listedPhoto, SAMPLE_ADHANS, samplePhoto } from '../../support/media';

function folderOf(files) {
  return Object.assign((path) => files[path], { keys: () => Object.keys(files) });
}

test('before `npm run media` there are no adhans and no photographs', () => {
  expect(madeMedia(folderOf({}))).toEqual({ adhans: [], photos: [] });
});

test('each work that was made comes with its files and its credit', () => {
  const list = { adhans: [listedAdhan({ morning: false })], photos: [listedPhoto()] };
  const folder = folderOf({
    './index.json': fullIndex(list),
    './adhan_mecca.m4a': 101,
    './kaaba.jpg': 201,
  });

  expect(madeMedia(folder)).toEqual({ adhans: [SAMPLE_ADHANS[0]], photos: [samplePhoto('kaaba')] });
});
