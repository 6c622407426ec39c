/** Adds `increment` to the group of a trigger's `row` ('old' or 'new'), if the `records` view shows that row. */
function buildIncrementSql(row, increment) {
    return `
        INSERT INTO defect_counts
        SELECT ${row}.project_id, ${row}.data ->> 'status', ${row}.data ->> 'responsibleIds',
               coalesce(${row}.data ->> 'trade', ''), ${increment}
        WHERE ${row}.server_data IS NOT NULL OR ${row}.pending_op IS 'create'
        ON CONFLICT DO UPDATE SET defect_count = defect_count + excluded.defect_count;`;
}

// count(*) visits every defect, even in an index. Triggers keep one counter per group instead.
export const DEFECT_COUNT_STATEMENTS = [
    `CREATE TABLE defect_counts (
        project_id TEXT,
        status TEXT,
        responsible_ids TEXT,
        trade TEXT,
        defect_count INTEGER NOT NULL,
        UNIQUE (project_id, status, responsible_ids, trade)
    )`,
    `CREATE TRIGGER count_inserted_defect AFTER INSERT ON stored_records WHEN new.collection = 'defects'
     BEGIN ${buildIncrementSql('new', 1)} END`,
    `CREATE TRIGGER count_updated_defect AFTER UPDATE ON stored_records WHEN new.collection = 'defects'
     BEGIN ${buildIncrementSql('old', -1)} ${buildIncrementSql('new', 1)} END`,
];
