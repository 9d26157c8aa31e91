import { fireEvent, screen } from '@testing-library/react-native';
import { loadHotel } from '../../database/hotel';
import { SPOTS } from '../../dev/spots';
import { followLink, openApp, pass, restart, tap, turnKnobs, type } from '../support/app';
import { createDatabase } from '../support/disk';
import { HOTEL, openSavedHotel } from '../support/hotel';
import { handovers, requestsTo } from '../support/phone';

const openEmpty = (knobs = {}) => openApp({ path: 'hotel', ...SPOTS.mecca, ...knobs });
const savedOn = async (phone) => loadHotel(await createDatabase(phone.disk));

async function pinAt(locationX, locationY) {
  fireEvent(screen.getByLabelText('Otelin yerini seçeceğiniz harita'), 'responderRelease', {
    nativeEvent: { locationX, locationY },
  });
  await tap('Otelim burada');
}

test('a pin saved as "Hotel A" gives the card, and "Take me there" opens a route', async () => {
  const phone = await openEmpty();
  await tap(/^Haritadan seç/);
  await pinAt(300, 60);
  await type('Otelin adı', 'Hotel A');
  await tap('Kaydet');
  expect(screen.getByRole('heading', { name: 'Hotel A' })).toBeVisible();

  await tap('Beni otele götür');
  expect(screen.getByTestId('map-route')).toBeOnTheScreen();
  expect(screen.getByText('Yürüyerek 7 dk')).toBeVisible();
  const { lat, lon } = await savedOn(phone);
  expect(requestsTo(phone, 'route')).toEqual([
    { from: { lat: 21.4135, lon: 39.8215 }, to: { lat, lon } },
  ]);
});

test('a deleted hotel leaves the empty state and no record', async () => {
  const phone = await openSavedHotel();
  await tap('Sil');
  await tap('Oteli sil');
  expect(screen.getByText('Otelinizi kaydedin')).toBeVisible();
  expect(await savedOn(phone)).toBeNull();
});

test('backing out of the question deletes nothing', async () => {
  const phone = await openSavedHotel();
  await tap('Sil');
  await tap('Vazgeç');
  expect(await savedOn(phone)).toEqual(HOTEL);
});

describe('saving from the current position', () => {
  test('works offline, and the hotel outlives a restart', async () => {
    const phone = await openEmpty({ online: false });
    await tap(/^Şu an oteldeyim/);
    await tap('Otelim burada');
    await type('Otelin adı', " Kâbe'nin Oteli; -- ");
    await type('Oda numarası', '1214');
    await tap('Kaydet');

    await restart(phone);
    await followLink(phone, 'hotel');
    expect(screen.getByText('1214')).toBeVisible();
    expect(await savedOn(phone)).toMatchObject({
      name: "Kâbe'nin Oteli; --",
      phone: '',
      lat: 21.4135,
      lon: 39.8215,
    });
  });

  test('warns about a fix worse than 100 m, and takes a better one without asking', async () => {
    const phone = await openEmpty({ accuracyM: 350 });
    await tap(/^Şu an oteldeyim/);
    await tap('Otelim burada');
    expect(screen.getByText(/yanlış sokağa varabilirsiniz/)).toBeVisible();
    await tap('Bekleyeceğim');
    expect(screen.queryByLabelText('Otelin adı')).toBeNull();

    await turnKnobs(phone, { accuracyM: 100 });
    await tap('Otelim burada');
    expect(screen.getByLabelText('Otelin adı')).toBeVisible();
  });
});

describe('saving from a search', () => {
  test('asks once, on submit, and the result fills in the form', async () => {
    const phone = await openEmpty();
    await tap(/^Adıyla bul/);
    await type('Otel adı veya cadde', 'ecy');
    await type('Otel adı veya cadde', 'ecyad ');
    await tap('Ara');
    await tap(/^Örnek Otel Ecyad/);
    await tap('Kaydet');

    expect(requestsTo(phone, 'places')).toEqual([{ q: 'ecyad', lang: 'tr' }]);
    const { name, addressText, lat, lon } = HOTEL;
    expect(await savedOn(phone)).toMatchObject({ name, addressText, lat, lon });
  });

  test('says when there is no connection, and can be tried again', async () => {
    const phone = await openEmpty({ path: 'hotel/search', online: false });
    await type('Otel adı veya cadde', 'yok böyle bir yer');
    await tap('Ara');
    expect(screen.getByText('Bağlantı yok')).toBeVisible();

    await turnKnobs(phone, { online: true });
    await tap('Tekrar dene');
    expect(screen.getByText('Otel bulunamadı')).toBeVisible();
  });
});

