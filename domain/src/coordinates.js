import { parseDecimal } from './numbers.js';

// Both numbers need a fraction, or "52,52" would be a pair. German writes O for east.
const PAIR_PATTERN = /^\(?([+-]?\d+[.,]\d+)°?(?: ?([NS]))?[\s,;]+([+-]?\d+[.,]\d+)°?(?: ?([EOW]))?\)?$/;

function parseDegrees(text, hemisphere) {
    return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(parseDecimal(text)) : parseDecimal(text);
}

/** Parses decimal degrees as map apps copy them, such as "54.3151, 10.1472". Returns `{ lat, lng }` or null. */
export function parseCoordinatePair(text) {
    const match = PAIR_PATTERN.exec(text.trim().toUpperCase());
    return match && { lat: parseDegrees(match[1], match[2]), lng: parseDegrees(match[3], match[4]) };
}
