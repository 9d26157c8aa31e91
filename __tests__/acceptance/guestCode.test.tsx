import { screen } from '@testing-library/react-native';
import { TEST_CODE, TEST_CODE_PATH } from '../../dev/testCode';
import { followLink, launch, openApp, restart, tap, turnKnobs, type } from '../support/app';
import { createPhone, handovers } from '../support/phone';

const FIELD = '16 haneli kod';
const CALM_CARD = 'Örnek Turizm misafirleri için';
const LATER_CODE = '9999888877776666';
const TEN_YEARS_MS = 10 * 365 * 86_400_000;

const openGate = (knobs = {}) => openApp({ path: 'notes', guest: false, ...knobs });
const notesHeading = () => screen.queryByRole('heading', { name: 'Notlarım' });
const lastHandover = (phone) => handovers(phone).at(-1).text;

async function enter(text) {
  await type(FIELD, text);
  await tap('Devam et');
}

describe('before a code is entered', () => {
  test('Home shows the times, and says whose guests the app is for', async () => {
    await openApp({ guest: false });
    expect(screen.getByRole('timer')).toBeVisible();
    expect(screen.getByText(CALM_CARD)).toBeVisible();
  });

  test('a locked tile leads to the gate, which has a way back', async () => {
    await openApp({ guest: false });
    await tap('Notlar, Misafir koduyla açılır');
    expect(screen.getByLabelText(FIELD)).toBeVisible();
    await tap('Geri');
    expect(screen.getByText(CALM_CARD)).toBeVisible();
  });

  test('"Kodum yok" writes to the operator', async () => {
    const phone = await openGate();
    await tap(/^Kodum yok/);
    expect(lastHandover(phone)).toMatch('https://wa.me/905320000000?text=Merhaba');
  });
});

describe('the right code', () => {
  test('leads to where the pilgrim was going, with no connection', async () => {
    await openGate({ online: false });
    await enter(TEST_CODE);
    expect(notesHeading()).toBeVisible();
  });

  test("entered from Home's card takes the card and the locks away", async () => {
    await openApp({ guest: false });
    await tap('Kodumu gir');
    await enter(TEST_CODE);
    expect(screen.getByLabelText('Notlar')).toBeVisible();
    expect(screen.queryByText(CALM_CARD)).toBeNull();
  });

  test('still opens the app ten years on, when the server has dropped it', async () => {
    const phone = await openApp();
    phone.services.backend.server.codes = [];
    await turnKnobs(phone, { clockShiftMs: TEN_YEARS_MS });
    await restart(phone);
    await tap('Notlar');
    expect(notesHeading()).toBeVisible();
  });

  test('that cannot be saved is not called wrong', async () => {
    const phone = await openGate();
    phone.disk.failWrites = true;
    await enter(TEST_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Kod doğru, ancak kaydedilemedi/);
  });
});

describe('a code that the phone does not know', () => {
  test('opens the app if the server knows it', async () => {
    const phone = await openGate();
    phone.services.backend.server.codes.push(LATER_CODE);
    await enter(LATER_CODE);
    expect(notesHeading()).toBeVisible();
  });

  test('is called wrong if the server refuses it, and stays in the field', async () => {
    await openGate();
    await enter(LATER_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Bu kod geçerli değil/);
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('9999 8888 7777 6666');
  });

  test.each(['noConnection', 'slow', 'unavailable'])('is not called wrong on %s', async (fault) => {
    const phone = await openGate();
    Object.assign(phone.services.backend.server, { codes: [LATER_CODE], failure: fault });
    await enter(LATER_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Kod şu anda doğrulanamadı/);
  });

  test('is not sent when a digit is missing', async () => {
    const phone = await openGate();
    await enter(LATER_CODE.slice(1));
    expect(screen.getByRole('alert')).toHaveTextContent(/15 rakam yazdınız/);
    expect(phone.services.backend.server.calls).toEqual([]);
  });
});

describe("an invitation's link", () => {
  test('works on a fresh install, before there is a place', async () => {
    const phone = await createPhone();
    phone.services.links.launchUrl = async () => `refik://${TEST_CODE_PATH}`;
    await launch(phone);
    await tap('Konumumu kullan');
    expect(screen.getByLabelText('Notlar')).toBeVisible();
  });

  test('tapped while the gate is open leads on to the locked screen', async () => {
    await followLink(await openGate(), TEST_CODE_PATH);
    expect(notesHeading()).toBeVisible();
  });

  test('with a wrong code shows it at the gate', async () => {
    await openApp({ path: `guest/${LATER_CODE}`, guest: false });
    expect(screen.getByRole('alert')).toHaveTextContent(/^Bu kod geçerli değil/);
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('9999 8888 7777 6666');
  });

  test('with a code that has ended does not replace a working one', async () => {
    const phone = await openGate();
    phone.services.backend.server.codes = [LATER_CODE];
    await enter(LATER_CODE);
    await followLink(phone, TEST_CODE_PATH);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Bu kod artık kullanılmıyor/);
    await followLink(phone, 'guest');
    expect(screen.getByText('9999 8888 7777 6666')).toBeVisible();
  });
});

describe('under Diğer', () => {
  let phone;
  beforeEach(async () => {
    phone = await openApp({ path: 'more' });
    await tap('Misafir kodu, Deneme kodu');
  });

  test('a new code replaces the old', async () => {
    phone.services.backend.server.codes = [LATER_CODE];
    await enter(LATER_CODE);
    await tap('Misafir kodu, Kodunuz kayıtlı');
    expect(screen.getByText('9999 8888 7777 6666')).toBeVisible();
  });

  test("the shared invitation, pasted whole, opens a companion's app", async () => {
    await tap(/^Daveti paylaş/);
    screen.unmount();
    await openGate({ online: false });
    await enter(lastHandover(phone));
    expect(notesHeading()).toBeVisible();
  });
});
