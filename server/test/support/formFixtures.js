import { createJpeg, createSite } from './fixtures.js';

export const NOTES_FIELD = { key: 'notes', type: 'text', label: 'Notes', required: false, options: [] };
export const SIGNATURE_FIELD = { key: 'foreman', type: 'signature', label: 'Foreman', required: true, options: [] };

export function createTemplate(admin, fields = [NOTES_FIELD]) {
    return admin.createRecord('templates', { name: 'Pour record', fields });
}

/** A site with a `template` of `fields`. */
export async function createSiteWithTemplate(server, fields) {
    const site = await createSite(server);
    return { ...site, template: await createTemplate(site.admin, fields) };
}

export function buildSubmissionPayload({ template, project }, overrides) {
    return {
        templateId: template.id,
        templateVersion: template.version,
        projectId: project.id,
        values: {},
        ...overrides,
    };
}

export function createSubmission(user, site, overrides) {
    return user.createRecord('submissions', buildSubmissionPayload(site, overrides));
}

/** Returns the storage key of a new image of `size`. */
export async function uploadImage(user, size) {
    return (await user.uploadFile(await createJpeg(size))).storageKey;
}

export async function anonymizeWorker({ admin, worker }) {
    await worker.request('post', '/me/deletion-request').expect(200);
    await admin.request('post', `/users/${worker.id}/anonymize`).expect(200);
}
