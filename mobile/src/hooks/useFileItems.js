import { isUsedByDefect, listAdjacentPhotos, listFileItems } from '../storage/queries/fileItems';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';

const SEARCH_DELAY_MS = 200;

export function useProjectFiles(projectId, filter) {
    const searchText = useDebouncedValue(filter.searchText, SEARCH_DELAY_MS);
    return usePagedRecordQuery({
        name: 'projectFiles',
        collections: ['fileItems'],
        read: listFileItems,
        params: { projectId, kind: filter.kind, searchText },
    });
}

export function useHasFiles(projectId) {
    return useRecordQuery({
        name: 'hasFiles',
        collections: ['fileItems'],
        read: async (records, params) => (await listFileItems(records, params)).length > 0,
        params: { projectId, kind: null, searchText: '', limit: 1 },
    });
}

/** `data.note` is null when there is no such note. */
export function useEditableNote(fileItemId) {
    return useRecordQuery({
        name: 'editableNote',
        collections: ['fileItems'],
        read: async (records) => ({ note: await records.findRecord('fileItems', fileItemId) }),
        params: { fileItemId },
        // A form takes its first values for good, so they must not come from the cache.
        gcTime: 0,
    });
}

async function readPhotoSequence(records, { fileItemId }) {
    const photo = await records.findRecord('fileItems', fileItemId);
    const photos = await listAdjacentPhotos(records, photo);
    return photos.some(({ id }) => id === fileItemId) ? photos : [photo];
}

/** The photos to swipe through from `fileItemId`. They are read once, so that a new photo does not shift them. */
export function usePhotoSequence(fileItemId) {
    return useRecordQuery({
        name: 'photoSequence',
        collections: null,
        read: readPhotoSequence,
        params: { fileItemId },
        gcTime: 0,
    });
}

export function useIsUsedByDefect({ id, projectId }) {
    return useRecordQuery({
        name: 'isUsedByDefect',
        collections: ['defects', 'defectEvents'],
        read: isUsedByDefect,
        params: { id, projectId },
    });
}
