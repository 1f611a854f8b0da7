import type { Position } from '../geo';
import { toSouthAfricanDateTime } from '../south-african-time';
import type { QueuedIncident } from './queued-incident';

const MAX_ACCURACY_M = 999_999;

function describePosition(position: Position | null): string {
  if (!position) {
    return 'location unknown';
  }
  const { lat, lng, accuracyM } = position;
  const coordinates = `at ${lat.toFixed(5)},${lng.toFixed(5)}`;
  return accuracyM === null
    ? coordinates
    : `${coordinates} within ${Math.min(Math.ceil(accuracyM), MAX_ACCURACY_M)}m`;
}

/**
 * One GSM-7 segment for a person to read and the server to parse, so it is not translated. It
 * contains no text that the user typed.
 */
export function buildFallbackSms(entry: QueuedIncident): string {
  const type = entry.type === 'crash' ? 'CRASH' : 'EMERGENCY';
  const time = toSouthAfricanDateTime(entry.occurredAtMs);
  return (
    `SIYEZA ${type} ${describePosition(entry.position)}, ${time} SAST. ` +
    `Ref ${entry.id} Key ${entry.smsToken}`
  );
}
