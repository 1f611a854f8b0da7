import { createHmac, randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problem.js';
import { areSecretsEqual } from '../../lib/secrets.js';
import { createCodeRepository } from './code-repository.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 5;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_WINDOW = 5;
const RATE_WINDOW_MINUTES = 30;

/** One-time sign-in codes. `phone` is in E.164 form. */
export interface CodeService {
  /** Sends a new code, which replaces any earlier one. */
  sendCode(phone: string): Promise<void>;
  /** Returns only if `code` is the current code for `phone`, and invalidates it. */
  consumeCode(phone: string, code: string): void;
}

export function createCodeService({
  database,
  clock,
  config,
  smsSender,
}: Dependencies): CodeService {
  const codes = createCodeRepository(database);

  // Keyed, because an unkeyed hash of 6 digits is reversed by trying all of them.
  function hashCode(phone: string, code: string): string {
    return createHmac('sha256', config.codeHashKey).update(`${phone}:${code}`).digest('hex');
  }

  async function sendCode(phone: string): Promise<void> {
    codes.deleteCodesBefore(subMinutes(clock.now(), RATE_WINDOW_MINUTES));
    if (codes.listCodes(phone).length >= MAX_CODES_PER_WINDOW) {
      const limit = `${MAX_CODES_PER_WINDOW} codes in ${RATE_WINDOW_MINUTES} minutes`;
      throw new ApiError(429, 'rateLimited', `phone has reached the limit of ${limit}`);
    }
    const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
    const codeId = codes.insertCode(phone, hashCode(phone, code), clock.now());
    const body =
      `${code} is your Siyeza code. It expires in ${CODE_LIFETIME_MINUTES} minutes. ` +
      'Never share it.';
    try {
      await smsSender.sendSms({ to: phone, body });
    } catch (cause) {
      // An unsent code neither counts towards the limit nor replaces a delivered one.
      codes.deleteCode(codeId);
      throw new ApiError(503, 'smsUnavailable', 'The SMS gateway refused the code', { cause });
    }
  }

  function consumeCode(phone: string, code: string): void {
    const [currentCode] = codes.listCodes(phone);
    if (!currentCode || clock.now() >= addMinutes(currentCode.createdAt, CODE_LIFETIME_MINUTES)) {
      throw new ApiError(401, 'codeExpired', 'phone has no unexpired code');
    }
    if (currentCode.attemptCount >= MAX_ATTEMPT_COUNT) {
      const detail = `The code was tried ${MAX_ATTEMPT_COUNT} times`;
      throw new ApiError(429, 'codeAttemptsExceeded', detail);
    }
    if (!areSecretsEqual(hashCode(phone, code.replace(/[\s-]/g, '')), currentCode.codeHash)) {
      codes.incrementAttemptCount(currentCode.id);
      throw new ApiError(401, 'codeIncorrect', 'code does not match the code that was sent');
    }
    codes.deleteCodesForPhone(phone);
  }

  return { sendCode, consumeCode };
}
