import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

export interface ReportsServer {
  url: string;
  /** Runs the operator's command. */
  removeReport(reportId: string): Promise<void>;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

async function removeReport(databaseName: string, reportId: string): Promise<void> {
  const args = ['run', 'python', '-m', 'dev.admin', databaseName, 'remove', reportId];
  await promisify(execFile)('poetry', args, { cwd: SERVER_DIRECTORY });
}

/** Starts the real server on a temporary database. Rejects with its error output if it exits. */
export function startReportsServer(): Promise<ReportsServer> {
  const server = spawn('poetry', ['run', 'python', '-m', 'dev.temporary_server'], {
    cwd: SERVER_DIRECTORY,
  });
  let errorOutput = '';
  server.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stopServer(): Promise<void> {
    if (server.kill()) await once(server, 'close');
  }

  return new Promise((resolve, reject) => {
    server.on('error', reject);
    server.on('close', (exitCode) => {
      reject(new Error(`dev.temporary_server exited with code ${exitCode}: ${errorOutput}`));
    });
    createInterface({ input: server.stdout }).on('line', (line) => {
      const [, url, databaseName] = /^Listening on (\S+) with database (\S+)/.exec(line) ?? [];
      if (!url || !databaseName) return;
      resolve({ url, removeReport: (id) => removeReport(databaseName, id), stop: stopServer });
    });
  });
}
