import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Resolves with the exit status, which is null if the signal killed the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Every variable that the production server requires, with its data in `dataDirectory`. */
export function buildEnvironment(dataDirectory: string): NodeJS.ProcessEnv {
  return {
    DATABASE_PATH: path.join(dataDirectory, 'siyeza.sqlite'),
    UPLOAD_DIRECTORY: path.join(dataDirectory, 'uploads'),
    CONSOLE_ORIGIN: 'https://console.siyeza.invalid',
    CODE_HASH_KEY: randomBytes(32).toString('hex'),
    SMS_WEBHOOK_SECRET: randomBytes(32).toString('hex'),
    SMS_GATEWAY_URL: 'https://sms.siyeza.invalid',
  };
}

/** Runs a server entry on a free loopback port, and resolves once it listens. */
export function startServerProcess(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entryPath], {
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitStatus = once(child, 'exit').then(() => child.exitCode);

  function stopProcess(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitStatus;
  }

  return new Promise((resolve, reject) => {
    child.once('exit', (status) => reject(new Error(`The server exited with status ${status}`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server is listening')) {
        resolve({ url: `http://127.0.0.1:${JSON.parse(line).port}`, stopProcess });
      }
    });
  });
}
