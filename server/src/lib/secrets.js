import { createHash, timingSafeEqual } from 'node:crypto';
export function hashToken(token) {
    return createHash('sha256').update(token).digest('hex');
}
/** Compares in constant time. Hashing gives timingSafeEqual the equal lengths that it requires. */
export function areSecretsEqual(actual, expected) {
    return timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));
}
