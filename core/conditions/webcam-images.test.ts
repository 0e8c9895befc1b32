import { FIXTURE_TIME_MS } from '@/test/fakes/fake-conditions-client';
import { createConditionsEnvironment } from '@/test/support/conditions-environment';
import { ProviderError } from './providers/provider-error';

test('stores each view in a file of its own', async () => {
  const { service, adapters } = await createConditionsEnvironment();
  await service.refresh('webcams');

  const { webcams, webcamImages } = service.store.getState();
  const files = await Promise.all(
    webcamImages.snapshot!.rows.map(({ imagePath }) => adapters.fileSystem.readFile(imagePath)),
  );

  expect(files.map((bytes) => new TextDecoder().decode(bytes))).toEqual(
    webcams.snapshot!.rows.map(({ id }) => id),
  );
});

test('reports its progress', async () => {
  const { service } = await createConditionsEnvironment();
  const doneCounts = new Set<number | undefined>();
  service.store.subscribe(({ webcamImages }) => doneCounts.add(webcamImages.progress?.doneCount));
  await service.refresh('webcams');
  expect([...doneCounts]).toEqual([undefined, 0, 5, 10]);
});

test('deletes the images that it replaces', async () => {
  const { service, adapters, advanceTime } = await createConditionsEnvironment();
  await service.refresh('webcams');
  advanceTime(1000);
  await service.refresh('webcams');
  expect(await adapters.fileSystem.listDirectory('conditions/webcams')).toHaveLength(12);
});

test('keeps the previous image of a view that fails', async () => {
  const { service, client, advanceTime } = await createConditionsEnvironment();
  await service.refresh('webcams');

  advanceTime(1000);
  jest
    .spyOn(client, 'fetchImage')
    .mockRejectedValueOnce(new ProviderError('refused', 'Fake status 404', 404));
  await service.refresh('webcams');

  const { rows, skippedRowCount } = service.store.getState().webcamImages.snapshot!;
  expect([rows[0].fetchedAtMs, rows[1].fetchedAtMs, skippedRowCount]).toEqual([
    FIXTURE_TIME_MS,
    FIXTURE_TIME_MS + 1000,
    1,
  ]);
});

test('stops after one batch when the host is down', async () => {
  const { service, client } = await createConditionsEnvironment();
  const fetchImage = jest
    .spyOn(client, 'fetchImage')
    .mockRejectedValue(new ProviderError('timeout', 'Fake timeout'));
  await service.refresh('webcams');
  expect(fetchImage).toHaveBeenCalledTimes(5);
});

test('stops when Wi-Fi gives way to mobile data', async () => {
  const { service, phone } = await createConditionsEnvironment();
  service.store.subscribe(({ webcamImages }) => {
    if (webcamImages.progress) phone.store.setState({ networkType: 'cellular' });
  });
  await service.refresh('webcams');
  expect(service.store.getState().webcamImages.snapshot?.rows).toHaveLength(5);
});
