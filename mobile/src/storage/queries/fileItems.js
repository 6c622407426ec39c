import { FILE_KINDS } from '@chalkline/domain/fileItems';
import { matchesSearch } from '@chalkline/domain/search';

const SEARCH_WINDOW_FACTOR = 10;
const ADJACENT_PHOTO_COUNT = 100;

export const FILE_ITEM_INDEXES = [
    `CREATE INDEX IF NOT EXISTS file_items_by_project_and_kind
     ON stored_records (collection, project_id, data ->> 'kind', data ->> 'createdAt' DESC, id DESC)
     WHERE collection = 'fileItems'`,
];

/**
 * Lists the newest `limit` files of `kind` (null for all) whose name or note matches `searchText`.
 * SQLite cannot ignore accents, so the search runs here, over a window that grows until the page is full.
 */
export async function listFileItems(records, params, windowSize = params.limit) {
    const { projectId, kind, searchText, limit } = params;
    const candidates = await records.selectRecords(
        `WHERE collection = 'fileItems' AND project_id = ? AND data ->> 'kind' IN (SELECT value FROM json_each(?))
         ORDER BY data ->> 'createdAt' DESC, id DESC LIMIT ?`,
        [projectId, JSON.stringify(kind ? [kind] : FILE_KINDS), windowSize],
    );
    const matches = candidates.filter(({ name, noteText }) => matchesSearch(searchText, [name, noteText]));
    if (matches.length >= limit || candidates.length < windowSize) {
        return matches.slice(0, limit);
    }
    return listFileItems(records, params, windowSize * SEARCH_WINDOW_FACTOR);
}

/** Lists the project's photos before and after `createdAt`, newest first. */
export async function listAdjacentPhotos(records, { projectId, createdAt }) {
    const selectPhotos = (operator, direction) =>
        records.selectRecords(
            `WHERE collection = 'fileItems' AND project_id = ? AND data ->> 'kind' = 'photo'
               AND data ->> 'createdAt' ${operator} ?
             ORDER BY data ->> 'createdAt' ${direction}, id ${direction} LIMIT ?`,
            [projectId, createdAt, ADJACENT_PHOTO_COUNT],
        );
    const newerPhotos = await selectPhotos('>', 'ASC');
    return [...newerPhotos.reverse(), ...(await selectPhotos('<=', 'DESC'))];
}

export async function isUsedByDefect(records, { id, projectId }) {
    const rows = await records.selectRows(
        `SELECT 1 FROM records
         WHERE project_id = ? AND collection IN ('defects', 'defectEvents') AND instr(data ->> 'photoIds', ?) LIMIT 1`,
        [projectId, id],
    );
    return rows.length > 0;
}
