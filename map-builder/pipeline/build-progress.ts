const STATUS_INTERVAL_MS = 10_000;

/** Prints whole lines, because `npm run dev` shares its terminal with the build. */
interface BuildProgress {
  startStage(stageName: string): void;
  updateStage(stageName: string, percent: number): void;
  /** A stage that finishes without having started came from the cache. */
  finishStage(stageName: string): void;
  close(): void;
}

export function formatElapsedTime(startMs: number): string {
  return `${((performance.now() - startMs) / 1000).toFixed(1)} s`;
}

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1e6).toFixed(1)} MB`;
}

export function createBuildProgress(stageCount: number, log: (line: string) => void): BuildProgress {
  const runningStages = new Map<string, { startMs: number; percent: number }>();
  let finishedCount = 0;

  const statusTimer = setInterval(() => {
    const statuses = [...runningStages].map(([name, { percent }]) =>
      percent > 0 ? `${name} ${percent} %` : name,
    );
    if (statuses.length > 0) log(`[${finishedCount}/${stageCount}] running ${statuses.join(', ')}`);
  }, STATUS_INTERVAL_MS);

  return {
    startStage(stageName) {
      runningStages.set(stageName, { startMs: performance.now(), percent: 0 });
    },
    updateStage(stageName, percent) {
      runningStages.get(stageName)!.percent = percent;
    },
    finishStage(stageName) {
      const stage = runningStages.get(stageName);
      runningStages.delete(stageName);
      finishedCount += 1;
      log(
        `[${finishedCount}/${stageCount}] ${stageName}: ${stage ? formatElapsedTime(stage.startMs) : 'cached'}`,
      );
    },
    close: () => clearInterval(statusTimer),
  };
}
