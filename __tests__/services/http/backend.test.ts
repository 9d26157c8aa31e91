import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';

// axios, react-native-sse and React Native's own XMLHttpRequest all run. Only the native side is mocked.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const Emitter = jest.requireActual('react-native/Libraries/vendor/emitter/EventEmitter').default;
  const sendRequest = jest.fn((...args) => args[8](1));
  return {
    __esModule: true,
    default: Object.assign(new Emitter(), { sendRequest, abortRequest: jest.fn() }),
  };
});
global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const { createHttpBackend } = jest.requireActual('../../../services/http/backend');

const backend = createHttpBackend('https://api.example');
const guest = { code: '1111222233334444' };
const AUDIO = { uri: 'file:///cache/take.m4a', name: 'speech.m4a', type: 'audio/mp4' };
const onDelta = jest.fn();

const CALLS = {
  checkCode: (caller = guest) => backend.checkCode(caller),
  ask: (caller = guest) => backend.ask({ question: 'Kaç şavt?', turns: [], onDelta }, caller),
  translate: (caller = guest) =>
    backend.translate({ audio: AUDIO, srcLang: 'tr', tgtLang: 'ar' }, caller),
  speak: (caller = guest) => backend.speak({ text: 'شكرا', lang: 'ar' }, caller),
  rates: (caller = guest) => backend.rates({ base: 'SAR' }, caller),
};

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const refusal = (error) => JSON.stringify({ error, message: '' });
const delta = (text) => `data: ${JSON.stringify({ delta: text })}\n\n`;
const failed = (failure) => ({ ok: false, failure });
const native = (event, ...values) => RCTNetworking.emit(event, [1, ...values]);

function sent() {
  const [method, , url, headers, body, type, , , , cookies] =
    RCTNetworking.sendRequest.mock.lastCall;
  return { method, url, headers, body, type, cookies };
}

async function begin(status = 200, type = 'application/json') {
  await pass();
  native('didReceiveNetworkResponse', status, { 'Content-Type': type }, sent().url);
}

function receive(text) {
  if (sent().type === 'text') native('didReceiveNetworkIncrementalData', text, text.length, -1);
  else native('didReceiveNetworkData', Buffer.from(text).toString('base64'));
}

async function respond(status, body, type = undefined) {
  await begin(status, type);
  (sent().type === 'text' ? [body.slice(0, 5), body.slice(5)] : [body]).forEach(receive);
  native('didCompleteNetworkResponse', '', false);
  await pass(30_000);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe.each(Object.entries(CALLS))('%s', (_, call) => {
  test('sends the guest code', async () => {
    call();
    await respond(200, '{}');
    expect(sent().headers.authorization).toBe(`Bearer ${guest.code}`);
  });

  test.each([
    [401, refusal('codeRefused'), 'codeRefused'],
    [401, '<html>Log in</html>', 'noConnection'],
    [200, '<html>Log in</html>', 'noConnection'],
    [502, '<html>Bad gateway</html>', 'unavailable'],
    [503, refusal('notSetUp'), 'unavailable'],
    [422, refusal('noSpeech'), 'noSpeech'],
    [400, refusal('badInput'), 'badInput'],
  ])('asks once in 30 s, and takes %d %s for %s', async (status, body, failure) => {
    const reply = call();
    await respond(status, body);
    expect(await reply).toEqual(failed(failure));
    expect(RCTNetworking.sendRequest).toHaveBeenCalledTimes(1);
  });

  test('takes a network fault for no connection', async () => {
    const reply = call();
    await pass();
    native('didCompleteNetworkResponse', 'The Internet connection appears to be offline.', false);
    expect(await reply).toEqual(failed('noConnection'));
  });

  test('gives up after 20 s of silence', async () => {
    const reply = call();
    await pass(19_999);
    expect(RCTNetworking.abortRequest).not.toHaveBeenCalled();
    await pass(1);
    expect(await reply).toEqual(failed('slow'));
    expect(RCTNetworking.abortRequest).toHaveBeenCalled();
  });

  test('closes the connection when it is cancelled', async () => {
    const leaving = new AbortController();
    const reply = call({ ...guest, signal: leaving.signal });
    await pass();
    leaving.abort();
    expect(await reply).toEqual(failed('cancelled'));
    expect(RCTNetworking.abortRequest).toHaveBeenCalled();
  });
});

describe('an answer', () => {
  test('may take longer than 20 s while it keeps arriving', async () => {
    const reply = CALLS.ask();
    await begin();
    for (const event of [delta(''), delta('Yedi'), delta(' şavt\n'), 'data: [DONE]\n\n']) {
      await pass(15_000);
      receive(event);
    }
    expect(await reply).toEqual({ ok: true, value: 'Yedi şavt\n' });
    expect(onDelta.mock.calls).toEqual([['Yedi'], [' şavt\n']]);
  });

  test.each([
    ['without [DONE]', '', 'slow'],
    ['in an error', `data: ${refusal('failed')}\n\n`, 'unavailable'],
  ])('that ends %s fails, with one request in 30 s', async (_, ending, failure) => {
    const reply = CALLS.ask();
    await respond(200, delta('Yedi') + ending);
    expect(await reply).toEqual(failed(failure));
    expect(RCTNetworking.sendRequest).toHaveBeenCalledTimes(1);
  });
});

describe('a recording', () => {
  test('goes as a file in a form, whose content type is left to the phone', async () => {
    CALLS.translate();
    await respond(200, '{}');
    expect(sent().headers).not.toHaveProperty('content-type');
    expect(sent().body.getParts()).toMatchObject([
      { fieldName: 'srcLang', string: 'tr' },
      { fieldName: 'tgtLang', string: 'ar' },
      { fieldName: 'audio', ...AUDIO },
    ]);
  });

  test('has its 20 s after a slow upload, not from the start of it', async () => {
    const reply = CALLS.translate();
    for (const bytes of [100, 200, 300]) {
      await pass(15_000);
      native('didSendNetworkData', bytes, 300);
    }
    await pass(19_000);
    await respond(200, '{"srcText":"Evet","tgtText":"نعم"}');
    expect(await reply).toEqual({ ok: true, value: { srcText: 'Evet', tgtText: 'نعم' } });
  });
});

test('speech comes back as its bytes', async () => {
  const reply = CALLS.speak();
  await respond(200, 'ID3', 'audio/mpeg');
  expect([...(await reply).value]).toEqual([73, 68, 51]);
});

test.each([
  [{ SAR: 1, TRY: 10 }, true],
  [{}, false],
  [{ SAR: 1, TRY: 0 }, false],
  [{ SAR: 1, TRY: '10' }, false],
])('rates of %j are accepted: %s', async (rates, ok) => {
  const reply = CALLS.rates();
  const times = { fetchedAt: '2027-02-02T07:00:00.000Z', publishedOn: '2027-02-02' };
  await respond(200, JSON.stringify({ base: 'SAR', rates, ...times }));
  expect((await reply).ok).toBe(ok);
});

test('a route is asked for by its two points alone, with no cookies', async () => {
  const hotel = { lat: 21.417, lon: 39.83, room: '1214' };
  backend.route({ from: { lat: 21.42251234, lon: 39.8262 }, to: hotel }, guest);
  await respond(200, '{}');
  expect(sent().url).toBe('https://api.example/route?from=21.42251,39.82620&to=21.41700,39.83000');
  expect(sent().cookies).toBe(false);
});
