import { range } from 'es-toolkit/math';
import { createConditionsClient } from './conditions-client';

/** Five batches. */
const STATION_IDS = range(1, 151).map(String);
const FORECAST_XML = `<forecasts><station id="1"><atime>2027-01-15 06:00:00</atime>
  <forecast><ftime>2027-01-15 07:00:00</ftime></forecast></station></forecasts>`;

function createClient() {
  const fetch = jest.fn(async () => new Response(FORECAST_XML));
  return { fetch, client: createConditionsClient({ fetch, downloadFile: jest.fn() }) };
}

test('skips and counts the stations of a forecast batch that the provider refuses', async () => {
  const { client, fetch } = createClient();
  fetch.mockResolvedValueOnce(new Response(null, { status: 500 }));
  const { rows, skippedRowCount } = await client.fetchForecasts(STATION_IDS);
  expect({ rowCount: rows.length, skippedRowCount }).toEqual({ rowCount: 4, skippedRowCount: 30 });
});

test('stops requesting forecasts after three refused batches', async () => {
  const { client, fetch } = createClient();
  fetch.mockResolvedValue(new Response(null, { status: 500 }));
  await expect(client.fetchForecasts(STATION_IDS)).rejects.toMatchObject({ reason: 'refused' });
  expect(fetch).toHaveBeenCalledTimes(3);
});

test('stops requesting forecasts at the first network error', async () => {
  const { client, fetch } = createClient();
  fetch.mockRejectedValueOnce(new Error('Fake network error'));
  await expect(client.fetchForecasts(STATION_IDS)).rejects.toMatchObject({ reason: 'unreachable' });
  expect(fetch).toHaveBeenCalledTimes(1);
});
