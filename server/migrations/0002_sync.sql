CREATE TABLE idempotency_keys (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    item_id uuid NOT NULL,
    PRIMARY KEY (org_id, user_id, item_id)
);
CALL isolate_by_organization('idempotency_keys');

-- For last-write-wins: stamps maps each field to the time of its latest write, in epoch milliseconds.
CREATE TABLE field_stamps (
    org_id uuid NOT NULL,
    record_id uuid NOT NULL,
    collection text NOT NULL,
    stamps jsonb NOT NULL,
    PRIMARY KEY (org_id, record_id, collection)
);
CALL isolate_by_organization('field_stamps');

-- project_id and user_id, where set, limit who learns of the removal.
CREATE TABLE tombstones (
    org_id uuid NOT NULL REFERENCES organizations,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    collection text NOT NULL,
    record_id uuid NOT NULL,
    project_id uuid,
    user_id uuid,
    -- The record was visible to its owner, the project's lead and admins.
    includes_reviewers boolean NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
);
CREATE INDEX ON tombstones (org_id, changed_at, id);
CREATE INDEX ON tombstones (org_id, record_id);
CALL isolate_by_organization('tombstones');
