import { existsSync } from 'node:fs';

import { systemClock } from '../adapters/clock.js';
import { environmentSchema, PRIVATE_FILE_UMASK, readEnvironment } from '../config.js';
import { openDatabase } from '../database.js';
import { COMMANDS } from './commands.js';

async function runCommand([commandName = '', ...args]: string[]): Promise<string> {
  const command = COMMANDS.get(commandName);
  if (!command) {
    const usages = [...COMMANDS].map(([name, { usage }]) => `  ${name} ${usage}`);
    throw new Error(['Usage: npm run operator -- <command>', ...usages].join('\n'));
  }
  const env = readEnvironment(
    environmentSchema.pick({ DATABASE_PATH: true, UPLOAD_DIRECTORY: true }),
  );
  // A mistyped path would otherwise create a second, empty database.
  if (!existsSync(env.DATABASE_PATH)) {
    throw new Error(`DATABASE_PATH ${env.DATABASE_PATH} does not exist; start the server first`);
  }
  const database = openDatabase(env.DATABASE_PATH);
  const context = { database, clock: systemClock, uploadDirectory: env.UPLOAD_DIRECTORY };
  return command.run(context, args).finally(() => database.close());
}

process.umask(PRIVATE_FILE_UMASK);
await runCommand(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
