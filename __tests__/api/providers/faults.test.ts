import { EventEmitter, once } from 'node:events';
import { TEST_CODE } from '../../../dev/testCode';
import { replying, startApiBefore } from '../support/servers';

function breakingOff(response) {
  response.writeHead(200, { 'Content-Type': 'application/json', 'Content-Length': 500 });
  response.write('{"te', () => response.destroy());
}

const FAULTS = {
  'an error': replying({ error: { message: 'Out of memory' } }, 500),
  'a refused key': replying({ error: { message: 'Invalid API Key' } }, 401),
  'an error inside a 200': replying({ error: 'failed to read audio data' }),
  'an empty body': replying(''),
  'a web page': replying('<html>Welcome</html>', 200, 'text/html'),
  'broken JSON': replying('{"text": "yar'),
  'half a reply': breakingOff,
  'a dropped connection': (response) => response.destroy(),
};

describe.each(['ask', 'translate', 'speak', 'rates', 'places', 'route'])('%s', (call) => {
  test.each(Object.keys(FAULTS))('answers 502 to %s, and does not ask again', async (fault) => {
    const api = await startApiBefore(FAULTS[fault], { patienceMs: 120_000 });
    expect(await api[call]()).toMatchObject({ status: 502, body: { error: 'failed' } });
    expect(api.received).toHaveLength(1);
  });

  test.each([
    ['says nothing', () => {}],
    ['stalls after its headers', (response) => response.flushHeaders()],
  ])('gives up on a provider that %s', async (_, answer) => {
    const api = await startApiBefore(answer, { patienceMs: 100 });
    expect((await api[call]()).text).toContain('"error":"slow"');
  });

  test('passes on nothing about the pilgrim', async () => {
    const api = await startApiBefore(replying([]));
    await api[call]().set({ 'X-Forwarded-For': '192.0.2.7', 'User-Agent': 'Phone/4711' });
    expect(JSON.stringify(api.received)).not.toMatch(
      new RegExp(`${TEST_CODE}|192.0.2.7|(Phone/|take-)4711`),
    );
    expect(api.received[0].headers).not.toHaveProperty('authorization');
  });
});

test.each(['ask', 'translate', 'speak', 'places', 'route'])(
  "the provider's request is aborted when the pilgrim leaves during %s",
  async (call) => {
    const provider = new EventEmitter();
    const api = await startApiBefore((response) => provider.emit('asked', response), {
      patienceMs: 600_000,
    });
    const request = api[call]();
    request.catch(() => {});
    const [response] = await once(provider, 'asked');
    request.abort();
    await once(response, 'close');
    expect(api.logged).toMatchObject([{ status: 499 }]);
  },
);