describe('editing', () => {
  let phone;
  beforeEach(async () => {
    phone = await openSavedHotel();
    await tap('Düzenle');
    await type('Oda numarası', '905');
  });

  test('what was typed is kept while the pin is moved', async () => {
    await tap(/^Otelin yeri: Mekke/);
    await tap(/^Haritadan seç/);
    await pinAt(175, 0);
    await tap('Kaydet');

    expect(screen.getByText('905')).toBeVisible();
    const saved = await savedOn(phone);
    expect(saved).toMatchObject({ name: HOTEL.name, room: '905', lon: HOTEL.lon });
    expect(saved.lat).toBeGreaterThan(HOTEL.lat);
  });

  test('each mistake is named beside its field, and nothing is saved', async () => {
    await type('Otelin adı', '  ');
    await type('Otelin telefonu', 'resepsiyon');
    await tap('Kaydet');
    expect(screen.getByText('Otelin adını yazın.')).toBeVisible();
    expect(screen.getByText(/^Tek bir numarayı rakamlarla yazın/)).toBeVisible();
    expect(await savedOn(phone)).toEqual(HOTEL);
  });

  test('a failed save is shown, and works once there is room', async () => {
    phone.disk.failWrites = true;
    await tap('Kaydet');
    await pass(500);
    expect(screen.getByText(/^Kaydedilemedi/)).toBeOnTheScreen();

    phone.disk.failWrites = false;
    await tap('Kaydet');
    expect((await savedOn(phone)).room).toBe('905');
  });

  test('going back asks before the change is lost', async () => {
    await tap('Geri');
    await tap('Kaydetmeden çık');
    expect(screen.getByText('1214')).toBeVisible();
  });
});

test('in Medina the card warns of the distance, and a new hotel keeps nothing of the old', async () => {
  const phone = await openSavedHotel(SPOTS.medina);
  expect(screen.getByText('Bu otel 340 km uzakta')).toBeVisible();

  await tap('Yeni otel kaydet');
  await type('Otelin adı', 'Medine Oteli');
  await tap('Kaydet');
  expect(screen.getByText('Otelin yerini seçin.')).toBeVisible();
  await tap(/^Şu an oteldeyim/);
  await tap('Otelim burada');
  await tap('Kaydet');

  expect(screen.queryByText(/uzakta$/)).toBeNull();
  expect(await savedOn(phone)).toMatchObject({ name: 'Medine Oteli', room: '', lat: 24.469 });
});

describe('the driver’s card', () => {
  let phone;
  beforeEach(async () => {
    phone = await openSavedHotel({ online: false });
    await tap(/^Şoföre göster/);
  });

  test('asks in Arabic for the hotel, and leaves the room out', () => {
    for (const text of [
      'من فضلك، أوصلني إلى هذا الفندق',
      HOTEL.name,
      HOTEL.addressText,
      HOTEL.phone,
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.queryByText(HOTEL.room)).toBeNull();
  });

  test('keeps the display on', () => {
    expect(phone.services.device.isKeptAwake()).toBe(true);
  });

  test('calls the duty number', async () => {
    await tap(/^Acente yetkilisi/);
    expect(handovers(phone)).toEqual([{ to: 'link', text: 'tel:+966500000000' }]);
  });
});

test('a build with no Maps key does not offer the map', async () => {
  await openEmpty({ mapsKey: false });
  expect(screen.getByText('Adıyla bul')).toBeVisible();
  expect(screen.queryByText('Haritadan seç')).toBeNull();
});

test('a link cannot put a position into the form', async () => {
  await openEmpty({ path: 'hotel/details?lat=1&lon=abc' });
  expect(screen.getByText('Oteliniz nerede?')).toBeVisible();
});
