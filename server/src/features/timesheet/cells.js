export function toDecimalHours(minutes) {
    return Math.round((minutes / 60) * 100) / 100;
}

/** Column name → `(row, t) => value`. An open entry has no break and no hours, so no sum can count it. */
export const ENTRY_CELLS = {
    date: (row) => row.date,
    project: (row, t) => row.projectName ?? (row.projectId && t('formerProject')),
    start: (row) => row.startTime,
    end: (row, t) => row.endTime ?? t('open'),
    break: (row) => row.clockOut && row.breakMinutes,
    netHours: (row) => row.clockOut && toDecimalHours(row.netMinutes),
    absenceType: (row, t) => row.absenceType && t(`absenceTypes.${row.absenceType}`),
    source: (row, t) => t(`sources.${row.source}`),
};

export function buildCsvRows({ people }, { t }) {
    const header = ['personnelNumber', 'name', ...Object.keys(ENTRY_CELLS)].map((name) => t(`columns.${name}`));
    const rows = people.flatMap(({ user, rows: entryRows }) =>
        entryRows.map((row) => [
            user.personnelNumber,
            user.displayName,
            ...Object.values(ENTRY_CELLS).map((getCell) => getCell(row, t)),
        ]),
    );
    return [header, ...rows];
}
