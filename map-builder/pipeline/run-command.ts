import { BuildError } from './stage';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/**
 * Runs a command-line tool. `signal` aborts on a termination signal, so that the tool can clean up.
 * Expected failures, and Node's own such as a full disk or an unknown option, print without a stack trace.
 */
export function runCommand(usage: string, command: (signal: AbortSignal) => Promise<void>): void {
  if (process.argv.includes('--help')) return console.log(usage);
  const controller = new AbortController();
  for (const signalName of TERMINATION_SIGNALS)
    process.once(signalName, () => controller.abort(new BuildError(`Stopped by ${signalName}.`)));
  command(controller.signal).catch((error: NodeJS.ErrnoException) => {
    console.error(error instanceof BuildError || error.code ? error.message : error);
    if (String(error.code).startsWith('ERR_PARSE_ARGS')) console.error(usage);
    process.exitCode = 1;
  });
}
