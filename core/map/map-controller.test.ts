import { InMemoryKeyValueStore } from '@/test/fakes/in-memory-key-value-store';
import { createMapController } from './map-controller';

const CAMERA = { center: { lat: 64, lon: -19 }, zoom: 11, bearingDeg: 30, pitchDeg: 0 };

test('restores the camera after a restart', async () => {
  const keyValueStore = new InMemoryKeyValueStore();
  createMapController({ keyValueStore }).setCamera(CAMERA);

  const controller = createMapController({ keyValueStore });
  await controller.restoreState();

  expect(controller.store.getState().camera).toEqual(CAMERA);
});

test('stops following when the camera is moved elsewhere', () => {
  const controller = createMapController({ keyValueStore: new InMemoryKeyValueStore() });
  controller.setFollowMode('headingUp');

  controller.moveCamera(CAMERA);

  expect(controller.store.getState().followMode).toBe('off');
});

test('keeps the order of overlays when one is replaced', () => {
  const controller = createMapController({ keyValueStore: new InMemoryKeyValueStore() });

  for (const id of ['route', 'position', 'route'])
    controller.setOverlay({ id, slot: 'slot-route', data: null, layers: [] });

  expect(controller.store.getState().overlays.map(({ id }) => id)).toEqual(['route', 'position']);
});
