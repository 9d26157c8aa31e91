import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { leaveAndReturn, pass, tap, turnKnobs } from '../support/app';
import { hold, openQibla } from '../support/qibla';
import { redrawnBy } from '../support/redrawn';

const ALIGNED = 'Kıbleye döndünüz';
const FIGURE_OF_EIGHT = 'Telefonla havada 8 çizin';

function roseAngle() {
  return parseFloat(getAnimatedStyle(screen.getByTestId('dial-rose')).transform[0].rotate);
}

describe('turning', () => {
  test('the rose turns against the phone, the short way past north', async () => {
    const phone = await openQibla({ heading: 10 });
    expect(roseAngle()).toBeCloseTo(-10, 0);
    await hold(phone, { heading: 350 });
    expect(roseAngle()).toBeCloseTo(10, 0);
  });

  test('the dial changes colour within 3°', async () => {
    const phone = await openQibla({ heading: 156 });
    const before = screen.getByTestId('dial-disc').props.fill;
    expect(screen.getByText('4° sola dönün')).toBeVisible();
    await hold(phone, { heading: 154 });
    expect(screen.getByTestId('dial-disc').props.fill).not.toEqual(before);
  });

  test('a hand that trembles at the edge of alignment feels one tap', async () => {
    const phone = await openQibla();
    for (const heading of [149, 148, 149, 147.5, 149]) await hold(phone, { heading });
    expect(phone.services.haptics.felt).toEqual(['tap']);
  });

  test('samples that change no words turn the rose and render nothing', async () => {
    const phone = await openQibla({ heading: 150 });
    expect(await redrawnBy(() => hold(phone, { heading: 153 }))).toHaveLength(0);
    expect(roseAngle()).toBeCloseTo(-153, 0);
  });

  test('new words do not draw the dial again', async () => {
    const phone = await openQibla({ heading: 100 });
    const redrawn = await redrawnBy(() => hold(phone, { heading: 110 }));
    expect(screen.getByText('42° sağa dönün')).toBeVisible();
    expect(redrawn.filter((view) => view.type.startsWith('RNSVG'))).toHaveLength(0);
  });

  test('a screen reader hears the turn and the arrival, but not each degree', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    const phone = await openQibla({ heading: 124 });
    await pass(2000);
    for (const heading of [126, 122, 128, 130]) await hold(phone, { heading });
    await hold(phone, { heading: 152 });
    await pass(4000);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['28° sağa dönün'],
      [ALIGNED],
    ]);
  });
});

describe('an unreliable reading', () => {
  test.each([
    [{ interference: 15 }, FIGURE_OF_EIGHT],
    [{ interference: 50 }, 'Metalden uzaklaşın'],
    [{ tilt: 70 }, 'Telefonu düz tutun'],
  ])('with %j it says "%s"', async (knobs, cure) => {
    await openQibla(knobs);
    expect(screen.getByText('Pusula şu an güvenilir değil')).toBeVisible();
    expect(screen.getByText(cure)).toBeVisible();
  });

  test('is never called aligned, whichever way the phone points', async () => {
    const phone = await openQibla({ interference: 12 });
    for (let heading = 140; heading <= 170; heading += 3) {
      await hold(phone, { heading });
      expect(screen.queryByText(ALIGNED)).toBeNull();
    }
    expect(phone.services.haptics.felt).toEqual([]);
  });

  test('is also one that only iOS doubts', async () => {
    const phone = await openQibla({ system: 'ios', heading: 152 });
    phone.services.compass.reportSystemError(35);
    await pass(100);
    expect(screen.getByText(FIGURE_OF_EIGHT)).toBeVisible();
    expect(screen.queryByText(ALIGNED)).toBeNull();
  });

  test('ends when the metal is gone', async () => {
    const phone = await openQibla({ interference: 50, heading: 152 });
    await hold(phone, { interference: 0 });
    expect(screen.getByText(ALIGNED)).toBeVisible();
  });
});

describe('the sensors and GPS', () => {
  const running = ({ services }) => [services.compass.isWatched(), services.location.isWatched()];

  test('stop on another tab', async () => {
    const phone = await openQibla();
    expect(running(phone)).toEqual([true, true]);
    await tap('Ana Sayfa', 'tab');
    expect(running(phone)).toEqual([false, false]);
  });

  test('stop when the app is not in front', async () => {
    const phone = await openQibla();
    await turnKnobs(phone, { active: false });
    expect(running(phone)).toEqual([false, false]);
  });

  test('come back with the app', async () => {
    const phone = await openQibla();
    await leaveAndReturn(phone, { heading: 200 });
    await pass(100);
    expect(running(phone)).toEqual([true, true]);
    expect(screen.getByText('48° sola dönün')).toBeVisible();
  });

  test('a sensor that falls silent leaves a still dial with north at the top', async () => {
    const phone = await openQibla({ heading: 152 });
    await turnKnobs(phone, { compass: false });
    await pass(3500);
    expect(screen.getByText('Pusula sensörü bulunamadı')).toBeVisible();
    expect(roseAngle()).toBeCloseTo(0);
  });

  test('a sensor that answers late is used', async () => {
    const phone = await openQibla({ compass: false, heading: 152 });
    await hold(phone, { compass: true });
    expect(screen.getByText(ALIGNED)).toBeVisible();
  });
});

test('help explains how to check the compass against the sun', async () => {
  await openQibla();
  await tap('Kıble nasıl bulunur?');
  expect(screen.getByText(/gölgeniz tam arkanıza düşer/)).toBeVisible();
});
