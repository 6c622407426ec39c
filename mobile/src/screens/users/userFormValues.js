import { userCreateSchema } from '@chalkline/domain/users';
import { z } from 'zod';

export const userFormSchema = z.preprocess(
    (values) => ({
        ...values,
        email: values.email.trim() || null,
        username: values.username.trim() || null,
        personnelNumber: values.personnelNumber.trim() || null,
    }),
    userCreateSchema,
);

export function toFormValues({ displayName, email, username, personnelNumber, role }) {
    return {
        displayName: displayName ?? '',
        email: email ?? '',
        username: username ?? '',
        personnelNumber: personnelNumber ?? '',
        role,
    };
}

/** "marek.kowalski" for "Marek Kowalski". */
export function suggestUsername(displayName) {
    return displayName
        .trim()
        .toLowerCase()
        .replace(/[\s@.,]+/g, '.');
}
