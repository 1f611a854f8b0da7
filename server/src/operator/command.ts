import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { Dependencies } from '../dependencies.js';
import { normalizeMobilePhone } from '../lib/phone.js';
import { normalizeLine } from '../lib/text.js';

export interface CommandContext extends Pick<Dependencies, 'database' | 'clock'> {
  uploadDirectory: string;
}

export interface Command {
  usage: string;
  /** Resolves with the text to print. */
  run(context: CommandContext, args: string[]): Promise<string>;
}

export const nameOption = z
  .string()
  .transform(normalizeLine)
  .pipe(z.string().min(1).max(100))
  .describe('name');

export const mobilePhoneOption = z
  .string()
  .transform(normalizeMobilePhone)
  .describe('mobile number');

/** Each key of `shape` is a required `--option`. Its description names the value in the usage. */
export function defineCommand<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  handler: (
    context: CommandContext,
    options: z.output<z.ZodObject<Shape>>,
  ) => string | Promise<string>,
): Command {
  const entries = Object.entries(shape);
  return {
    usage: entries.map(([name, { description }]) => `--${name} <${description}>`).join(' '),
    async run(context, args) {
      const options = Object.fromEntries(
        entries.map(([name]) => [name, { type: 'string' } as const]),
      );
      const result = z.object(shape).safeParse(parseArgs({ args, options }).values);
      if (!result.success) {
        throw new Error(`Invalid options:\n${z.prettifyError(result.error)}`);
      }
      return handler(context, result.data);
    },
  };
}
