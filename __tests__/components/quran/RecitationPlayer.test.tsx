import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { pass, tap, turnKnobs } from '../../support/app';
import { openReader, recited, scrollToVerse } from '../../support/quran';
import { redrawnBy } from '../../support/redrawn';
import { report } from '../../support/speaker';

async function listenTo(place) {
  const phone = await openReader(place);
  await tap('Dinle');
  return phone;
}

/** Whether the page moves when the last verse on the screen ends. */
async function followsAfter(action) {
  const phone = await openReader('2');
  await tap(/^9\. ayet/);
  await tap('Bu ayetten dinle');
  await action();
  ScrollView.prototype.scrollTo.mockClear();
  await report(phone, 'finished');
  await pass(500);
  return ScrollView.prototype.scrollTo.mock.calls.length > 0;
}

test.each(['Ana Sayfa', 'Kitaplık'])(
  'a recitation that was left playing can be paused on %s',
  async (tab) => {
    await listenTo('1');
    await tap('Geri');
    await tap(tab, 'tab');
    await tap('Duraklat');
    expect(screen.queryByRole('button', { name: 'Duraklat' })).toBeNull();
  },
);

test('the page follows the recitation', async () => {
  expect(await followsAfter(pass)).toBe(true);
});

test('the page holds still under a finger', async () => {
  expect(await followsAfter(() => fireEvent(screen.getByTestId('verses'), 'scrollBeginDrag'))).toBe(
    false,
  );
});

test('the page stays where the pilgrim has scrolled to', async () => {
  expect(await followsAfter(() => scrollToVerse(100))).toBe(false);
});

test('moving the highlight renders only the rows that it leaves and enters', async () => {
  const phone = await listenTo('9');
  const redrawn = await redrawnBy(() => report(phone, 'finished'));
  expect(redrawn.flatMap((view) => view.props.testID ?? [])).toEqual(['verse-1', 'recited-2']);
});

test('the recitation goes on with the screen off', async () => {
  const phone = await listenTo('9');
  await turnKnobs(phone, { active: false });
  await report(phone, 'finished');
  expect(phone.services.audio.sounding().caption.title).toBe('Tevbe, 2. ayet');
});

test('a paused verse carries on from where it was', async () => {
  const phone = await listenTo('9');
  await tap('Duraklat');
  expect(phone.services.audio.sounding()).toBeNull();
  await tap('Dinle');
  expect(phone.services.audio.played).toEqual([phone.services.audio.sounding()]);
});

test.each([
  ['fails', 'failed', 0],
  ['stalls', 'loading', 20_000],
])('a stream that %s says so, and can be tried again', async (_how, event, waitMs) => {
  const phone = await listenTo('9');
  await report(phone, event);
  await pass(waitMs);
  expect(screen.getByText('Ses yüklenemedi')).toBeOnTheScreen();
  await tap('Tekrar dene');
  expect(recited(phone)).toEqual(['009001', '009001']);
});

test('another sound pauses the recitation at its verse', async () => {
  const phone = await listenTo('9');
  await act(async () => phone.services.audio.play({ source: { asset: 1 } }, { onEnd: jest.fn() }));
  await tap('Dinle');
  expect(recited(phone)).toEqual(['009001', undefined, '009001']);
});

test.each([
  ['carries on after a moment', 2000, true],
  ['stays paused after a minute', 60_000, false],
])('the recitation %s with no connection', async (_how, gapMs, sounding) => {
  const phone = await listenTo('9');
  await turnKnobs(phone, { online: false });
  await pass(gapMs);
  await turnKnobs(phone, { online: true });
  expect(phone.services.audio.sounding() !== null).toBe(sounding);
});

test('another reciter is heard at once', async () => {
  const phone = await listenTo('9');
  await tap('Okuma ayarları');
  await tap('Mahmud Halil el-Husari', 'radio');
  expect(phone.services.audio.sounding().source.url).toMatch(/Husary_128kbps\/009001\.mp3$/);
});
