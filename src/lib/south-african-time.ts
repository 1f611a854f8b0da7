/** South Africa has one time zone and no daylight saving time. */
const UTC_OFFSET_MS = 2 * 3_600_000;

/** 2027-01-08 13:59:50, whatever the device's time zone. */
export function toSouthAfricanDateTime(timeMs: number): string {
  return new Date(timeMs + UTC_OFFSET_MS).toISOString().slice(0, 19).replace('T', ' ');
}

/** 2027-01-08 */
export function toSouthAfricanDate(timeMs: number): string {
  return toSouthAfricanDateTime(timeMs).slice(0, 10);
}
