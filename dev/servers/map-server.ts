import cors from 'cors';
import express from 'express';
import { startLocalServer, type LocalServer } from './local-server';

export type MapServer = LocalServer;

export function startMapServer({
  hostDirectory,
  port,
}: {
  hostDirectory: string;
  port?: number;
}): Promise<MapServer> {
  return startLocalServer(express().use(cors(), express.static(hostDirectory)), port);
}
