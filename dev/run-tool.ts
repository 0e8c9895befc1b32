import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ROOT_DIRECTORY, type MapDirectories } from './paths';

/** Without these, the Expo CLI contacts Expo's servers and advertises itself on the local network. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

type ToolOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

function spawnNode(nodeArguments: string[], options: ToolOptions = {}): ChildProcess {
  return spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
}

export function spawnExpo(expoArguments: string[], options: ToolOptions = {}): ChildProcess {
  return spawnNode([join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'), ...expoArguments], {
    ...options,
    env: { ...EXPO_ENVIRONMENT, ...options.env },
  });
}

export function spawnMapBuild({ sourcesDirectory, hostDirectory }: MapDirectories): ChildProcess {
  return spawnNode([
    '--import',
    'tsx',
    'map-builder/build-command.ts',
    '--sources',
    sourcesDirectory,
    '--output',
    hostDirectory,
  ]);
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new Error(`${child.spawnargs.slice(1).join(' ')} exited with ${exitCode ?? signal}`);
}
