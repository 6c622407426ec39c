CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE time_entries (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    project_id uuid,
    kind text NOT NULL CHECK (kind IN ('work', 'absence')),
    absence_type text,
    source text NOT NULL CHECK (source IN ('clock', 'request')),
    clock_in timestamptz NOT NULL,
    clock_out timestamptz CHECK (clock_out >= clock_in),
    breaks jsonb NOT NULL,
    in_lat double precision,
    in_lng double precision,
    in_accuracy_m double precision,
    in_distance_m integer,
    out_lat double precision,
    out_lng double precision,
    received_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    -- An open entry occupies only its start, because its end is unknown.
    period tstzrange NOT NULL GENERATED ALWAYS AS (
        CASE WHEN clock_out IS NULL THEN tstzrange(clock_in, clock_in, '[]') ELSE tstzrange(clock_in, clock_out) END
    ) STORED,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users,
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    CONSTRAINT time_entries_no_overlap EXCLUDE USING gist (org_id WITH =, user_id WITH =, kind WITH =, period WITH &&)
);
CREATE UNIQUE INDEX time_entries_one_open ON time_entries (org_id, user_id) WHERE clock_out IS NULL;
CREATE INDEX ON time_entries (org_id, changed_at, id);
CREATE INDEX ON time_entries (org_id, user_id, clock_in);
CREATE INDEX ON time_entries (org_id, clock_in);
CALL isolate_by_organization('time_entries');

CREATE TABLE time_requests (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('correction', 'missing', 'absence')),
    entry_id uuid,
    project_id uuid,
    absence_type text,
    group_id uuid,
    proposed_start timestamptz NOT NULL,
    proposed_end timestamptz NOT NULL CHECK (proposed_end > proposed_start),
    proposed_breaks jsonb NOT NULL DEFAULT '[]',
    previous_start timestamptz,
    previous_end timestamptz,
    reason text NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
    reviewer_id uuid,
    review_comment text,
    reviewed_at timestamptz,
    created_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users,
    FOREIGN KEY (org_id, reviewer_id) REFERENCES users,
    FOREIGN KEY (org_id, entry_id) REFERENCES time_entries,
    FOREIGN KEY (org_id, project_id) REFERENCES projects
);
CREATE INDEX ON time_requests (org_id, changed_at, id);
CREATE INDEX ON time_requests (org_id, group_id) WHERE group_id IS NOT NULL;
CALL isolate_by_organization('time_requests');

-- A former member can still request the hours that they worked on the project.
CREATE TABLE former_project_members (
    org_id uuid NOT NULL,
    project_id uuid NOT NULL,
    user_id uuid NOT NULL,
    PRIMARY KEY (org_id, project_id, user_id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, user_id) REFERENCES users
);
CALL isolate_by_organization('former_project_members');
