import { z } from 'zod';
import type { CatalogEntry } from './catalog';
import { downloadPlanSchema, type DownloadPlan } from './download-plan';
import { manifestSchema, type Manifest, type StoredChunk } from './manifest';
import { FAILURE_REASONS, type FailureReason } from './package-error';

const pauseReasonSchema = z.enum(['user', 'offline', 'mobileData']);

const downloadStatusSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('downloading') }),
  z.object({ type: z.literal('verifying') }),
  z.object({ type: z.literal('paused'), reason: pauseReasonSchema }),
  z.object({ type: z.literal('failed'), reason: z.enum(FAILURE_REASONS) }),
]);

const downloadSchema = downloadPlanSchema.extend({
  status: downloadStatusSchema,
  isMobileDataAllowed: z.boolean(),
});

/** One key-value entry holds all of this, so a single atomic write switches versions. */
export const persistentStateSchema = z.object({
  installed: manifestSchema.extend({ installedAtMs: z.number() }).nullable(),
  damagedPaths: z.array(z.string()),
  download: downloadSchema.nullable().catch(null),
});

export type PauseReason = z.infer<typeof pauseReasonSchema>;
export type DownloadStatus = z.infer<typeof downloadStatusSchema>;
export type Download = z.infer<typeof downloadSchema>;
export type PersistentState = z.infer<typeof persistentStateSchema>;

export interface TransferProgress {
  /** Bytes received for chunks that are not yet verified. */
  unverifiedBytes: number;
  /** Null until there are enough samples. */
  bytesPerSecond: number | null;
}

export interface PackageState extends PersistentState {
  /** The version in the most recently loaded catalog. */
  offered: CatalogEntry | null;
  transfer: TransferProgress;
}

type DownloadEvent =
  | { type: 'chunkVerified'; chunk: Pick<StoredChunk, 'id' | 'sizeBytes'> }
  | { type: 'chunksInvalidated'; chunkIds: string[] }
  | { type: 'verificationStarted' }
  | { type: 'wifiConnected' }
  | { type: 'paused'; reason: PauseReason }
  | { type: 'failed'; reason: FailureReason };

export type PackageEvent =
  | DownloadEvent
  | { type: 'restored'; state: PersistentState }
  | { type: 'catalogLoaded'; entry: CatalogEntry | null }
  | { type: 'started'; plan: DownloadPlan; isMobileDataAllowed: boolean }
  | { type: 'progressed'; transfer: TransferProgress }
  | { type: 'installed'; manifest: Manifest; timeMs: number }
  | { type: 'damageFound'; paths: string[] }
  | { type: 'cancelled' }
  | { type: 'deleted' };

const NO_TRANSFER: TransferProgress = { unverifiedBytes: 0, bytesPerSecond: null };

export const INITIAL_PACKAGE_STATE: PackageState = {
  installed: null,
  damagedPaths: [],
  download: null,
  offered: null,
  transfer: NO_TRANSFER,
};

export function isRunning(status: DownloadStatus | null | undefined): boolean {
  return status?.type === 'downloading' || status?.type === 'verifying';
}

function filterInstalledPaths(paths: string[], installed: Manifest | null): string[] {
  return Object.values(installed?.paths ?? {}).filter((path) => paths.includes(path));
}

function reduceDownload(download: Download, event: DownloadEvent): Download {
  switch (event.type) {
    case 'chunkVerified':
      return {
        ...download,
        verifiedChunks: { ...download.verifiedChunks, [event.chunk.id]: event.chunk.sizeBytes },
      };
    case 'chunksInvalidated': {
      const entries = Object.entries(download.verifiedChunks).filter(([id]) => !event.chunkIds.includes(id));
      const status: DownloadStatus = isRunning(download.status) ? { type: 'downloading' } : download.status;
      return { ...download, status, verifiedChunks: Object.fromEntries(entries) };
    }
    case 'verificationStarted':
      return isRunning(download.status) ? { ...download, status: { type: 'verifying' } } : download;
    case 'wifiConnected':
      // Consent ends here, so every move from Wi-Fi to mobile data asks again.
      return { ...download, isMobileDataAllowed: false };
    case 'paused':
    case 'failed':
      return { ...download, status: event };
  }
}

export function reducePackageState(state: PackageState, event: PackageEvent): PackageState {
  switch (event.type) {
    case 'restored':
      return { ...state, ...event.state };
    case 'catalogLoaded':
      return { ...state, offered: event.entry };
    case 'started': {
      const { plan, isMobileDataAllowed } = event;
      const download: Download = { ...plan, isMobileDataAllowed, status: { type: 'downloading' } };
      return { ...state, download, transfer: NO_TRANSFER };
    }
    case 'progressed':
      return { ...state, transfer: event.transfer };
    case 'installed': {
      const { entry, paths } = event.manifest;
      const installed = { entry, paths, installedAtMs: event.timeMs };
      const damagedPaths = filterInstalledPaths(state.damagedPaths, installed);
      return { ...state, installed, damagedPaths, download: null };
    }
    case 'damageFound':
      return { ...state, damagedPaths: filterInstalledPaths(event.paths, state.installed) };
    case 'cancelled':
      return { ...state, download: null };
    case 'deleted':
      return { ...INITIAL_PACKAGE_STATE, offered: state.offered };
    default:
      return state.download ? { ...state, download: reduceDownload(state.download, event) } : state;
  }
}
