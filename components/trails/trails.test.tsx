import { readFileSync } from 'node:fs';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BASE_FILES } from '@/core/packages/package-files';
import { STRINGS } from '@/locales';
import { FakeMapHost } from '@/test/fakes/fake-map-host';
import { openTab } from '@/test/support/open-tab';
import { completeBaseFiles } from '@/test/support/placeholder-map';
import { renderApp } from '@/test/support/render-app';
import { createTestAdapters } from '@/test/support/test-adapters';
import { createTrail, writeFixtureGuide } from '@/test/support/trail-fixtures';

const CLIFF_PROFILE = {
  distanceM: 4000,
  elevationsM: [0, 300],
  ascentM: 300,
  descentM: 0,
  isApproximate: true,
};
const TRAILS = [
  createTrail('Látrabjarg', { profile: CLIFF_PROFILE }),
  createTrail('Þórsmörk'),
  createTrail('Kjalvegur', { isPartial: true }),
];

/** Without `guideBytes`, the Base map is not installed. */
async function renderTrailsTab(guideBytes?: Uint8Array) {
  const host = new FakeMapHost();
  const environment = createTestAdapters();
  environment.adapters.http = host.createHttpClient(environment.adapters.fileSystem, 0);
  if (guideBytes) host.publishPackage('base', completeBaseFiles({ [BASE_FILES.trails]: guideBytes }));
  await renderApp({
    environment,
    settings: { disclaimerAccepted: true, hasInstalledMap: true },
    prepareServices: ({ packages }) => guideBytes && packages.startDownload('base'),
  });
  await openTab('Trails');
}

async function openHighlands() {
  await renderTrailsTab(readFileSync(writeFixtureGuide(TRAILS)));
  await userEvent.press(await screen.findByRole('button', { name: 'Highlands' }));
}

test('clearing a filter without matches restores the list', async () => {
  await openHighlands();
  fireEvent.changeText(await screen.findByLabelText('Trail or place name'), 'Hekla');
  expect(screen.queryByText('Þórsmörk')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(screen.getByText('Þórsmörk')).toBeOnTheScreen();
});

test('a section says that it is not the whole trail', async () => {
  await openHighlands();
  await userEvent.press(await screen.findByText('Kjalvegur'));
  expect(await screen.findByText(/cover this section only/)).toBeOnTheScreen();
});

test('a trail along a cliff says that its heights are approximate', async () => {
  await openHighlands();
  await userEvent.press(await screen.findByText('Látrabjarg'));
  expect(await screen.findByText(STRINGS.en.tracks.profile.approximate)).toBeOnTheScreen();
});

test('a map without trails says so', async () => {
  await renderTrailsTab(readFileSync(writeFixtureGuide([])));
  expect(await screen.findByText('This map has no named trails')).toBeOnTheScreen();
});

test('an unreadable guide offers a retry', async () => {
  await renderTrailsTab(new Uint8Array(4096).fill(1));
  expect(await screen.findByText('The trails cannot be opened')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('without the Base map, the tab offers its download', async () => {
  await renderTrailsTab();
  expect(await screen.findByRole('button', { name: STRINGS.en.map.missingAction })).toBeOnTheScreen();
});
