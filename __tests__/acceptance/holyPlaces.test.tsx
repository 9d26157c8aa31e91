import { screen } from '@testing-library/react-native';
import { SPOTS } from '../../dev/spots';
import { followLink, openApp, restart, tap, turnKnobs } from '../support/app';
import { samplePhoto } from '../support/media';
import { notesOnDisk } from '../support/notes';
import { handovers } from '../support/phone';

const handedOver = (phone) => handovers(phone).map(({ text }) => text);

describe('the list', () => {
  test("opens on Medina's places in Medina, each with its distance", async () => {
    await openApp({ path: 'places', ...SPOTS.medina });
    expect(screen.getByRole('button', { name: /^Kubâ Mescidi.*3,3 km uzakta$/ })).toBeVisible();
    expect(screen.queryByText('Safa ve Merve')).toBeNull();
  });

  test('shows the other city at a tap', async () => {
    await openApp({ path: 'places', ...SPOTS.medina });
    await tap('Mekke', 'radio');
    expect(screen.getByText('Safa ve Merve')).toBeVisible();
  });

  test('keeps its distances right as the pilgrim walks', async () => {
    const phone = await openApp({ path: 'places', ...SPOTS.medina });
    await turnKnobs(phone, { lat: 24.44296, lon: 39.61726 });
    expect(screen.getByRole('button', { name: /^Kubâ Mescidi.*400 m uzakta$/ })).toBeVisible();
  });

  test('measures from the mosque once location is denied, and does not ask for it', async () => {
    const phone = await openApp(SPOTS.medina);
    await turnKnobs(phone, { location: 'denied' });
    await restart(phone);
    await followLink(phone, 'places');
    expect(screen.getByText("Mescid-i Nebevî'ye 3,2 km")).toBeVisible();
    expect(phone.world.getState().location).toBe('denied');
  });
});

describe('a place', () => {
  test('has its text, a drawing and a pin', async () => {
    await openApp({ path: 'places', ...SPOTS.medina });
    await tap(/^Ravza-i Mutahhara/);
    expect(screen.getByText(/Nusuk uygulamasından/)).toBeVisible();
    expect(screen.getByRole('img', { name: 'Ravza-i Mutahhara, çizim' })).toBeVisible();
    expect(screen.getByRole('img', { name: 'Ravza-i Mutahhara, haritadaki yeri' })).toBeVisible();
  });

  test('lacks only the map in flight mode', async () => {
    await openApp({ path: 'places/quba', online: false });
    expect(screen.getByText(/umre sevabı/)).toBeVisible();
    expect(screen.getByText('مسجد قباء')).toBeVisible();
    expect(screen.queryByRole('img', { name: /haritadaki yeri/ })).toBeNull();
  });

  test("shows the operator's photograph, with a credit that leads to its page", async () => {
    const phone = await openApp();
    phone.services.media.photos.push(samplePhoto('quba'));
    await followLink(phone, 'places/quba');
    expect(screen.getByRole('img', { name: 'Kubâ Mescidi, fotoğraf' })).toBeVisible();
    await tap(/^Fotoğraf: Sample archive, CC BY 4.0/, 'link');
    expect(handedOver(phone)).toEqual(['https://example.org/work']);
  });

  test('can be saved as a note', async () => {
    const phone = await openApp({ path: 'places/quba' });
    await tap('Notlara kaydet');
    expect(notesOnDisk(phone.disk)).toMatchObject([
      { title: 'Kubâ Mescidi', body: expect.stringContaining('umre sevabı') },
    ]);
  });

  test('can be read on a full disk, with no complaint', async () => {
    const phone = await openApp();
    phone.disk.failWrites = true;
    await followLink(phone, 'places/quba');
    expect(screen.getByText(/umre sevabı/)).toBeVisible();
    expect(screen.queryByText(/Kaydedilemedi/)).toBeNull();
  });

  test('that does not exist leads to the list', async () => {
    await openApp({ path: 'places/atlantis' });
    await tap('Tüm mekânlar');
    expect(screen.getByText('Safa ve Merve')).toBeVisible();
  });
});

describe('the tile in Kitaplık', () => {
  test('invites a first visit', async () => {
    await openApp({ path: 'library' });
    expect(screen.getByText("Mescid-i Haram'dan başlayın")).toBeVisible();
  });

  test('names the place that was last viewed, after a restart too', async () => {
    await restart(await openApp({ path: 'places/uhud' }));
    await tap('Kitaplık', 'tab');
    expect(screen.getByText('Son baktığınız: Uhud Şehitliği')).toBeVisible();
  });
});

describe('Directions', () => {
  test.each([
    ['android', 'https://www.google.com/maps/dir/?api=1&destination=24.43936%2C39.61726'],
    ['ios', 'https://maps.apple.com/?daddr=24.43936,39.61726'],
  ])('open the maps app of %s', async (system, link) => {
    const phone = await openApp({ path: 'places/quba', system });
    await tap('Yol tarifi');
    expect(handedOver(phone)).toEqual([link]);
  });

  test('to Jabal al-Nur lead to its foot, not its summit', async () => {
    const phone = await openApp({ path: 'places/jabal-al-nur', system: 'ios' });
    await tap('Yol tarifi');
    expect(handedOver(phone)).toEqual(['https://maps.apple.com/?daddr=21.45685,39.86845']);
  });

  test('offer the coordinates to copy when no app opens', async () => {
    const phone = await openApp({ path: 'places/quba', linksOpen: false });
    await tap('Yol tarifi');
    await tap('Kopyala');
    expect(handedOver(phone)).toEqual(['24.43936, 39.61726']);
  });
});
