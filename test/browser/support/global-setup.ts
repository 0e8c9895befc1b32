import { join } from 'node:path';
import express from 'express';
import { ROOT_DIRECTORY, SAMPLE_MAP } from '@/dev/paths';
import { spawnExpo, spawnMapBuild, waitForSuccess } from '@/dev/run-tool';
import { startLocalServer } from '@/dev/servers/local-server';

const PREVIEW_DIRECTORY = join(ROOT_DIRECTORY, 'dev');

/** Builds the sample map and serves a production export of the preview, unless VARDA_PREVIEW_URL names a running one. */
export default async function startPreviewServer() {
  if (process.env.VARDA_PREVIEW_URL) return;
  await waitForSuccess(spawnMapBuild(SAMPLE_MAP));
  await waitForSuccess(spawnExpo(['export', '--platform', 'web', '--no-minify'], { cwd: PREVIEW_DIRECTORY }));
  const server = await startLocalServer(express().use(express.static(join(PREVIEW_DIRECTORY, 'dist'))));
  process.env.VARDA_PREVIEW_URL = server.url;
  return server.close;
}
