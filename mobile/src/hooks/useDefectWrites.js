import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { buildPhotoWrites } from './photoWrites';
import { useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

function toDefectFields({ id, photos, ...fields }) {
    return { ...fields, photoIds: photos.map((photo) => photo.id) };
}

async function findEditableDefect(records, { defectId }) {
    const defect = await records.findRecord('defects', defectId);
    const project = await records.findRecord('projects', defect?.projectId);
    return project && { defect, project, photos: await records.listRecordsById('fileItems', defect.photoIds) };
}

export function useEditableDefect(defectId) {
    return useRecordQuery({
        name: 'editableDefect',
        collections: ['defects', 'projects', 'fileItems'],
        read: findEditableDefect,
        params: { defectId },
    });
}

/** Saves the values of the Defect form. */
export function useDefectWrites() {
    const workspace = useWorkspace();
    const { userId, records, serverClock, saveWrites } = workspace;

    async function updateDefect(projectId, baseFields, values) {
        const payload = pickChangedFields(baseFields, toDefectFields(values));
        const defectWrites = hasFields(payload)
            ? [{ op: 'update', collection: 'defects', docId: values.id, payload }]
            : [];
        await saveWrites([...(await buildPhotoWrites(workspace, projectId, values.photos)), ...defectWrites]);
    }

    async function createDefect(projectId, values) {
        // The draft outlives its defect if the app is killed between saving one and removing the other.
        const savedDefect = await records.findRecord('defects', values.id);
        if (savedDefect) {
            return updateDefect(projectId, savedDefect, values);
        }
        return saveWrites([
            ...(await buildPhotoWrites(workspace, projectId, values.photos)),
            {
                op: 'create',
                collection: 'defects',
                docId: values.id,
                payload: { projectId, ...toDefectFields(values) },
                localFields: {
                    number: null,
                    status: 'open',
                    reopenCount: 0,
                    createdBy: userId,
                    createdAt: serverClock.getTimestamp(),
                },
                // The server numbers defects in the order of their arrival.
                orderKey: `defects/${projectId}`,
            },
        ]);
    }

    return {
        createDefect,
        editDefect: (projectId, baseValues, values) => updateDefect(projectId, toDefectFields(baseValues), values),
    };
}
