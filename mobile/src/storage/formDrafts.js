import { listPhotoKeys } from '@chalkline/domain/submissions';
import { listProjects } from './queries/projects';
import { findSyncedTemplate } from './queries/submissions';
import { findOpenEntry } from './queries/timeEntries';
import { isLocalKey } from './unsentMedia';

const NAME_PREFIX = 'submission/';

/** A draft is named after the submission that it becomes, so it cannot become two. */
export function getFormDraftName(submissionId) {
    return NAME_PREFIX + submissionId;
}

/** The most recently saved draft comes first. */
export async function listFormDrafts({ drafts }) {
    return (await drafts.listDrafts(NAME_PREFIX)).sort((first, second) => second.savedAt.localeCompare(first.savedAt));
}

/**
 * Returns the `{ id, name, version, fields }` that a new form uses, or null. Only the server numbers an edit, so
 * unsent edits are ignored. An unsent template is version 1 as it was created, and its submissions wait for it.
 */
export async function findTemplateVersion({ records, outbox }, templateId) {
    const queuedCreate = outbox.listItems().find(({ op, docId }) => op === 'create' && docId === templateId);
    const unsentTemplate = queuedCreate && { ...queuedCreate.payload, version: 1 };
    const template = (await findSyncedTemplate(records, templateId)) ?? unsentTemplate;
    return template
        ? { id: templateId, name: template.name, version: template.version, fields: template.fields }
        : null;
}

/** The clocked-in project, or else the user's only current one. */
async function findDefaultProjectId(workspace) {
    const projects = (await listProjects(workspace.records)).filter(({ status }) => status !== 'completed');
    const openEntry = await findOpenEntry(workspace, { userId: workspace.userId });
    const project = projects.length === 1 ? projects[0] : projects.find(({ id }) => id === openEntry?.projectId);
    return project?.id ?? null;
}

/** Returns the stored draft of `submissionId`, or else a new one of `templateId`. Returns null if neither exists. */
export async function loadFormDraft(workspace, { submissionId, templateId, projectId }) {
    const name = getFormDraftName(submissionId);
    const storedDraft = await workspace.drafts.loadDraft(name);
    const template = storedDraft?.metadata.template ?? (await findTemplateVersion(workspace, templateId));
    if (!template) {
        return null;
    }
    return {
        ...storedDraft,
        name,
        metadata: { submissionId, template },
        defaultProjectId: projectId ?? (await findDefaultProjectId(workspace)),
        // A draft outlives its submission if the app is killed between saving one and removing the other.
        isSubmitted: Boolean(await workspace.records.findRecord('submissions', submissionId)),
    };
}

/** Returns `submission` with a new file for each unsent photo, because sending the original moves its files away. */
export async function duplicateUnsentPhotos({ unsentMedia, mediaCache }, submission) {
    const newKeys = new Map();
    for (const storageKey of listPhotoKeys(submission).filter(isLocalKey)) {
        const uri = await mediaCache.loadUri({ storageKey, variant: 'original' });
        newKeys.set(storageKey, (await unsentMedia.importFile(uri, 'jpg')).storageKey);
    }
    return JSON.parse(JSON.stringify(submission, (key, value) => newKeys.get(value) ?? value));
}
