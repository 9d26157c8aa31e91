import { replying, startApiBefore } from '../support/servers';

describe('a place search', () => {
  test('gives numbers for coordinates, and a name even where the map has none', async () => {
    const { places } = await startApiBefore(
      replying([
        { lat: '21.41', lon: '39.82', name: 'Otel A', display_name: 'Otel A, Ecyad, Mekke' },
        { lat: '24.46', lon: '39.61', display_name: 'Kuba Yolu, Medine' },
        { lat: '24.47', lon: '39.62', name: '', display_name: 'Merkeziye, Medine' },
      ]),
    );
    expect((await places()).body.places).toEqual([
      { name: 'Otel A', address: 'Ecyad, Mekke', lat: 21.41, lon: 39.82 },
      { name: 'Kuba Yolu', address: 'Medine', lat: 24.46, lon: 39.61 },
      { name: 'Merkeziye', address: 'Medine', lat: 24.47, lon: 39.62 },
    ]);
  });

  test('that finds nothing is an empty list', async () => {
    expect((await (await startApiBefore(replying([]))).places()).body).toEqual({ places: [] });
  });

  test('keeps to Saudi Arabia, names the program, and sends the words as words', async () => {
    const { places, received } = await startApiBefore(replying([]));
    await places('Şah & Oğlu #2');
    const [{ url, headers }] = received;
    expect(Object.fromEntries(new URLSearchParams(url.replace('/search', '')))).toEqual({
      q: 'Şah & Oğlu #2',
      format: 'jsonv2',
      limit: '10',
      countrycodes: 'sa',
      'accept-language': 'tr,en',
    });
    expect(headers['user-agent']).toBe('Refik-API');
  });
});

describe('a walking route', () => {
  function walk(metresOffThePaths) {
    const coordinates = [
      [39.8262, 21.4225],
      [39.83, 21.417],
    ];
    return replying({
      code: 'Ok',
      waypoints: [{ distance: 3 }, { distance: metresOffThePaths }],
      routes: [{ distance: 812.4, duration: 590.6, geometry: { coordinates } }],
    });
  }

  test('is asked for with longitude first', async () => {
    const { route, received } = await startApiBefore(walk(20));
    await route();
    expect(decodeURIComponent(received[0].url)).toBe(
      '/route/v1/foot/39.8262,21.4225;39.83,21.417?overview=full&geometries=geojson&radiuses=500;500',
    );
  });

  test('comes back in latitude and longitude, metres and seconds', async () => {
    expect((await (await startApiBefore(walk(20))).route()).body).toEqual({
      points: [
        { lat: 21.4225, lon: 39.8262 },
        { lat: 21.417, lon: 39.83 },
      ],
      distanceM: 812,
      durationS: 591,
    });
  });

  test.each([
    ['no path joins the points', replying({ code: 'NoRoute' }, 400)],
    ['no path is near a point', replying({ code: 'NoSegment' }, 400)],
    ['the list of routes is empty', replying({ code: 'Ok', waypoints: [], routes: [] })],
    ['it ends 8 km from the hotel', walk(8000)],
  ])('is refused when %s', async (_, answer) => {
    const { route } = await startApiBefore(answer);
    expect(await route()).toMatchObject({ status: 422, body: { error: 'noRoute' } });
  });
});
