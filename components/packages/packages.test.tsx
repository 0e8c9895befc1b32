import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { DEFAULT_DOWNLOAD_POLICY } from '@/core/packages/download-policy';
import type { PackageId } from '@/core/packages/package-files';
import type { PhoneInputs } from '@/dev/fakes/fake-phone';
import { FakeMapHost } from '@/test/fakes/fake-map-host';
import { createBytes } from '@/test/support/package-harness';
import { pressButton } from '@/test/support/press-button';
import { renderApp } from '@/test/support/render-app';
import { createTestAdapters } from '@/test/support/test-adapters';

const SOURCE = { theme: 'placeNames', attribution: 'Test Survey', license: 'CC BY 4.0', date: '2026-09' };

let host: FakeMapHost;

function publishPackage(packageId: PackageId, seed: string) {
  const content = zipSync({ 'glyphs.pbf': createBytes(seed, 500) });
  const files = DEFAULT_DOWNLOAD_POLICY.requiredFileNames[packageId]!.map((name) => [name, content]);
  return host.publishPackage(packageId, Object.fromEntries(files), { sources: [SOURCE] });
}

function renderWithHost(phone: Partial<PhoneInputs> = {}, installedIds: PackageId[] = []) {
  const environment = createTestAdapters({ phone });
  environment.adapters.http = host.createHttpClient(environment.adapters.fileSystem, 0);
  return renderApp({
    environment,
    async prepareServices({ packages }) {
      for (const packageId of installedIds) await packages.startDownload(packageId);
    },
  });
}

async function acceptDisclaimer() {
  await userEvent.press(await screen.findByRole('checkbox', { name: 'I understand' }));
}

async function openSettingsRow(name: RegExp) {
  await userEvent.press(await screen.findByLabelText('Settings'));
  await pressButton(name);
}

beforeEach(() => {
  host = new FakeMapHost();
  publishPackage('base', 'base');
  publishPackage('detailed', 'detailed');
});

describe('first launch', () => {
  test('enables Download once the disclaimer is accepted', async () => {
    await renderWithHost();
    expect(await screen.findByRole('button', { name: 'Download' })).toBeDisabled();
    await acceptDisclaimer();
    expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
  });

  test('switches to Icelandic', async () => {
    await renderWithHost();
    await userEvent.press(await screen.findByRole('radio', { name: 'Íslenska' }));
    expect(await screen.findByText('Grunnkort')).toBeOnTheScreen();
  });

  test('warns on mobile data, and lets the user proceed', async () => {
    await renderWithHost({ networkType: 'cellular' });
    await acceptDisclaimer();
    expect(await screen.findByText(/Wi-Fi is advised/)).toBeOnTheScreen();
    await pressButton('Use mobile data');
    expect(await screen.findByLabelText('Map of Iceland')).toBeOnTheScreen();
  });

  test('offers the map as soon as the phone comes online', async () => {
    const { phone } = await renderWithHost({ networkType: 'none' });
    await screen.findByText(/Connect to the internet/);
    await act(async () => phone.store.setState({ networkType: 'wifi' }));
    expect(await screen.findByRole('button', { name: 'Download' })).toBeOnTheScreen();
  });

  test('disables Resume while the phone is offline', async () => {
    const { phone } = await renderWithHost();
    await acceptDisclaimer();
    await act(async () => phone.store.setState({ networkType: 'none' }));
    await pressButton('Download');
    expect(await screen.findByRole('button', { name: 'Resume' })).toBeDisabled();
  });

  test('explains a login page from the network', async () => {
    host.createCatalogResponse = () => new Response(host.loginPage);
    await renderWithHost();
    expect(await screen.findByText('This network wants you to sign in')).toBeOnTheScreen();
  });

  test('opens Emergency without a network', async () => {
    await renderWithHost({ networkType: 'none' });
    await pressButton('Emergency 112');
    expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('updates the Base map', async () => {
    const { services } = await renderWithHost({}, ['base']);
    const oldPath = services.packages.installed.getState().base!.filePaths['vector.pmtiles'];
    const { version } = publishPackage('base', 'newer');
    await openSettingsRow(/Map storage/);
    await pressButton('Update');
    expect(await screen.findByLabelText(`Version: ${version}`)).toBeOnTheScreen();
    await waitFor(async () => expect(await services.fileSystem.getFileSize(oldPath)).toBeNull());
  });

  test('says that deleting Base deletes Detailed and keeps tracks', async () => {
    await renderWithHost({}, ['base', 'detailed']);
    await openSettingsRow(/Map storage/);
    await userEvent.press(
      within(await screen.findByLabelText('Base map')).getByRole('button', { name: 'Delete' }),
    );
    expect(await screen.findByText(/is deleted too\. Your tracks and saved plans stay\./)).toBeOnTheScreen();
  });

  test('offers to repair a damaged map, and does not call it up to date', async () => {
    const { services } = await renderWithHost({}, ['base']);
    await services.fileSystem.deletePath('maps/base');
    await act(() => services.packages.verifyPackage('base'));
    await openSettingsRow(/Map storage/);
    await act(services.packages.refreshCatalog);
    expect(await screen.findByRole('button', { name: 'Repair' })).toBeEnabled();
    expect(screen.queryByText('Your maps are up to date')).not.toBeOnTheScreen();
  });

  test('lists the Detailed map first when its pill opens map storage', async () => {
    const { services, phone } = await renderWithHost({}, ['base']);
    await act(async () => phone.store.setState({ networkType: 'cellular' }));
    await act(() => services.packages.startDownload('detailed'));
    await pressButton(/Continue on mobile data/);
    const headings = await screen.findAllByRole('heading', { name: /^(Base|Detailed) map$/ });
    expect(headings[0]).toHaveTextContent('Detailed map');
  });

  test("credits the catalog's sources in About", async () => {
    await renderWithHost({}, ['base']);
    await openSettingsRow(/About Varða/);
    expect(await screen.findByText(/Test Survey\s+CC BY 4.0 · September 2026/)).toBeOnTheScreen();
  });
});
