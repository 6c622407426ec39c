CREATE TABLE templates (
    org_id uuid NOT NULL REFERENCES organizations,
    id uuid NOT NULL,
    name text NOT NULL,
    active boolean NOT NULL,
    version integer NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
);
CREATE INDEX ON templates (org_id, changed_at, id);
CALL isolate_by_organization('templates');

-- A version never changes, so a submission keeps the fields that its author saw.
CREATE TABLE template_versions (
    org_id uuid NOT NULL,
    template_id uuid NOT NULL,
    version integer NOT NULL,
    fields jsonb NOT NULL,
    PRIMARY KEY (org_id, template_id, version),
    FOREIGN KEY (org_id, template_id) REFERENCES templates
);
CALL isolate_by_organization('template_versions');

CREATE TABLE submissions (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    template_id uuid NOT NULL,
    template_version integer NOT NULL,
    template_name text NOT NULL,
    project_id uuid NOT NULL,
    user_id uuid NOT NULL,
    answers jsonb NOT NULL,
    photo_keys uuid[] NOT NULL,
    signature_key uuid,
    status text NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'approved', 'rejected')),
    reviewer_id uuid,
    review_comment text,
    reviewed_at timestamptz,
    submitted_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, template_id, template_version) REFERENCES template_versions,
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, user_id) REFERENCES users,
    FOREIGN KEY (org_id, reviewer_id) REFERENCES users
);
CREATE INDEX ON submissions (org_id, changed_at, id);
CALL isolate_by_organization('submissions');
