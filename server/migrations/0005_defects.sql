CREATE TABLE plans (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    project_id uuid NOT NULL,
    name text NOT NULL,
    storage_key uuid NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    UNIQUE (org_id, project_id, id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, storage_key) REFERENCES media_objects
);
CREATE INDEX ON plans (org_id, changed_at, id);
CALL isolate_by_organization('plans');

CREATE TABLE defects (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    project_id uuid NOT NULL,
    number integer NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) BETWEEN 1 AND 10),
    priority text NOT NULL CHECK (priority IN ('low', 'medium', 'high', 'critical')),
    responsible_ids uuid[] NOT NULL CHECK (cardinality(responsible_ids) > 0),
    due_date date,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'ready_for_check', 'closed')),
    reopen_count integer NOT NULL DEFAULT 0,
    location_note text NOT NULL,
    trade text NOT NULL,
    pin jsonb,
    plan_id uuid GENERATED ALWAYS AS ((pin ->> 'planId')::uuid) STORED,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    UNIQUE (org_id, project_id, number),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, project_id, plan_id) REFERENCES plans (org_id, project_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES users
);
CREATE INDEX ON defects (org_id, changed_at, id);
CALL isolate_by_organization('defects');

CREATE TABLE defect_events (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    project_id uuid NOT NULL,
    defect_id uuid NOT NULL,
    user_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('created', 'status', 'comment', 'assigned', 'edited')),
    text text NOT NULL,
    photo_ids uuid[] NOT NULL,
    changes jsonb NOT NULL,
    at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, defect_id) REFERENCES defects,
    FOREIGN KEY (org_id, user_id) REFERENCES users
);
CREATE INDEX ON defect_events (org_id, changed_at, id);
CREATE INDEX ON defect_events (org_id, defect_id);
CREATE INDEX ON defect_events (org_id, project_id) WHERE photo_ids <> '{}';
CALL isolate_by_organization('defect_events');
REVOKE DELETE ON defects FROM chalkline_tenant;
REVOKE UPDATE, DELETE ON defect_events FROM chalkline_tenant;
