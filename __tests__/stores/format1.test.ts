import { readFileSync } from 'node:fs';
import { createDisk } from '../support/disk';
import { createPhone, openSession } from '../support/phone';

const WRITTEN_BY_1_0_0 = readFileSync('__tests__/fixtures/format-1.sqlite');

const RECORDS = {
  access: { code: '0000000000000000' },
  alertChoices: { dhuhr: { enabled: true, offsetMin: 15, soundId: 'phone' } },
  chat: {
    messages: [
      { role: 'user', text: 'Tavaf kaç şavttır?', status: 'sent' },
      { role: 'assistant', status: 'sent' },
    ],
  },
  consent: { given: true },
  currencyPair: { from: 'USD', to: 'TRY' },
  guide: {
    choice: { rite: 'hajj', hajjType: 'kiran' },
    progress: { 'umrah/umrah/umrah-tawaf': { rounds: 3, done: false } },
  },
  holyPlaces: { lastViewedId: 'masjid-al-haram' },
  hotel: {
    hotel: {
      name: 'Örnek Otel',
      room: '1214',
      addressText: 'Ecyad Caddesi',
      phone: '+966120000000',
      nearestGate: '79',
      lat: 21.4172,
      lon: 39.8285,
    },
  },
  place: { place: { source: 'manual', city: { name: 'Medine' } }, homeCity: { name: 'Konya' } },
  prayerSettings: {
    method: 'diyanet',
    asrSchool: 'hanafi',
    hijriCorrection: 1,
    liveCountdown: true,
  },
  preferences: { language: 'en', light: 'dusk' },
  quiet: { until: Date.parse('2027-02-02T13:00+03:00') },
  rates: { cache: { rates: { SAR: 1, TRY: 10 }, fetchedAt: '2027-02-02T07:00:00.000Z' } },
  readerSettings: { sizePercent: 140, showsMeaning: false, reciter: 'husary' },
  reading: { position: { surah: 2, verse: 282 } },
  transcript: { translations: [{ srcText: 'Eczane nerede?', tgtText: 'أين الصيدلية؟' }] },
  translateSettings: { direction: { srcLang: 'tr', tgtLang: 'ur' }, mode: 'conversation' },
};

describe('data written by release 1.0.0', () => {
  let stores;

  beforeAll(async () => {
    const phone = await createPhone({ disk: await createDisk(WRITTEN_BY_1_0_0), online: false });
    ({ stores } = await openSession(phone));
    await Promise.all([stores.chat.load(), stores.notes.load(), stores.transcript.load()]);
  });

  test.each(Object.entries(RECORDS))('opens with its %s record', (store, record) => {
    expect(stores[store].getState()).toMatchObject(record);
  });

  test('opens with its notes', () => {
    expect([...stores.notes.getState().byId.values()]).toMatchObject([
      { title: 'İlaç saatleri', body: "Sabah 8'de tansiyon ilacı 🤲\nالحمد لله", isPinned: true },
      { title: 'Hediyeler', body: '✓ Hurma\nTesbih', isChecklist: true },
    ]);
  });
});
