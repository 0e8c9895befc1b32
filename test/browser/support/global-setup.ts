import express from 'express';
import { PREVIEW_EXPORT_DIRECTORY, SAMPLE_MAP } from '@/dev/paths';
import { spawnExpo, spawnMapBuild, waitForSuccess } from '@/dev/run-tool';
import { startLocalServer } from '@/dev/servers/local-server';

/** Builds the sample map and serves a production export of the preview, unless VARDA_PREVIEW_URL names a running one. */
export default async function startPreviewServer() {
  if (process.env.VARDA_PREVIEW_URL) return;
  await waitForSuccess(spawnMapBuild(SAMPLE_MAP));
  await waitForSuccess(
    spawnExpo([
      'export',
      'dev',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      PREVIEW_EXPORT_DIRECTORY,
    ]),
  );
  const server = await startLocalServer(express().use(express.static(PREVIEW_EXPORT_DIRECTORY)));
  process.env.VARDA_PREVIEW_URL = server.url;
  return server.close;
}
