import cors from 'cors';
import express from 'express';
import { startLocalServer, type LocalServer } from '@/dev/servers/local-server';
import {
  CONFIGURATION_PATH,
  configurationSchema,
  DEFAULT_CONFIGURATION,
  type ProviderConfiguration,
} from './configuration';
import { createProviderRoutes } from './provider-routes';

export interface MockProviderServer extends LocalServer {
  configure(changes: Partial<ProviderConfiguration>): void;
}

interface MockProviderServerOptions {
  sourcesDirectory: string;
  port?: number;
  /** Added to the real time, to match the fake phone's clock. */
  clockOffsetMs?: number;
}

/** Serves synthetic data for the whole country in the formats of Vegagerðin and Veðurstofa Íslands. */
export async function startMockProviderServer({
  sourcesDirectory,
  port,
  clockOffsetMs = 0,
}: MockProviderServerOptions): Promise<MockProviderServer> {
  let configuration = DEFAULT_CONFIGURATION;

  function configure(changes: Partial<ProviderConfiguration>): void {
    configuration = configurationSchema.parse({ ...configuration, ...changes });
  }

  const app = express().use(cors());
  app.get(CONFIGURATION_PATH, (_request, response) => response.json(configuration));
  app.patch(CONFIGURATION_PATH, express.json(), (request, response) => {
    configure(request.body);
    response.json(configuration);
  });
  app.use(
    createProviderRoutes(sourcesDirectory, () => ({ ...configuration, nowMs: Date.now() + clockOffsetMs })),
  );

  return { ...(await startLocalServer(app, port)), configure };
}
