import { DAY_MS } from '../../../constants/time';
import { TEST_CODE } from '../../../dev/testCode';
import { changeWhileAway } from '../../../dev/world';
import { createPhone, openSession, settle } from '../../support/phone';

async function enterCode(knobs = {}) {
  const phone = await createPhone(knobs);
  const session = await openSession(phone);
  await session.stores.access.enter(TEST_CODE);
  await settle();
  return {
    ...phone,
    ...session,
    rates: session.stores.rates,
    server: phone.services.backend.server,
  };
}

test('nothing is fetched before there is a guest code', async () => {
  const phone = await createPhone();
  await openSession(phone);
  expect(phone.services.backend.server.calls).toEqual([]);
});

test('entering the code fetches the rates, and later returns to the app do not', async () => {
  const { world, server } = await enterCode();
  changeWhileAway(world, { clockShiftMs: DAY_MS });
  await settle();
  expect(server.calls).toEqual([{ to: 'rates', request: { base: 'SAR' }, code: TEST_CODE }]);
});

test('a code entered offline gets its rates with the first connection', async () => {
  const { world, rates } = await enterCode({ online: false });
  world.setState({ online: true });
  await settle();
  expect(rates.getState().cache.rates.TRY).toBe(10);
});

test('a failed refresh leaves the good rates in place', async () => {
  const { rates, server } = await enterCode();
  server.failure = 'unavailable';
  await rates.refresh();
  expect(rates.getState()).toMatchObject({ cache: { rates: { TRY: 10 } }, failure: 'unavailable' });
});

test('a clock that was put back does not keep the rates fresh', async () => {
  const { world, rates, server } = await enterCode();
  world.setState({ clockShiftMs: -DAY_MS });
  rates.refreshIfOld();
  expect(server.calls).toHaveLength(2);
});

test('rates that arrive after the data was erased are not saved', async () => {
  const { rates, server, eraseData, disk } = await enterCode();
  server.delayMs = 1000;
  rates.refresh();
  await eraseData();
  await settle(1000);
  expect(disk.sqlite.exec("SELECT 1 FROM settings WHERE name = 'rates'")).toEqual([]);
});
