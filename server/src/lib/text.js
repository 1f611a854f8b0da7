/** Returns `text` in Unicode NFC form, trimmed, with single spaces between its words. */
export function normalizeLine(text) {
    return text.normalize().trim().replace(/\s+/g, ' ');
}
