import { screen } from '@testing-library/react-native';
import { openApp, restart, tap, turnKnobs } from '../support/app';

const parsed = (files) => Object.keys(require.cache).filter((file) => files.test(file));
const SURAHS = /assets.quran.\d+\.json$/;
const GUIDE = /content.guide.*json$/;

test('Home shows a guest the times with no fix, no call to the server and no long text parsed', async () => {
  const phone = await openApp();
  const { calls } = phone.services.backend.server;
  await turnKnobs(phone, { gps: false });
  calls.length = 0;

  await restart(phone);

  expect(screen.getByLabelText(/^Öğle \d\d:\d\d$/)).toBeOnTheScreen();
  expect(calls).toEqual([]);
  expect([...parsed(SURAHS), ...parsed(GUIDE)]).toEqual([]);
});

test('the guide is parsed when it is opened', async () => {
  await openApp();
  await tap('Rehber');

  expect(parsed(GUIDE)).not.toEqual([]);
});
