import { millisecondsInMinute } from 'date-fns/constants';
import { Router } from 'express';
import { renderChartImage } from './chart-image';
import type { ResponseContext } from './configuration';
import { getHashFraction } from './hash-fraction';
import { createConditionRows, createNoticeRows, createWebcamRows } from './road-feeds';
import { loadSegments, loadSites, type LocatedSegment, type Site } from './sites';
import { createWarningRows } from './warning-feed';
import { createForecastXml, createObservationRows, createStationRows } from './weather-feeds';
import { renderWebcamImage } from './webcam-image';

/** Serves `https://host/path` at `/host/path`. Sources are read on the first request that needs them. */
export function createProviderRoutes(sourcesDirectory: string, getContext: () => ResponseContext): Router {
  const isEmpty = (): boolean => getContext().failure === 'empty';
  const getSegments = async (): Promise<LocatedSegment[]> =>
    isEmpty() ? [] : loadSegments(sourcesDirectory);
  const getSites = async (): Promise<Site[]> => (isEmpty() ? [] : loadSites(sourcesDirectory));
  const router = Router();

  router.use((_request, response, next) => {
    const { failure } = getContext();
    if (failure === 'serverError') response.sendStatus(500);
    // A timeout leaves the request unanswered until the client gives up.
    else if (failure !== 'timeout') next();
  });

  router.get('/gagnaveita.vegagerdin.is/api/faerd2017_1', async (_request, response) => {
    response.json(createConditionRows(await getSegments(), getContext()));
  });
  router.get('/gagnaveita.vegagerdin.is/api/faerdpunktar2017_1', async (_request, response) => {
    response.json(createNoticeRows(await getSegments(), getContext()));
  });
  router.get('/gagnaveita.vegagerdin.is/api/vefmyndavelar2014_1', async (_request, response) => {
    response.json(createWebcamRows(await getSites()));
  });
  router.get('/www.vegagerdin.is/vgdata/vefmyndavelar/:fileName', async ({ params }, response) => {
    const { scenario, nowMs } = getContext();
    const ageMs = 15 * millisecondsInMinute * getHashFraction(params.fileName);
    response.set('Last-Modified', new Date(nowMs - ageMs).toUTCString());
    response.type('jpg').send(await renderWebcamImage(params.fileName, scenario));
  });

  router.get('/api.vedur.is/weather/stations', async (_request, response) => {
    response.json(createStationRows(await getSites()));
  });
  router.get('/api.vedur.is/weather/observations/aws/10min/latest', async (_request, response) => {
    response.json(createObservationRows(await getSites(), getContext()));
  });
  router.get('/api.vedur.is/cap/capbroker/active/detailed/all', (_request, response) => {
    if (isEmpty()) response.status(204).end();
    else response.json(createWarningRows(getContext()));
  });
  router.get('/xmlweather.vedur.is', async ({ query }, response) => {
    const stationIds = String(query.ids).split(';').map(Number);
    const sites = (await getSites()).filter(({ id }) => stationIds.includes(id));
    response.type('xml').send(createForecastXml(sites, getContext()));
  });
  router.get('/eldri.vedur.is/photos/:product/:fileName', async ({ params }, response) => {
    const image = isEmpty() ? null : await renderChartImage(params, await getSegments(), getContext());
    if (image) response.type(params.fileName).send(image);
    else response.sendStatus(404);
  });

  return router;
}
