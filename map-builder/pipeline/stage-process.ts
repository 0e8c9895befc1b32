// The entry point of a stage's child process. `runStageProcess` starts it.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { BuildError, STATISTICS_FILE, type StageModule } from './stage';
import type { StageMessage, StageRequest } from './run-stage-process';

const parentProcessId = process.ppid;
let reportedPercent = 0;

function reportProgress(fraction: number): void {
  // Synchronous work delays the `disconnect` event, so a killed parent is also detected here.
  if (process.ppid !== parentProcessId) process.exit(1);
  const percent = Math.floor(fraction * 100);
  if (percent !== reportedPercent) process.send!({ type: 'progress', percent } satisfies StageMessage);
  reportedPercent = percent;
}

async function runRequestedStage({ modulePath, ...context }: StageRequest): Promise<void> {
  const { runStage }: StageModule = createRequire(__filename)(modulePath);
  const statistics = await runStage({ ...context, reportProgress });
  await writeFile(join(context.outputDirectory, STATISTICS_FILE), JSON.stringify(statistics));
}

function reportFailure(error: Error): void {
  const message: StageMessage =
    error instanceof BuildError
      ? { type: 'buildError', text: error.message }
      : { type: 'crash', text: error.stack ?? String(error) };
  process.send!(message, () => process.exit(1));
}

process.on('disconnect', () => process.exit(1));
runRequestedStage(JSON.parse(process.argv[2]!)).then(() => process.exit(0), reportFailure);
