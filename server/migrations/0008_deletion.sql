-- Media whose rows are deleted and whose bytes are still in the store. An entry outlives a crash or a store outage.
CREATE TABLE media_deletions (
    org_id uuid NOT NULL REFERENCES organizations,
    storage_key uuid NOT NULL,
    PRIMARY KEY (org_id, storage_key)
);
CALL isolate_by_organization('media_deletions');
