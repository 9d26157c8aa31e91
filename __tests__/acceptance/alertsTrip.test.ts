import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { SPOTS } from '../../dev/spots';
import { eventsFrom } from '../../utils/prayer/events';
import { choice, withId } from '../support/alertPlan';
import { createAdhanPhone, delivered, stayAwayUntil } from '../support/alerts';
import { timetableAt } from '../support/clockTimes';
import { comeBack, openSession } from '../support/phone';

/** In 2025 Ramadan began on 1 March and Europe's clocks went forward on the 30th. */
const STAYS = [
  { city: 'Köln', spot: SPOTS.cologne, from: '2025-02-27T09:00+01:00' },
  { city: 'Mekke', spot: SPOTS.mecca, from: '2025-02-27T18:00+03:00' },
  { city: 'Medine', spot: SPOTS.medina, from: '2025-03-14T22:00+03:00' },
  { city: 'Köln', spot: SPOTS.cologne, from: '2025-03-25T23:00+01:00' },
].map((stay, index, stays) => ({
  ...stay,
  from: Date.parse(stay.from),
  until: Date.parse(stays[index + 1]?.from ?? '2025-03-31T23:00+02:00'),
}));

const HOURS_BETWEEN_VISITS = [5, 31, 0.1, 110, 17];
const IMSAK_OFFSET_MIN = 45;

function expectedDuring({ city, spot, from, until }) {
  const clock = new Intl.DateTimeFormat('tr', { timeZone: spot.zone, timeStyle: 'short' });
  return eventsFrom(timetableAt(spot), '2025-02-27', 33)
    .filter(({ prayer }) => prayer !== 'sunrise')
    .map(({ prayer, at }) => ({
      prayer,
      showsAt: prayer === 'imsak' ? at - IMSAK_OFFSET_MIN * MINUTE_MS : at,
      body: expect.stringMatching(`^${city} · .+ ${clock.format(at)}$`),
    }))
    .filter(({ showsAt }) => from < showsAt && showsAt <= until);
}

/** The pilgrim opens the app on arriving and then now and again. Every other time it starts cold. */
async function travel() {
  const phone = await createAdhanPhone({ ...SPOTS.cologne, now: '2025-02-27T09:00+01:00' });
  let session = await openSession(phone);
  await session.stores.alertChoices.save({ imsak: choice({ offsetMin: IMSAK_OFFSET_MIN }) });
  let visits = 0;

  for (const { spot, from, until } of STAYS) {
    let now = from;
    while (now < until) {
      const cold = visits % 2 === 1;
      if (cold) session.close();
      stayAwayUntil(phone, now);
      await comeBack(phone, spot);
      if (cold) session = await openSession(phone);
      now += HOURS_BETWEEN_VISITS[visits++ % HOURS_BETWEEN_VISITS.length] * HOUR_MS;
    }
    stayAwayUntil(phone, until);
  }
  return delivered(phone);
}

describe('on a month-long trip from Köln through Mekke and Medine and home', () => {
  let heard;
  beforeAll(async () => {
    heard = await travel();
  });

  test('every alert comes on time and for the city where the app was last opened', () => {
    expect(heard).toMatchObject(STAYS.flatMap(expectedDuring));
  });

  test('no alert comes twice', () => {
    expect(new Set(heard.map(({ id }) => id)).size).toBe(heard.length);
  });

  test('each day of March has its five', () => {
    expect(heard.filter(({ id }) => id.startsWith('2025-03'))).toHaveLength(31 * 5);
  });

  test("Yatsı's alert in Mekke moves to two hours after Akşam in Ramadan", () => {
    const gapOn = (day) => withId(heard, `${day}-isha`).at - withId(heard, `${day}-maghrib`).at;
    expect(gapOn('2025-02-27')).toBe(90 * MINUTE_MS);
    expect(gapOn('2025-03-01')).toBe(120 * MINUTE_MS);
  });
});
