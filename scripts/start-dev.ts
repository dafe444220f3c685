/** Runs the API server, the job worker and the dev entry. Arguments are forwarded to `expo start`. */
import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../mobile');
const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

function startPythonModule(moduleName: string, label: string): ChildProcess {
  const logLine = (line: string) => console.log(`[${label}] ${line}`);
  const child = spawn('poetry', ['run', 'python', '-u', '-m', moduleName], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.on('error', (error) => logLine(`Not started. ${error.message}`));
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', logLine);
  }
  return child;
}

/** A failure is logged and does not stop Expo: the app works without the server. */
function startServerProcesses(): ChildProcess[] {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    console.log('[server] Server not started. Install its packages: poetry -C server install');
    return [];
  }
  return [startPythonModule('dev', 'server'), startPythonModule('dev.worker', 'jobs')];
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

const serverProcesses = startServerProcesses();
const expo = startExpo();

// With the terminal in raw mode, Ctrl-C reaches only Expo, as a key press.
expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  for (const serverProcess of serverProcesses) serverProcess.kill();
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => expo.kill());
}
