import { fireEvent, screen } from '@testing-library/react-native';
import { createEnvironmentWithMap } from '@/test/support/placeholder-map';
import { renderApp } from '@/test/support/render-app';

async function openLayersSheet() {
  const app = await renderApp({
    environment: await createEnvironmentWithMap(),
    settings: { disclaimerAccepted: true, hasInstalledMap: true },
    prepareServices: ({ mapController }) => mapController.openSheet({ type: 'layers' }),
  });
  await screen.findByText('Contour lines');
  return app;
}

test('3D terrain is disabled, with the reason, without the Detailed map', async () => {
  await openLayersSheet();
  expect(screen.getByText('Needs the Detailed map')).toBeOnTheScreen();
  expect(screen.getByLabelText('3D terrain')).toBeDisabled();
});

test('a chip hides its POI type', async () => {
  const { services } = await openLayersSheet();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Caves' }));
  expect(services.settings.store.getState().hiddenPoiTypes).toEqual(['cave']);
});

test('the legend opens from the sheet', async () => {
  await openLayersSheet();
  fireEvent.press(screen.getByText('Legend'));
  expect(await screen.findByText('F-road or highland road')).toBeOnTheScreen();
});
