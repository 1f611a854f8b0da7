import { normalizeIdNumber } from '../../lib/id-number.js';
import { normalizePhone } from '../../lib/phone.js';
import { normalizeLine } from '../../lib/text.js';
/** Keeps the first spelling of entries that differ only in case. */
function normalizeList(entries = []) {
    const lines = entries.map(normalizeLine);
    const keys = lines.map((line) => line.toLowerCase());
    return lines.filter((line, index) => keys.indexOf(line.toLowerCase()) === index);
}
/** Returns `input` as it is stored. Throws `invalidIdNumber` or `invalidPhone`. */
export function normalizeInput(input) {
    return {
        idNumber: normalizeIdNumber(input.idNumber ?? ''),
        bloodType: input.bloodType ?? null,
        allergies: normalizeList(input.allergies),
        conditions: normalizeList(input.conditions),
        medications: normalizeList(input.medications),
        medicalAidName: normalizeLine(input.medicalAidName ?? '') || null,
        medicalAidNumber: normalizeLine(input.medicalAidNumber ?? '') || null,
        notes: (input.notes ?? '').trim(),
        contacts: (input.contacts ?? []).map(({ name, phone, relation }) => ({
            name: normalizeLine(name),
            phone: normalizePhone(phone),
            relation: normalizeLine(relation),
        })),
    };
}
