import { createStore } from 'zustand/vanilla';

const storesByWorkspace = new WeakMap();

function createClockStore() {
    return createStore(() => ({
        // Null until the user chooses a project.
        selectedProjectId: null,
        isLocating: false,
        // The last clock-in that this phone refused, as `{ error, projectId, position, attemptedAt }`.
        refusal: null,
    }));
}

/** One store per signed-in user. It outlives the Clock screen, because a location check can too. */
export function getClockStore(workspace) {
    if (!storesByWorkspace.has(workspace)) {
        storesByWorkspace.set(workspace, createClockStore());
    }
    return storesByWorkspace.get(workspace);
}
