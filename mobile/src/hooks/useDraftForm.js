import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { useErrorHandler } from './useErrorHandler';
import { useSchemaForm } from './useSchemaForm';
import { useWorkspace } from './useWorkspace';

/** Holds the route of the form being filled, so that the app returns to it after being killed. */
export const OPEN_FORM_DRAFT_NAME = 'openForm';

function saveOpenForm(drafts, route) {
    return drafts.saveDraft(OPEN_FORM_DRAFT_NAME, { name: route.name, params: route.params });
}

/** Returns `runPicker(openPicker)`. If Android kills the app behind the picker, even an empty form opens again. */
export function useSystemPicker() {
    const { drafts } = useWorkspace();
    const route = useRoute();
    return async function runPicker(openPicker) {
        if (await drafts.loadDraft(OPEN_FORM_DRAFT_NAME)) {
            return openPicker();
        }
        await saveOpenForm(drafts, route);
        return openPicker().finally(() => drafts.removeDraft(OPEN_FORM_DRAFT_NAME));
    };
}

/** For a screen that keeps its draft without a LeaveGuard: once the user has left it, a restart does not reopen it. */
export function useClearOpenFormOnLeave() {
    const { drafts } = useWorkspace();
    const navigation = useNavigation();
    const handleError = useErrorHandler();
    useEffect(
        () => navigation.addListener('beforeRemove', () => drafts.removeDraft(OPEN_FORM_DRAFT_NAME).catch(handleError)),
        [navigation, drafts, handleError],
    );
}

export function useStoredDraft(name) {
    const { drafts } = useWorkspace();
    return useQuery({
        queryKey: ['draft', name, useId()],
        queryFn: async () => ({ ...(await drafts.loadDraft(name)), name }),
        gcTime: 0,
    });
}

/**
 * A form that is saved as a draft on every change. `draft` comes from a DraftGate. `baseValues` are the
 * `initialValues` from when the draft began, so that an edit sends only what this user changed.
 * `draft.metadata` is stored with the values. `isDraftSaved` is true once they are on disk.
 */
export function useDraftForm({ draft, schema, initialValues }) {
    const { drafts, serverClock } = useWorkspace();
    const route = useRoute();
    const handleError = useErrorHandler();
    const [baseValues, setBaseValues] = useState(draft.baseValues ?? initialValues);
    const [isRestored, setIsRestored] = useState(Boolean(draft.values));
    const form = useSchemaForm(schema, draft.values ?? baseValues);
    const hasDraftRef = useRef(Boolean(draft.values));
    const [isDraftSaved, setIsDraftSaved] = useState(Boolean(draft.values));

    const storeValues = useCallback(
        (values) => {
            const savedAt = serverClock.getTimestamp();
            return drafts.saveDraft(draft.name, { baseValues, values, metadata: draft.metadata, savedAt });
        },
        [drafts, serverClock, draft.name, draft.metadata, baseValues],
    );

    useEffect(() => {
        async function saveDraft(values) {
            hasDraftRef.current = hasFields(pickChangedFields(baseValues, values));
            if (hasDraftRef.current) {
                await Promise.all([storeValues(values), saveOpenForm(drafts, route)]);
            } else {
                await Promise.all([drafts.removeDraft(draft.name), drafts.removeDraft(OPEN_FORM_DRAFT_NAME)]);
            }
            setIsDraftSaved(hasDraftRef.current);
        }
        function handleSaveError(error) {
            setIsDraftSaved(false);
            handleError(error);
        }
        return form.subscribe({
            formState: { values: true },
            callback: ({ values, name }) => name && saveDraft(values).catch(handleSaveError),
        });
    }, [form, drafts, draft.name, baseValues, storeValues, route, handleError]);

    async function keepDraft() {
        await storeValues(form.getValues());
        await drafts.removeDraft(OPEN_FORM_DRAFT_NAME);
    }

    async function removeDraft() {
        await drafts.removeDraft(OPEN_FORM_DRAFT_NAME);
        await drafts.removeDraft(draft.name);
        hasDraftRef.current = false;
        setIsDraftSaved(false);
    }

    /** Removes the draft, and starts the form again from `values`. */
    async function resetDraft(values) {
        await removeDraft();
        setBaseValues(values);
        setIsRestored(false);
        form.reset(values);
    }

    return {
        ...form,
        baseValues,
        isRestored,
        isDraftSaved,
        hasDraft: () => hasDraftRef.current,
        keepDraft,
        removeDraft,
        resetDraft,
    };
}
