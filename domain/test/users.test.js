import { isLastAdmin } from '../src/permissions/users.js';
import { isAnonymized, userUpdateSchema } from '../src/users.js';

const admin = { id: 'a', role: 'admin', active: true };

test.each([
    ['a lead', { id: 'b', role: 'lead', active: true }, true],
    ['a disabled admin', { id: 'b', role: 'admin', active: false }, true],
    ['an active admin', { id: 'b', role: 'admin', active: true }, false],
])('decides whether an admin is the last one beside %s', (_title, colleague, expected) => {
    expect(isLastAdmin(admin, [admin, colleague])).toBe(expected);
});

test('a user is anonymized only without both email and username', () => {
    expect(isAnonymized({ email: null, username: null })).toBe(true);
    expect(isAnonymized({ email: null, username: 'marek' })).toBe(false);
});

test('a colleague whose identifiers are hidden is not taken as anonymized', () => {
    expect(isAnonymized({ displayName: 'Marek Kowalski' })).toBe(false);
});

test('an update gets no default values and drops unknown fields', () => {
    expect(userUpdateSchema.parse({ displayName: ' Marek ', orgId: 'other' })).toEqual({ displayName: 'Marek' });
});
