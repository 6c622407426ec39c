import { getLocalDate } from '@chalkline/domain/dates';

export const GRID_COLUMN_COUNT = 3;

/** Arranges sorted `fileItems` in rows of `{ id, date, startsDay, fileItems }`. Each day starts a new row. */
export function buildFileRows(fileItems, { columnCount, timeZone }) {
    const rows = [];
    for (const fileItem of fileItems) {
        const date = getLocalDate(fileItem.createdAt, timeZone);
        const lastRow = rows.at(-1);
        const startsDay = date !== lastRow?.date;
        if (startsDay || lastRow.fileItems.length === columnCount) {
            rows.push({ id: fileItem.id, date, startsDay, fileItems: [fileItem] });
        } else {
            lastRow.fileItems.push(fileItem);
        }
    }
    return rows;
}
