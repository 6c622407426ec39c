import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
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
 */
export function useDraftForm({ draft, schema, initialValues }) {
    const { drafts } = useWorkspace();
    const route = useRoute();
    const handleError = useErrorHandler();
    const [baseValues, setBaseValues] = useState(draft.baseValues ?? initialValues);
    const [isRestored, setIsRestored] = useState(Boolean(draft.values));
    const form = useSchemaForm(schema, draft.values ?? baseValues);
    const hasDraftRef = useRef(Boolean(draft.values));

    useEffect(() => {
        async function saveDraft(values) {
            hasDraftRef.current = hasFields(pickChangedFields(baseValues, values));
            if (hasDraftRef.current) {
                await Promise.all([drafts.saveDraft(draft.name, { baseValues, values }), saveOpenForm(drafts, route)]);
            } else {
                await Promise.all([drafts.removeDraft(draft.name), drafts.removeDraft(OPEN_FORM_DRAFT_NAME)]);
            }
        }
        return form.subscribe({
            formState: { values: true },
            callback: ({ values, name }) => name && saveDraft(values).catch(handleError),
        });
    }, [form, drafts, draft.name, baseValues, route, handleError]);

    async function keepDraft() {
        await drafts.saveDraft(draft.name, { baseValues, values: form.getValues() });
        await drafts.removeDraft(OPEN_FORM_DRAFT_NAME);
    }

    async function removeDraft() {
        await drafts.removeDraft(OPEN_FORM_DRAFT_NAME);
        await drafts.removeDraft(draft.name);
        hasDraftRef.current = false;
    }

    /** Removes the draft, and starts the form again from `values`. */
    async function resetDraft(values) {
        await removeDraft();
        setBaseValues(values);
        setIsRestored(false);
        form.reset(values);
    }

    return { ...form, baseValues, isRestored, hasDraft: () => hasDraftRef.current, keepDraft, removeDraft, resetDraft };
}
