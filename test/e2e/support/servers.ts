import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';

import sirv from 'sirv';

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..', '..');

/** Runs node in server/ and resolves once the server logs the port that it listens on. */
export function startServerProcess(nodeArguments, environment) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    child.once('exit', (status) => reject(new Error(`The server exited with status ${status}`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server is listening')) {
        resolve({ url: `http://127.0.0.1:${JSON.parse(line).port}`, stop: () => child.kill() });
      }
    });
  });
}

/** Serves an exported web build on a free port. */
export async function startStaticServer(directory) {
  const server = createServer(sirv(directory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
