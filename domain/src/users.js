import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits.js';
import { createRequiredTextSchema, createTextSchema } from './validation.js';

export const ROLES = ['worker', 'lead', 'admin'];
export const LOCALES = ['en', 'de', 'pl', 'es'];

const MAX_IDENTIFIER_LENGTH = 254;

export function isTimeZone(timeZone) {
    try {
        new Intl.DateTimeFormat('en', { timeZone });
        return true;
    } catch {
        return false;
    }
}

const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const identifierSchema = createRequiredTextSchema(MAX_IDENTIFIER_LENGTH).normalize().toLowerCase();
const emailSchema = identifierSchema.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'invalid_email');
// A username has no "@", so it never equals another user's email.
const usernameSchema = identifierSchema.regex(/^[^\s@]+$/, 'invalid_username');
const personnelNumberSchema = createTextSchema(MAX_NAME_LENGTH);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, 'password_too_short').max(MAX_PASSWORD_LENGTH);
const timeZoneSchema = nameSchema.refine(isTimeZone, 'invalid_time_zone');

export const loginSchema = z.object({
    identifier: identifierSchema,
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
    deviceName: createTextSchema(MAX_NAME_LENGTH).default(''),
});

export const activationSchema = loginSchema.extend({
    code: createRequiredTextSchema(MAX_NAME_LENGTH),
    password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
    currentPassword: loginSchema.shape.password,
    newPassword: newPasswordSchema,
});

/** What the user signs in with. It is null for an anonymized user, and undefined where the viewer may not see it. */
export function getIdentifier(user) {
    return user.email ?? user.username;
}

export function isAnonymized(user) {
    return getIdentifier(user) === null;
}

export const userCreateSchema = z
    .object({
        displayName: nameSchema,
        email: emailSchema.nullable().default(null),
        username: usernameSchema.nullable().default(null),
        personnelNumber: personnelNumberSchema.nullable().default(null),
        role: z.enum(ROLES).default('worker'),
    })
    .refine((user) => user.email || user.username, { path: ['email'], error: 'identifier_required' });

export const userUpdateSchema = z
    .object({
        displayName: nameSchema,
        email: emailSchema.nullable(),
        username: usernameSchema.nullable(),
        personnelNumber: personnelNumberSchema.nullable(),
        role: z.enum(ROLES),
        active: z.boolean(),
    })
    .partial();

export const profileUpdateSchema = z
    .object({ displayName: nameSchema, locale: z.enum(LOCALES), pushToken: nameSchema })
    .partial();

export const organizationCreateSchema = z.object({
    name: nameSchema,
    timeZone: timeZoneSchema,
    adminName: nameSchema,
    adminEmail: emailSchema,
});

export const organizationUpdateSchema = organizationCreateSchema.pick({ name: true, timeZone: true }).partial();
