import { FILE_KINDS } from '@chalkline/domain/fileItems';
import { matchesSearch } from '@chalkline/domain/search';
import { selectMatches } from './search';

const ADJACENT_PHOTO_COUNT = 100;

export const FILE_ITEM_INDEXES = [
    `CREATE INDEX IF NOT EXISTS file_items_by_project_and_kind
     ON stored_records (collection, project_id, data ->> 'kind', data ->> 'createdAt' DESC, id DESC)
     WHERE collection = 'fileItems'`,
];

const NEWEST_FILES_SQL = `
    WHERE collection = 'fileItems' AND project_id = ? AND data ->> 'kind' IN (SELECT value FROM json_each(?))
    ORDER BY data ->> 'createdAt' DESC, id DESC LIMIT ?`;

/** Lists the newest `limit` files of `kind` (null for all) whose name or note matches `searchText`. */
export function listFileItems(records, { projectId, kind, searchText, limit }) {
    const parameters = [projectId, JSON.stringify(kind ? [kind] : FILE_KINDS)];
    return selectMatches({
        selectCandidates: (windowSize) => records.selectRecords(NEWEST_FILES_SQL, [...parameters, windowSize]),
        isMatch: ({ name, noteText }) => matchesSearch(searchText, [name, noteText]),
        limit,
    });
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
