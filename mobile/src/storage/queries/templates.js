/** Active templates come first. */
export function listTemplates(records) {
    return records.selectRecords(
        `WHERE collection = 'templates' ORDER BY data ->> 'active' DESC, data ->> 'name' COLLATE NOCASE, id`,
    );
}
