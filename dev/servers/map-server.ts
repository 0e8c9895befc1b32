import { createReadStream, existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import cors from 'cors';
import express, { type Response } from 'express';
import { CATALOG_PATH, getChunkPath } from '@/core/packages/catalog';
import { startLocalServer, type LocalServer } from './local-server';
import { FAULT_CONTROL_PATH, MAP_SERVER_FAULTS, type MapServerFault } from './map-server-faults';

const SLOW_SLICE_BYTES = 20_000;
const SLOW_SLICE_INTERVAL_MS = 100;
const LOGIN_PAGE = '<!DOCTYPE html><html><body><h1>Guest Wi-Fi</h1><p>Sign in to continue.</p></body></html>';
/** The other faults spare the catalog, so that a download can start and then meet them. */
const CATALOG_FAULTS: MapServerFault[] = ['serverError', 'captivePortal'];

export interface MapServer extends LocalServer {
  setFault(fault: MapServerFault): void;
  /** Serves the catalog of `directory`. Chunks of earlier directories stay available. */
  setHostDirectory(directory: string): void;
}

async function* throttleSlices(slices: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  for await (const slice of slices) {
    await sleep(SLOW_SLICE_INTERVAL_MS);
    yield slice;
  }
}

async function sendBody(response: Response, path: string, fault: MapServerFault): Promise<void> {
  response.setHeader('Content-Length', statSync(path).size);
  if (fault === 'none') return pipeline(createReadStream(path), response);
  if (fault === 'slow')
    return pipeline(createReadStream(path, { highWaterMark: SLOW_SLICE_BYTES }), throttleSlices, response);

  const bytes = await readFile(path);
  const middleIndex = Math.floor(bytes.length / 2);
  if (fault === 'corruptBytes') {
    bytes[middleIndex]! ^= 0xff;
    response.end(bytes);
  } else {
    response.write(bytes.subarray(0, middleIndex), () => {
      if (fault === 'cutConnection') response.destroy();
    });
  }
}

function sendFile(response: Response, path: string | undefined, fault: MapServerFault): void {
  if (fault === 'captivePortal') response.send(LOGIN_PAGE);
  else if (fault === 'serverError') response.sendStatus(500);
  else if (!path || !existsSync(path)) response.sendStatus(404);
  // A client that pauses closes its connection, which rejects the pipeline.
  else sendBody(response, path, fault).catch(() => response.destroy());
}

/** A static host for a directory written by the map builder, with switchable faults. */
export async function startMapServer({
  hostDirectory,
  port,
}: {
  hostDirectory: string;
  port?: number;
}): Promise<MapServer> {
  const hostDirectories = [hostDirectory];
  let currentFault: MapServerFault = 'none';

  const app = express().use(cors());
  app.get(FAULT_CONTROL_PATH, (_request, response) => void response.json(currentFault));
  app.put(`${FAULT_CONTROL_PATH}/:name`, (request, response) => {
    const fault = MAP_SERVER_FAULTS.find((name) => name === request.params.name);
    currentFault = fault ?? currentFault;
    response.sendStatus(fault ? 204 : 400);
  });
  app.get(`/${CATALOG_PATH}`, (_request, response) => {
    const fault = CATALOG_FAULTS.includes(currentFault) ? currentFault : 'none';
    sendFile(response, join(hostDirectories[0]!, CATALOG_PATH), fault);
  });
  app.get(new RegExp(`^/${getChunkPath('[0-9a-f]{64}')}$`), (request, response) => {
    const paths = hostDirectories.map((directory) => join(directory, request.path));
    sendFile(response, paths.find(existsSync), currentFault);
  });

  return {
    ...(await startLocalServer(app, port)),
    setFault(fault) {
      currentFault = fault;
    },
    setHostDirectory(directory) {
      hostDirectories.unshift(directory);
    },
  };
}
