import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { buildPhotoWrites } from './photoWrites';
import { useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

function toDefectFields({ id, photos, ...fields }) {
    return { ...fields, photoIds: photos.map((photo) => photo.id) };
}

/** Omits the photos that this user left as they were, so that an edit does not undo a colleague's newer markup. */
function listChangedPhotos(basePhotos, photos) {
    return photos.filter(({ id, annotations }) => {
        const basePhoto = basePhotos.find((photo) => photo.id === id);
        return !basePhoto || hasFields(pickChangedFields(basePhoto, { annotations }));
    });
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

    async function updateDefect(projectId, { baseFields, values, changedPhotos }) {
        const payload = pickChangedFields(baseFields, toDefectFields(values));
        const defectWrites = hasFields(payload)
            ? [{ op: 'update', collection: 'defects', docId: values.id, payload }]
            : [];
        await saveWrites([...(await buildPhotoWrites(workspace, projectId, changedPhotos)), ...defectWrites]);
    }

    function editDefect(projectId, baseValues, values) {
        const changedPhotos = listChangedPhotos(baseValues.photos, values.photos);
        return updateDefect(projectId, { baseFields: toDefectFields(baseValues), values, changedPhotos });
    }

    async function createDefect(projectId, values) {
        // The draft outlives its defect if the app is killed between saving one and removing the other.
        const savedDefect = await records.findRecord('defects', values.id);
        if (savedDefect) {
            return updateDefect(projectId, { baseFields: savedDefect, values, changedPhotos: values.photos });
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

    return { createDefect, editDefect };
}
