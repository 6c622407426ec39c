CREATE TABLE appointments (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    project_id uuid NOT NULL,
    title text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    attendee_ids uuid[] NOT NULL,
    note text NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects
);
CREATE INDEX ON appointments (org_id, changed_at, id);
CALL isolate_by_organization('appointments');
