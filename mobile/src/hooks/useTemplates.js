import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { listTemplates } from '../storage/queries/templates';
import { useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Includes the deactivated templates. */
export function useTemplates() {
    return useRecordQuery({ name: 'templates', collections: ['templates'], read: listTemplates });
}

export function useTemplateWrites() {
    const { records, saveWrites } = useWorkspace();

    /** Sends those of `values` that differ from `baseValues`. */
    async function updateTemplate(id, baseValues, values) {
        const payload = pickChangedFields(baseValues, values);
        if (hasFields(payload)) {
            await saveWrites([{ op: 'update', collection: 'templates', docId: id, payload }]);
        }
    }

    async function addTemplate(id, payload) {
        // The draft outlives its template if the app is killed between saving one and removing the other.
        const savedTemplate = await records.findRecord('templates', id);
        return savedTemplate
            ? updateTemplate(id, savedTemplate, payload)
            : saveWrites([{ op: 'create', collection: 'templates', docId: id, payload, localFields: { version: 1 } }]);
    }

    return { addTemplate, updateTemplate };
}
