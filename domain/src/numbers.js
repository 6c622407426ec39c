const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Parses text with a decimal comma or point. Returns null for blank text and NaN for anything else. */
export function parseDecimal(text) {
    const trimmedText = text.trim();
    if (trimmedText === '') {
        return null;
    }
    return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}
