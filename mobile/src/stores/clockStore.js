import { createStore } from 'zustand/vanilla';

/** It outlives the Clock screen, because a location check can too. */
export function createClockStore() {
    return createStore(() => ({
        // Null until the user chooses a project.
        selectedProjectId: null,
        isLocating: false,
        // The last clock-in that this phone refused, as `{ error, projectId, position, attemptedAt }`.
        refusal: null,
    }));
}
