/** Runs the API server, the job worker and the dev entry. Arguments are forwarded to `expo start`. */
import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../mobile');
const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const LISTENING_PATTERN = /Uvicorn running on http:\/\/\S+:(\d+)/;

const shutdown = new AbortController();

function startPythonModule(
  moduleName: string,
  label: string,
  onLine?: (line: string) => void,
): ChildProcess {
  const child = spawn('poetry', ['run', 'python', '-u', '-m', moduleName], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  shutdown.signal.addEventListener('abort', () => child.kill());
  child.on('error', (error) => console.log(`[${label}] Not started. ${error.message}`));
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      console.log(`[${label}] ${line}`);
      onLine?.(line);
    });
  }
  return child;
}

/** Resolves to the API server's port, or to undefined if the server does not start. */
async function startServerProcesses(): Promise<string | undefined> {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    console.log('[server] Server not started. Install its packages: poetry -C server install');
    return undefined;
  }
  const serverPort = await new Promise<string | undefined>((resolve) => {
    const server = startPythonModule('dev', 'server', (line) => {
      const port = LISTENING_PATTERN.exec(line)?.[1];
      if (port) resolve(port);
    });
    server.on('close', () => resolve(undefined));
  });
  if (serverPort && !shutdown.signal.aborted) startPythonModule('dev.worker', 'jobs');
  return serverPort;
}

/** Expo inherits the terminal, so it prints the QR code and receives all key presses. */
function startExpo(serverPort: string | undefined): ChildProcess {
  // Expo reads .env files only from the project that it starts, which is mobile/dev.
  const envFilePath = path.join(MOBILE_DIRECTORY, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

  const expoCliPath = require.resolve('expo/bin/cli', { paths: [MOBILE_DIRECTORY] });
  const options = process.argv.slice(2);
  // Expo defaults to Expo Go, whose store releases do not run SDK 57.
  if (!options.includes('--go')) options.push('--dev-client');
  return spawn(process.execPath, [expoCliPath, 'start', ...options], {
    cwd: path.join(MOBILE_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: serverPort },
    stdio: 'inherit',
  });
}

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => shutdown.abort());
  }

  const serverPort = await startServerProcesses();
  if (shutdown.signal.aborted) return;
  if (!serverPort) {
    console.log(
      '[server] Without EXPO_PUBLIC_REPORTS_API_URL, reports use the in-memory stand-in.',
    );
  }

  const expo = startExpo(serverPort);
  shutdown.signal.addEventListener('abort', () => expo.kill());
  // With the terminal in raw mode, Ctrl-C reaches only Expo, as a key press.
  expo.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    shutdown.abort();
  });
}

void main();
