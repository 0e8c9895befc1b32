import cors from 'cors';
import express from 'express';
import { startLocalServer, type LocalServer } from './local-server';

export type MockProviderServer = LocalServer;

export interface MockProviderServerOptions {
  sourcesDirectory: string;
  port?: number;
  /** Added to the real time, to match the fake phone's clock. */
  clockOffsetMs?: number;
}

// SKELETON
export function startMockProviderServer({ port }: MockProviderServerOptions): Promise<MockProviderServer> {
  return startLocalServer(express().use(cors()), port);
}
