export function listUsers(records) {
    return records.selectRecords(`WHERE collection = 'users' ORDER BY data ->> 'displayName' COLLATE NOCASE`);
}
