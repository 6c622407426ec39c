-- Channels have no table: each is derived from its project or organization, and has its id.
ALTER TABLE organizations ADD COLUMN changed_at timestamptz;

CREATE TABLE messages (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    channel_id uuid NOT NULL CHECK (channel_id = coalesce(project_id, org_id)),
    project_id uuid,
    sender_id uuid NOT NULL,
    text text NOT NULL,
    attachment jsonb,
    sent_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    UNIQUE (org_id, channel_id, sent_at),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, sender_id) REFERENCES users
);
CREATE INDEX ON messages (org_id, changed_at, id);
CALL isolate_by_organization('messages');

CREATE TABLE channel_states (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    channel_id uuid NOT NULL CHECK (channel_id = coalesce(project_id, org_id)),
    project_id uuid,
    last_read_at timestamptz,
    muted boolean NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, user_id, channel_id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, user_id) REFERENCES users
);
CREATE INDEX ON channel_states (org_id, channel_id) WHERE muted;
CALL isolate_by_organization('channel_states');

CREATE UNIQUE INDEX notifications_one_per_channel ON notifications (org_id, target_id, user_id)
WHERE type = 'chat_message';
