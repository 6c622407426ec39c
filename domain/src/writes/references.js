// The caller looks up the ids that a payload refers to, and passes what it found. `field` names them in a refusal.
import { excludeIds } from '../changes.js';
import { ValidationError } from '../errors.js';

export function assertUsersFound(userIds, foundCount, field) {
    if (foundCount < userIds.length) {
        throw new ValidationError({ [field]: 'unknown_user' });
    }
}

export function assertMembersFound(userIds, foundCount, field) {
    if (foundCount < userIds.length) {
        throw new ValidationError({ [field]: 'not_a_member' });
    }
}

export function assertPhotosFound(photoIds, foundCount, field) {
    if (foundCount < photoIds.length) {
        throw new ValidationError({ [field]: 'unknown_photo' });
    }
}

export function assertPlanFound(isFound) {
    if (!isFound) {
        throw new ValidationError({ pin: 'unknown_plan' });
    }
}

/** `mediaObjects` are those of `storageKeys` that the actor uploaded. */
export function assertUploadsFound({ storageKeys, field, imagesOnly }, mediaObjects) {
    const foundKeys = mediaObjects.map(({ storageKey }) => storageKey);
    const unknownStorageKeys = excludeIds(storageKeys, foundKeys);
    if (unknownStorageKeys.length > 0) {
        // The phone uploads these files again if it still has them.
        throw new ValidationError({ [field]: 'unknown_file' }, { unknownStorageKeys });
    }
    if (imagesOnly && mediaObjects.some(({ width }) => width === null)) {
        throw new ValidationError({ [field]: 'not_an_image' });
    }
}
