import { createPhone, openSession, settle } from '../../support/phone';

const TAWAF = 'umrah/umrah/umrah-tawaf';

async function tapOnDisk(times, condition) {
  const phone = await createPhone();
  const session = await openSession(phone);
  const { guide } = session.stores;
  Object.assign(phone.disk, condition);
  for (let tap = 0; tap < times; tap++) {
    guide.countRound(TAWAF);
    await settle(20);
  }
  const rowsOnDisk = () =>
    phone.disk.sqlite.exec('SELECT step_id, rounds FROM step_progress')[0]?.values ?? [];
  return { disk: phone.disk, session, guide, rowsOnDisk };
}

test('taps that outrun a slow disk all count at once, and all reach it', async () => {
  const { guide, rowsOnDisk } = await tapOnDisk(5, { delayMs: 800 });
  expect(guide.getState().progress[TAWAF].rounds).toBe(5);
  await settle(1600);
  expect(rowsOnDisk()).toEqual([[TAWAF, 5]]);
});

test('taps on a full disk are saved once there is room, with no further tap', async () => {
  const { disk, guide, rowsOnDisk } = await tapOnDisk(3, { failWrites: true });
  await settle(60_000);
  expect(guide.getState().saveFailed).toBe(true);

  disk.failWrites = false;
  await settle(5000);
  expect(rowsOnDisk()).toEqual([[TAWAF, 3]]);
  expect(guide.getState().saveFailed).toBe(false);
});

test.each([{ failWrites: true }, { delayMs: 100 }])(
  'taps that were waiting for the disk do not come back after erasing (%j)',
  async (condition) => {
    const { disk, session, rowsOnDisk } = await tapOnDisk(3, condition);
    disk.failWrites = false;
    await Promise.all([session.eraseData(), settle(30_000)]);
    expect(rowsOnDisk()).toEqual([]);
  },
);
