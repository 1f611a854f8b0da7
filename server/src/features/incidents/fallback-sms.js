const ID_PATTERN = /\bref ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/;
const TOKEN_PATTERN = /\bkey ([0-9a-f]{12})/;
const POSITION_PATTERN = /\bat (-?[1-8]?\d\.\d+), ?(-?(?:1[0-7]\d|\d{1,2})\.\d+)/;
const ACCURACY_PATTERN = /\bwithin (\d{1,6})m/;
const TIME_PATTERN = /(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d) sast/;
/**
 * Parses the app's fallback SMS, or returns undefined if the incident id or SMS token is missing:
 *
 *   SIYEZA CRASH at -25.99471,28.12634 within 8m, 2027-01-08 14:32:10 SAST. Ref <id> Key <token>
 *
 * Each field is matched separately, because the user can add text in the SMS composer.
 */
export function parseFallbackSms(body, receivedAt) {
    const text = body.toLowerCase().replace(/\s+/g, ' ');
    const incidentId = ID_PATTERN.exec(text)?.[1];
    const smsToken = TOKEN_PATTERN.exec(text)?.[1];
    if (!incidentId || !smsToken) {
        return undefined;
    }
    const position = POSITION_PATTERN.exec(text);
    const accuracy = ACCURACY_PATTERN.exec(text);
    const time = TIME_PATTERN.exec(text);
    const upload = {
        type: text.includes('siyeza emergency') ? 'button' : 'crash',
        occurredAt: time ? `${time[1]}T${time[2]}+02:00` : receivedAt.toISOString(),
        countdownRemainingMs: 0,
        lat: position && Number(position[1]),
        lng: position && Number(position[2]),
        accuracyM: accuracy && Number(accuracy[1]),
    };
    return { incidentId, smsToken, upload };
}
