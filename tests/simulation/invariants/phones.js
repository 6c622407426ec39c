function getRecordKey(collection, id) {
    return `${collection}/${id}`;
}

function listStoredRows({ records }) {
    return records.selectRows('SELECT collection, id, server_data, sync_state FROM stored_records');
}

/** The phone holds the records and thumbnails of `firstSync`, and beyond them only its own failed writes. */
export async function expectEqualToFirstSync({ device, user }, firstSync) {
    const workspace = device.getWorkspace();
    const rows = await listStoredRows(workspace);
    const syncedEntries = rows
        .filter((row) => row.server_data !== null)
        .map((row) => [getRecordKey(row.collection, row.id), JSON.parse(row.server_data)]);
    const expectedEntries = Object.entries(firstSync).flatMap(([collection, records]) =>
        records.map((record) => [getRecordKey(collection, record.id), record]),
    );
    expect(Object.fromEntries(syncedEntries)).toEqual(Object.fromEntries(expectedEntries));
    expect(workspace.profileStore.getState().user).toMatchObject(firstSync.users.find(({ id }) => id === user.id));

    const unsentStates = rows
        .filter((row) => row.server_data === null || row.sync_state !== null)
        .map((row) => [getRecordKey(row.collection, row.id), row.sync_state]);
    const expectedStates = workspace.outbox
        .listItems()
        .filter(({ op }) => op !== 'upload')
        .map(({ collection, docId }) => [getRecordKey(collection, docId), 'failed']);
    expect(Object.fromEntries(unsentStates)).toEqual(Object.fromEntries(expectedStates));

    for (const { storageKey } of [...firstSync.plans, ...firstSync.fileItems.filter(({ kind }) => kind === 'photo')]) {
        expect(await workspace.mediaCache.findLocalPath({ storageKey, variant: 'thumbnail' })).not.toBeNull();
    }
}

/** Every file in the cache of an idle phone belongs to one of its synced records. */
export async function expectOnlyVisibleMedia({ device }) {
    const workspace = device.getWorkspace();
    const recordsJson = (await listStoredRows(workspace)).map((row) => row.server_data).join();
    const mediaRows = await workspace.records.selectRows('SELECT storage_key, path FROM cached_media');
    const visiblePaths = mediaRows.filter((row) => recordsJson.includes(row.storage_key)).map(({ path }) => path);
    const pathsWithoutRecord = [...device.disk.keys()].filter(
        (path) => path.includes('/cache/') && !visiblePaths.includes(path),
    );
    expect({ pathsWithoutRecord }).toEqual({ pathsWithoutRecord: [] });
}
