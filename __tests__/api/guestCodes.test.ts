import { once } from 'node:events';
import { request } from 'node:http';
import { TEST_CODE } from '../../dev/testCode';
import { codeHash } from '../../utils/access/knownCodes';
import { replying, startApi, startApiBefore } from './support/servers';

test('/health needs no code', async () => {
  const { stranger } = await startApi();
  expect(await stranger.get('/health')).toMatchObject({ status: 200, body: { ok: true } });
});

test.each([
  ['get', '/access'],
  ['post', '/assistant'],
  ['post', '/translate'],
  ['post', '/speak'],
  ['get', '/rates'],
  ['get', '/places?q=otel'],
  ['get', '/route?from=21.4,39.8&to=21.5,39.9'],
])('%s %s refuses a stranger, and calls no provider', async (method, path) => {
  const { stranger, received } = await startApiBefore(replying([]));
  expect(await stranger[method](path)).toMatchObject({
    status: 401,
    body: { error: 'codeRefused' },
  });
  expect(received).toEqual([]);
});

test.each(['Bearer 9999888877776666', `Bearer ${codeHash(TEST_CODE)}`, TEST_CODE, 'Bearer'])(
  '"%s" is no guest code',
  async (header) => {
    const { stranger } = await startApi();
    expect((await stranger.get('/access').set('Authorization', header)).status).toBe(401);
  },
);

test.each([
  ['2027-06-30T23:59:00+03:00', { validUntil: '2027-06-30' }],
  ['2027-07-01T00:00:00+03:00', { error: 'codeRefused' }],
])('at %s a code that ends on 30 June gets %j', async (time, body) => {
  const guestCodes = [
    { hash: codeHash('9999888877776666'), validUntil: '2099-01-01' },
    { hash: codeHash(TEST_CODE), validUntil: '2027-06-30' },
  ];
  const { guest } = await startApi({}, { guestCodes, now: () => Date.parse(time) });
  expect((await guest.get('/access')).body).toMatchObject(body);
});

test("a stranger's upload is refused before its body is sent", async () => {
  const { url } = await startApi();
  const headers = { 'Content-Type': 'multipart/form-data; boundary=x', 'Content-Length': 100_000 };
  const upload = request(`${url}/translate`, { method: 'POST', headers });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(401);
});
