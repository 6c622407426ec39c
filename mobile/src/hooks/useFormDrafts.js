import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useId } from 'react';
import {
    duplicateUnsentPhotos,
    findTemplateVersion,
    getFormDraftName,
    listFormDrafts,
    loadFormDraft,
} from '../storage/formDrafts';
import { useRecordQuery } from './useRecords';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

const DRAFT_LIST_KEY = ['formDrafts'];

/** Drafts change with every keystroke of another screen, so the list is read when its own screen gains focus. */
export function useFormDrafts() {
    const workspace = useWorkspace();
    const query = useQuery({ queryKey: DRAFT_LIST_KEY, queryFn: () => listFormDrafts(workspace) });
    const { refetch } = query;
    useFocusEffect(
        useCallback(() => {
            refetch();
        }, [refetch]),
    );
    return query;
}

/** Loads once for each mounted screen, so that a template edit does not change a form that is being filled. */
export function useFormDraft(params) {
    const workspace = useWorkspace();
    return useQuery({
        queryKey: ['formDraft', params, useId()],
        queryFn: () => loadFormDraft(workspace, params),
        gcTime: 0,
    });
}

export function useTemplateVersion(templateId) {
    const workspace = useWorkspace();
    return useRecordQuery({
        name: 'templateVersion',
        collections: ['templates'],
        params: { templateId },
        read: () => findTemplateVersion(workspace, templateId),
    });
}

export function useRemoveFormDraft() {
    const { drafts } = useWorkspace();
    const queryClient = useQueryClient();
    return useCallback(
        async (submissionId) => {
            await drafts.removeDraft(getFormDraftName(submissionId));
            await queryClient.invalidateQueries({ queryKey: DRAFT_LIST_KEY });
        },
        [drafts, queryClient],
    );
}

/** The ways into the FillForm screen. */
export function useFormNavigation() {
    const workspace = useWorkspace();
    const { drafts, serverClock } = workspace;
    const { createId } = useServices();
    const navigation = useNavigation();

    function startForm(templateId, projectId) {
        navigation.navigate('FillForm', { submissionId: createId(), templateId, projectId });
    }

    function openDraft({ submissionId, template }) {
        navigation.navigate('FillForm', { submissionId, templateId: template.id });
    }

    /** `buildDraft(submission)` returns the new draft's `{ baseValues, values }`. */
    async function startCopy(submission, template, buildDraft) {
        const { baseValues, values } = buildDraft(await duplicateUnsentPhotos(workspace, submission));
        const metadata = { submissionId: createId(), template };
        const savedAt = serverClock.getTimestamp();
        await drafts.saveDraft(getFormDraftName(metadata.submissionId), { baseValues, values, metadata, savedAt });
        openDraft(metadata);
    }

    return { startForm, openDraft, startCopy };
}
