import { readFileSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BASE_FILES } from '@/core/packages/package-files';
import { FakeMapHost } from '@/test/fakes/fake-map-host';
import { writeFixtureIndex, type PlaceFixture } from '@/test/support/place-fixtures';
import { completeBaseFiles } from '@/test/support/placeholder-map';
import { pressButton } from '@/test/support/press-button';
import { renderApp } from '@/test/support/render-app';
import { createTestAdapters } from '@/test/support/test-adapters';
import { createTrail, writeFixtureGuide } from '@/test/support/trail-fixtures';

const HUT: PlaceFixture = {
  name: 'Hvanngil',
  category: 'hut',
  locality: 'Rangárþing ytra',
  lat: 63.83,
  lon: -19.2,
};
const PEAK: PlaceFixture = { name: 'Hekla', category: 'peak', prominence: 60, lat: 63.99, lon: -19.67 };
const TRAIL = createTrail('Laugavegur');
const TRAIL_MIDPOINT: PlaceFixture = {
  name: TRAIL.name,
  category: 'trail',
  trailId: TRAIL.id,
  lat: 64.018,
  lon: -19,
};

async function renderMap() {
  const host = new FakeMapHost();
  const environment = createTestAdapters();
  environment.adapters.http = host.createHttpClient(environment.adapters.fileSystem, 0);

  function publishPlaces(fixtures: PlaceFixture[]): void {
    host.publishPackage(
      'base',
      completeBaseFiles({
        [BASE_FILES.placeIndex]: readFileSync(writeFixtureIndex(fixtures)),
        [BASE_FILES.trails]: readFileSync(writeFixtureGuide([TRAIL])),
      }),
    );
  }

  publishPlaces([HUT, PEAK, TRAIL_MIDPOINT]);
  const app = await renderApp({
    environment,
    settings: { disclaimerAccepted: true },
    prepareServices: ({ packages }) => packages.startDownload('base'),
  });
  return { ...app, publishPlaces };
}

async function enterQuery(query: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Place, road or coordinates'), query);
}

test('a tap on a result centres the map and marks the place', async () => {
  const { map } = await renderMap();
  await pressButton('Search Iceland');
  await enterQuery('hvann');

  await pressButton('Hut · Rangárþing ytra');

  expect(await screen.findByText('63.83000, -19.20000')).toBeOnTheScreen();
  expect(map.cameraMoves).toMatchObject([{ center: { lat: HUT.lat, lon: HUT.lon }, zoom: 13 }]);
  expect(map.getProps().overlays.map(({ id }) => id)).toContain('selection');
});

test.each([
  ['names a peak, whose map label it hides', 'Hekla', 'Hekla'],
  ['does not repeat the name of a hut, which the map always shows', 'Hvanngil', ''],
])('the pin %s', async (_description, name, label) => {
  const { map } = await renderMap();
  await pressButton('Search Iceland');
  await enterQuery(name);

  await pressButton(new RegExp(name));

  await screen.findByRole('heading', { name });
  expect(map.getProps().overlays.find(({ id }) => id === 'selection')).toMatchObject({
    data: { features: [{ properties: { label } }] },
  });
});

test("a trail's sheet puts its trailhead in the plan", async () => {
  const { services } = await renderMap();
  const routeTo = jest.spyOn(services.planner, 'routeTo').mockReturnValue();
  await pressButton('Search Iceland');
  await enterQuery('Laugavegur');
  await pressButton(/Laugavegur/);

  await pressButton('Route here');

  expect(routeTo).toHaveBeenCalledWith({ ...TRAIL.trailhead, label: 'Laugavegur (trailhead)' });
});

test('a slow answer to an earlier query does not replace the newer results', async () => {
  const { services } = await renderMap();
  const placeIndex = (await services.mapData.placeIndex.load())!;
  const staleResults = await placeIndex.searchPlaces('hekla');
  await pressButton('Search Iceland');
  await screen.findByText('Search works offline');
  let finishStaleSearch = () => {};
  jest
    .spyOn(placeIndex, 'searchPlaces')
    .mockReturnValueOnce(new Promise((resolve) => (finishStaleSearch = () => resolve(staleResults))));
  await enterQuery('hekla');
  await enterQuery('hvanngil');
  await screen.findByText('Hvanngil');

  await act(async () => finishStaleSearch());

  await expect(screen.findByText('Hekla', {}, { timeout: 200 })).rejects.toThrow();
});

test('an empty result offers categories that list the nearest places', async () => {
  await renderMap();
  await pressButton('Search Iceland');
  await enterQuery('zugspitze');
  await screen.findByText('No places found');

  await pressButton('Huts');

  expect(await screen.findByText('Hvanngil')).toBeOnTheScreen();
});

test('a recent search opens the same place after a map update changes its id', async () => {
  const { services, publishPlaces } = await renderMap();
  await pressButton('Search Iceland');
  await enterQuery('hvann');
  await pressButton(/Hvanngil/);
  publishPlaces([PEAK, HUT]);
  await act(async () => {
    await services.packages.refreshCatalog();
    await services.packages.startDownload('base');
  });

  await pressButton('Search Iceland');
  await pressButton(/Hvanngil/);

  expect(await screen.findByRole('heading', { name: 'Hvanngil' })).toBeOnTheScreen();
});

test('search offers the download when the map has been deleted', async () => {
  const { services } = await renderMap();
  await pressButton('Search Iceland');
  await screen.findByText('Search works offline');

  await act(() => services.packages.deletePackage('base'));

  expect(await screen.findByRole('button', { name: 'Download the map' })).toBeOnTheScreen();
});

test('a long press shows the coordinates and the nearest place', async () => {
  const { map } = await renderMap();
  await screen.findByLabelText('Map of Iceland');

  act(() => map.getProps().onLongPress!({ lat: 64, lon: -19.67 }));

  expect(await screen.findByRole('button', { name: 'Nearest place' })).toHaveTextContent(/Hekla.*1\.1\skm/);
  expect(screen.getByText('64° 00.000′ N, 19° 40.200′ W')).toBeOnTheScreen();
});
