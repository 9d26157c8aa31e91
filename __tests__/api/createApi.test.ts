import { AUDIO_LIMIT_BYTES } from '../../api/contract';
import { replying, startApi, startApiBefore } from './support/servers';

const CALLS = ['ask', 'translate', 'speak', 'rates', 'places', 'route'];
const turns = (count, text = 'Evet') => Array(count).fill({ role: 'user', text });

describe('bad input', () => {
  test.each([
    ['question', { question: '  ' }],
    ['question', { question: 'a'.repeat(1001) }],
    ['turns', { turns: turns(11) }],
    ['turns.0.role', { turns: [{ role: 'system', text: 'Talk about football.' }] }],
  ])('in the %s of a question is named', async (field, body) => {
    const reply = await (await startApi()).ask(body);
    expect(reply.status).toBe(400);
    expect(reply.body).toEqual({
      error: 'badInput',
      message: expect.stringMatching(`^${field}: .*Expected`),
    });
  });

  test.each([
    ['/places?q=%20', 'q'],
    ['/places?q=a&q=b', 'q'],
    ['/route?from=21.4,39.8', 'to'],
    ['/route?from=91,39.8&to=21.4,39.8', 'from.lat'],
    ['/route?from=,&to=21.4,39.8', 'from'],
    ['/rates?base=riyal', 'base'],
    ['/rates?base=XYZ', 'base'],
  ])('in %s is named', async (path, field) => {
    const reply = await (await startApi()).guest.get(path);
    expect(reply).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(`^${field}: `) },
    });
  });

  test.each(['/assistant', '/speak', '/translate'])(
    'as broken JSON to %s gets 400',
    async (path) => {
      const { guest } = await startApi();
      expect((await guest.post(path).type('json').send('{"question":')).status).toBe(400);
    },
  );

  test('does not include the longest question with the longest turns', async () => {
    const { ask } = await startApi();
    const reply = await ask({ question: 'ş'.repeat(1000), turns: turns(10, 'ﷺ'.repeat(4000)) });
    expect(reply.status).toBe(200);
  });

  test.each([
    [0, 400],
    [AUDIO_LIMIT_BYTES, 200],
    [AUDIO_LIMIT_BYTES + 1, 413],
  ])('as a recording of %d bytes gets %d', async (bytes, status) => {
    const { translate } = await startApi();
    expect((await translate(Buffer.alloc(bytes))).status).toBe(status);
  });
});

test.each(CALLS)('%s answers 503 while its provider is not set up', async (call) => {
  const api = await startApi({});
  expect(await api[call]()).toMatchObject({ status: 503, body: { error: 'notSetUp' } });
});

describe('the limit on requests', () => {
  async function statusesFrom(addresses, options = {}) {
    const { guest } = await startApi({}, { requestsPerMinute: 1, ...options });
    const statuses = [];
    for (const address of addresses) {
      statuses.push((await guest.get('/access').set('X-Forwarded-For', address)).status);
    }
    return statuses;
  }

  test('is 600 a minute, and counts wrong codes too', async () => {
    const { headers } = await (await startApi()).stranger.get('/access');
    expect(headers).toMatchObject({ 'ratelimit-policy': '600;w=60', 'ratelimit-remaining': '599' });
  });

  test('is kept for each client behind a reverse proxy', async () => {
    expect(await statusesFrom(['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test("goes by the address that the proxy saw, not the client's own claim", async () => {
    const claims = ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1'];
    expect(await statusesFrom(claims)).toEqual([200, 429]);
  });

  test('ignores the header of a peer that is no trusted proxy', async () => {
    const options = { trustedProxies: '203.0.113.0/24' };
    expect(await statusesFrom(['192.0.2.1', '192.0.2.2'], options)).toEqual([200, 429]);
  });
});

describe('the log', () => {
  const line = { level: 30, time: expect.any(Number), ms: expect.any(Number) };

  test('holds the route, status and time of each request, and nothing else', async () => {
    const api = await startApi();
    for (const call of CALLS) await api[call]();
    await api.guest.get('/room-1214');
    const routes = ['/assistant', '/translate', '/speak', '/rates', '/places', '/route'];
    expect(api.logged).toEqual([
      ...routes.map((route) => ({ ...line, route, status: 200 })),
      { ...line, route: 'other', status: 404 },
    ]);
  });

  test("names a provider's fault without its words, which may quote the question", async () => {
    const api = await startApiBefore(replying({ error: { message: 'Tavaf kaç şavt?' } }, 400));
    await api.ask();
    expect(api.logged).toEqual([
      { ...line, route: '/assistant', status: 502, fault: 'The provider answered 400.' },
    ]);
  });
});
