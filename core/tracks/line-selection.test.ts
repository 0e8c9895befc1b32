import { launchRecorder } from '@/test/support/recorder-harness';
import { createFixAt, offsetOrigin } from '@/test/support/synthetic-fixes';

test('restores the selected line and follows the position along it', async () => {
  const app = await launchRecorder();
  await app.lineSelection.selectLine({
    type: 'trail',
    id: 'trail',
    name: 'Laugahringur',
    distanceM: 2000,
    segments: [[offsetOrigin(0, 0), offsetOrigin(0, 2000)]],
  });

  const { lineSelection, location } = await launchRecorder({ storage: app });
  await location.receiveFixes([createFixAt(0, { northM: 500 })]);

  expect(lineSelection.store.getState()).toMatchObject({
    line: { name: 'Laugahringur' },
    progress: { remainingM: expect.closeTo(1500, -1) },
  });
});
