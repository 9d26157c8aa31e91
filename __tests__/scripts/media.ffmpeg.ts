import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { readIndex } from '../../scripts/media/madeIndex';
import { makeMedia } from '../../scripts/media/makeMedia';
import { listedAdhan, listedPhoto } from '../support/media';
import { scratchFolder } from '../support/scratch';

const sources = scratchFolder();
const recording = () => readFileSync(path.join(sources, 'adhan.mp3'));

const ROUTES = {
  '/adhan.mp3': (response) => response.end(recording()),
  '/moved': (response) => response.writeHead(302, { location: '/adhan.mp3' }).end(),
  '/login': (response) => response.end('<html>Sign in</html>'),
  '/missing': (response) => response.writeHead(404).end(),
  '/cut-off': (response) => response.write(recording().subarray(0, -500), () => response.destroy()),
};
const server = createServer((request, response) => ROUTES[request.url](response));
const served = (route) => `http://127.0.0.1:${server.address().port}${route}`;

let folder;

function generate(signal, name) {
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', signal, path.join(sources, name)]);
}

function probe(name) {
  const flags = ['-v', 'error', '-show_streams', '-of', 'json'];
  return JSON.parse(execFileSync('ffprobe', [...flags, path.join(folder, name)])).streams[0];
}

async function make({ adhans = [], photos = [] }) {
  const list = path.join(sources, 'media.json');
  writeFileSync(list, JSON.stringify({ adhans, photos }));
  const outcomes = [];
  await makeMedia(list, folder, (outcome) => outcomes.push(outcome));
  return outcomes;
}

const contents = () =>
  readdirSync(folder).map((name) => readFileSync(path.join(folder, name), 'hex'));

beforeAll(async () => {
  generate('sine=duration=6', 'adhan.mp3');
  generate('sine=duration=32', 'uzun ezan ı.ogg');
  generate('testsrc=size=2400x1600:rate=1:duration=1', 'photo.png');
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(() => {
  folder = scratchFolder();
});

afterAll(() => server.close().closeAllConnections());

test('the longest alert clip is 29 seconds of mono 16-bit WAV', async () => {
  await make({ adhans: [listedAdhan({ source: 'uzun ezan ı.ogg', alertCutSeconds: [2, 31] })] });

  expect(probe('adhan_mecca.wav')).toMatchObject({
    codec_name: 'pcm_s16le',
    channels: 1,
    duration: '29.000000',
  });
});

test('the full recording runs from the start of the cut to the end', async () => {
  await make({ adhans: [listedAdhan()] });

  expect(Number(probe('adhan_mecca.m4a').duration)).toBeCloseTo(5, 1);
});

test('the full recording stops where the list says', async () => {
  await make({ adhans: [listedAdhan({ stopFullAtSeconds: 4 })] });

  expect(Number(probe('adhan_mecca.m4a').duration)).toBeCloseTo(3, 1);
});

test('a large photograph becomes a JPEG for a phone', async () => {
  await make({ photos: [listedPhoto()] });

  expect(probe('kaaba.jpg')).toMatchObject({ codec_name: 'mjpeg', width: 1200, height: 800 });
});

test.each([
  ['an address that redirects', () => served('/moved')],
  ['a path written on Windows', () => '.\\adhan.mp3'],
])('%s gives the same files as the plain path', async (_, source) => {
  await make({ adhans: [listedAdhan()] });
  const fromPlainPath = contents();
  folder = scratchFolder();

  await make({ adhans: [listedAdhan({ source: source() })] });

  expect(contents()).toEqual(fromPlainPath);
});

test.each([
  ['a missing file', () => ({ source: 'gone.mp3' }), /no file at .*gone\.mp3/],
  ['a missing page', () => ({ source: served('/missing') }), /404/],
  ['a login page', () => ({ source: served('/login') }), /ffmpeg cannot use it/],
  ['a download that is cut off', () => ({ source: served('/cut-off') }), /aborted/],
  ['a cut past the end', () => ({ alertCutSeconds: [4, 20] }), /ends before its alert cut/],
])('%s is reported with its cause', async (_, changes, cause) => {
  const [outcome] = await make({ adhans: [listedAdhan(changes())] });

  expect(outcome).toMatchObject({ id: 'adhan_mecca', failure: expect.stringMatching(cause) });
});

test('a source that fails keeps its earlier files and their credit', async () => {
  await make({ adhans: [listedAdhan()] });
  const before = contents();
  const credit = { title: 'Another work', author: 'Another archive', licence: 'CC0' };

  await make({ adhans: [listedAdhan({ source: served('/login'), credit })] });

  expect(contents()).toEqual(before);
});

test('a source that fails holds up no other', async () => {
  await make({ adhans: [listedAdhan({ id: 'adhan_gone', source: 'gone.mp3' }), listedAdhan()] });

  expect(readIndex(folder).adhans.map(({ id }) => id)).toEqual(['adhan_mecca']);
});

test('a work that leaves the list leaves the app', async () => {
  await make({ adhans: [listedAdhan()], photos: [listedPhoto()] });

  await make({ photos: [listedPhoto()] });

  expect(readdirSync(folder)).toEqual(['index.json', 'kaaba.jpg']);
});
