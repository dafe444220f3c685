/** Runs the API server and the dev entry together. Arguments are forwarded to `expo start`. */
import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../mobile');
const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

function logServerLine(line: string): void {
  console.log(`[server] ${line}`);
}

/** A server failure is logged and does not stop Expo: the app works without the server. */
function startServer(): ChildProcess | undefined {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    logServerLine('Server not started. Install its packages: poetry -C server install');
    return undefined;
  }
  const server = spawn('poetry', ['run', 'python', '-u', '-m', 'dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  server.on('error', (error) => logServerLine(`Server not started. ${error.message}`));
  for (const input of [server.stdout, server.stderr]) {
    createInterface({ input }).on('line', logServerLine);
  }
  return server;
}

/** Expo inherits the terminal, so it prints the QR code and receives all key presses. */
function startExpo(): ChildProcess {
  // Expo reads .env files only from the project that it starts, which is mobile/dev.
  const envFilePath = path.join(MOBILE_DIRECTORY, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

  const expoCliPath = require.resolve('expo/bin/cli', { paths: [MOBILE_DIRECTORY] });
  return spawn(process.execPath, [expoCliPath, 'start', ...process.argv.slice(2)], {
    cwd: path.join(MOBILE_DIRECTORY, 'dev'),
    stdio: 'inherit',
  });
}

const server = startServer();
const expo = startExpo();

// With the terminal in raw mode, Ctrl-C reaches only Expo, as a key press.
expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  server?.kill();
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => expo.kill());
}
