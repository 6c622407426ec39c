export function listProjects(records) {
    return records.selectRecords(`WHERE collection = 'projects' ORDER BY data ->> 'name' COLLATE NOCASE`);
}
