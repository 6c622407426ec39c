CREATE TABLE projects (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    number text NOT NULL,
    name text NOT NULL,
    client text NOT NULL,
    address text NOT NULL,
    lat double precision,
    lng double precision,
    geofence_radius_m integer NOT NULL,
    location_check_required boolean NOT NULL,
    status text NOT NULL CHECK (status IN ('planned', 'active', 'paused', 'completed')),
    start_date date NOT NULL,
    end_date date,
    lead_id uuid NOT NULL,
    cover_photo_id uuid,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    CONSTRAINT projects_number_unique UNIQUE (org_id, number),
    FOREIGN KEY (org_id, lead_id) REFERENCES users
);
CREATE INDEX ON projects (org_id, changed_at, id);
CALL isolate_by_organization('projects');

CREATE TABLE project_members (
    org_id uuid NOT NULL,
    project_id uuid NOT NULL,
    user_id uuid NOT NULL,
    -- A pull from before this time receives the project's whole history.
    granted_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, project_id, user_id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, user_id) REFERENCES users
);
CREATE INDEX ON project_members (org_id, user_id);
CALL isolate_by_organization('project_members');
