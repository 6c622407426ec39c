/** Lists the `{ storageKey, width, height }` of the images `storageKeys`. */
export async function listImages(transaction, storageKeys) {
    const { rows } = await transaction.query(
        'SELECT storage_key AS "storageKey", width, height FROM media_objects WHERE org_id = $1 AND storage_key = ANY($2)',
        [transaction.orgId, storageKeys],
    );
    return rows;
}
