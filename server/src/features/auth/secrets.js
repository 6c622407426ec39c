import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// Omits characters that are easy to confuse: 0 and O; 1, I and L.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function deriveKey(password, salt, cost) {
    return promisify(scrypt)(password.normalize('NFKC'), salt, 32, { N: cost, r: 8, p: 3, maxmem: 256 * 1024 ** 2 });
}

export async function hashPassword(password, cost) {
    const salt = randomBytes(16).toString('base64url');
    const key = await deriveKey(password, salt, cost);
    return ['scrypt', cost, salt, key.toString('base64url')].join('$');
}

export async function verifyPassword(password, passwordHash) {
    const [, cost, salt, key] = passwordHash.split('$');
    return timingSafeEqual(await deriveKey(password, salt, Number(cost)), Buffer.from(key, 'base64url'));
}

/** For random values, whose entropy makes a slow hash unnecessary. */
export function hashToken(token) {
    return createHash('sha256').update(token).digest('base64url');
}

export function generateRefreshToken() {
    return randomBytes(32).toString('base64url');
}

export function generateSignInCode() {
    const generateGroup = () =>
        Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
    return Array.from({ length: 3 }, generateGroup).join('-');
}

export function hashSignInCode(code) {
    return hashToken(code.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}
