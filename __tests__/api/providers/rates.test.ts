import { MINUTE_MS } from '../../../constants/time';
import { replying, startApiBefore } from '../support/servers';

const NOW = Date.parse('2027-02-02T07:00:00Z');
const QUOTES = [
  { date: '2027-02-01', base: 'SAR', quote: 'TRY', rate: 10 },
  { date: '2027-02-02', base: 'SAR', quote: 'USD', rate: 0.25 },
  { date: '2027-02-02', base: 'SAR', quote: 'XAU', rate: 0 },
];

test('rates include the base, and keep their date apart from the time of fetching', async () => {
  const { rates, received } = await startApiBefore(replying(QUOTES), { now: () => NOW });
  expect((await rates()).body).toEqual({
    base: 'SAR',
    rates: { SAR: 1, TRY: 10, USD: 0.25 },
    fetchedAt: '2027-02-02T07:00:00.000Z',
    publishedOn: '2027-02-01',
  });
  expect(received[0].url).toBe('/v2/rates?base=SAR');
});

test("another base is worked out from the riyal's rates", async () => {
  const { guest } = await startApiBefore(replying(QUOTES));
  expect((await guest.get('/rates?base=USD')).body.rates).toEqual({ SAR: 4, TRY: 40, USD: 1 });
});

test('simultaneous misses make one call', async () => {
  const api = await startApiBefore((response) => setTimeout(replying(QUOTES), 100, response));
  const replies = await Promise.all(Array.from({ length: 20 }, api.rates));
  expect(replies.map(({ body }) => body.rates.TRY)).toEqual(Array(20).fill(10));
  expect(api.received).toHaveLength(1);
});

test.each([
  [14, 1],
  [15, 2],
])('two requests %d minutes apart make %d in all', async (minutes, calls) => {
  let now = NOW;
  const { rates, received } = await startApiBefore(replying(QUOTES), { now: () => now });
  await rates();
  now += minutes * MINUTE_MS;
  await rates();
  expect(received).toHaveLength(calls);
});

test("a new server's empty list is a failure, and is not kept", async () => {
  const answers = [[], QUOTES];
  const { rates } = await startApiBefore((response) => replying(answers.shift())(response));
  expect((await rates()).status).toBe(502);
  expect((await rates()).status).toBe(200);
});
