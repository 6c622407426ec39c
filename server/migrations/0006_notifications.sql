CREATE TABLE notifications (
    org_id uuid NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL,
    project_id uuid,
    type text NOT NULL,
    params jsonb NOT NULL,
    target_collection text NOT NULL,
    target_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users,
    FOREIGN KEY (org_id, project_id) REFERENCES projects
);
CREATE INDEX ON notifications (org_id, user_id, changed_at, id);
CALL isolate_by_organization('notifications');
