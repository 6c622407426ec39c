import { randomUUID } from 'node:crypto';
import { useDefectProgress } from '@chalkline/mobile/src/hooks/useDefectProgress';
import { useDefectWrites } from '@chalkline/mobile/src/hooks/useDefectWrites';
import { RuntimeContext } from '@chalkline/mobile/src/hooks/useRuntime';
import { WorkspaceContext } from '@chalkline/mobile/src/hooks/useWorkspace';
import { buildNotePayload, createJpeg, createSite } from '@chalkline/server/test/support/fixtures';
import { renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { createPhone } from '../../support/phone';
import { server } from '../../support/server';
import { createDataUri } from '../../support/testMedia';

/** A signed-in phone in the background. It has no socket, so it syncs only when the test causes it to. */
export async function createBackgroundPhone(user, options) {
    const phone = createPhone(options);
    phone.deviceState.setState({ isForeground: false });
    await phone.launch();
    await phone.signIn(user);
    return phone;
}

/** A site, and the background `phone` of its user with this `role`. */
export async function createSiteWithPhone(role = 'worker') {
    const site = await createSite(server);
    return { ...site, phone: await createBackgroundPhone(site[role]) };
}

export async function reconnectPhone(phone) {
    phone.network.interceptor = null;
    phone.setOnline(true);
    await phone.waitUntilIdle();
}

export async function restartPhone(phone) {
    await phone.launch();
    await phone.waitUntilIdle();
}

export async function advanceClock(phone, durationMs) {
    phone.clock.advance(durationMs);
    await phone.waitUntilIdle();
}

export async function saveWrites(phone, writes) {
    await phone.getWorkspace().saveWrites(writes);
    await phone.waitUntilIdle();
}

export function saveUpdate(phone, collection, docId, payload) {
    return saveWrites(phone, [{ op: 'update', collection, docId, payload }]);
}

export function buildCreateWrite(collection, payload) {
    return { op: 'create', collection, docId: randomUUID(), payload };
}

export function buildNoteWrite(project, values) {
    return buildCreateWrite('fileItems', buildNotePayload(project, values));
}

/** Returns the note's id. */
export async function saveNote(phone, project, values) {
    const write = buildNoteWrite(project, values);
    await saveWrites(phone, [write]);
    return write.docId;
}

export async function buildDocumentWrite(phone, project, extension = 'txt') {
    const { storageKey } = await phone.getWorkspace().unsentMedia.importFile(createDataUri('Concrete log'), extension);
    const payload = { projectId: project.id, kind: 'document', name: `Log.${extension}`, storageKey };
    return { ...buildCreateWrite('fileItems', payload), mediaKeys: [storageKey] };
}

export function renderWorkspaceHook(phone, useHook) {
    const wrapper = ({ children }) =>
        createElement(
            RuntimeContext,
            { value: phone.runtime },
            createElement(WorkspaceContext, { value: phone.getWorkspace() }, children),
        );
    return renderHook(useHook, { wrapper }).result.current;
}

/** Saves a defect as its form does, and returns the form's values. */
export async function saveDefect(phone, project, { photoCount = 1, ...fields } = {}) {
    const { unsentMedia, serverClock } = phone.getWorkspace();
    const uri = createDataUri(await createJpeg());
    const photos = [];
    while (photos.length < photoCount) {
        const file = await unsentMedia.importPhoto(uri);
        photos.push({ ...file, id: randomUUID(), capturedAt: serverClock.getTimestamp(), annotations: [] });
    }
    const values = {
        id: randomUUID(),
        title: 'Cracked tile',
        priority: 'medium',
        responsibleIds: [project.leadId],
        photos,
        ...fields,
    };
    await renderWorkspaceHook(phone, useDefectWrites).createDefect(project.id, values);
    await phone.waitUntilIdle();
    return values;
}

export async function saveDefectProgress(phone, defectId, progress) {
    const defect = await phone.getWorkspace().records.findRecord('defects', defectId);
    await renderWorkspaceHook(phone, useDefectProgress)(defect, progress);
    await phone.waitUntilIdle();
}
