-- Roles are cluster-wide: another database, or a parallel migration, may have created this one.
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'chalkline_tenant') THEN
        CREATE ROLE chalkline_tenant NOLOGIN NOBYPASSRLS;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

DO $$
BEGIN
    -- From PostgreSQL 16, membership alone does not permit SET ROLE.
    IF NOT pg_has_role('chalkline_tenant',
        CASE WHEN current_setting('server_version_num')::int >= 160000 THEN 'SET' ELSE 'MEMBER' END) THEN
        GRANT chalkline_tenant TO CURRENT_USER;
    END IF;
EXCEPTION WHEN unique_violation THEN NULL;
END $$;

-- A reused connection returns '' for an unset setting.
CREATE FUNCTION get_current_org_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('chalkline.org_id', true), '')::uuid;

-- Gives the tenant role access to the current organization's rows of a table, and to no others.
CREATE PROCEDURE isolate_by_organization(table_name regclass, org_column name DEFAULT 'org_id') LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
    EXECUTE format('CREATE POLICY organization_isolation ON %s USING (%I = get_current_org_id())', table_name, org_column);
    EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO chalkline_tenant', table_name);
END $$;

CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    time_zone text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- The changed_at of the latest write transaction. It rises strictly, in commit order.
    clock timestamptz(3) NOT NULL DEFAULT now()
);
CALL isolate_by_organization('organizations', 'id');

CREATE TABLE users (
    org_id uuid NOT NULL REFERENCES organizations,
    id uuid NOT NULL,
    display_name text NOT NULL,
    email text CONSTRAINT users_email_unique UNIQUE,
    username text CONSTRAINT users_username_unique UNIQUE,
    personnel_number text,
    role text NOT NULL CHECK (role IN ('worker', 'lead', 'admin')),
    active boolean NOT NULL DEFAULT true,
    locale text,
    password_hash text,
    sign_in_code_hash text,
    sign_in_code_expires_at timestamptz,
    deletion_requested_at timestamptz,
    -- A pull from before this time answers with a reset.
    rights_changed_at timestamptz,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
);
CREATE INDEX ON users (org_id, changed_at, id);
CALL isolate_by_organization('users');

CREATE TABLE sessions (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    device_name text NOT NULL,
    push_token text,
    created_at timestamptz NOT NULL DEFAULT now(),
    refreshed_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users
);
CREATE INDEX ON sessions (org_id, user_id);
CREATE INDEX ON sessions (push_token);
CALL isolate_by_organization('sessions');

CREATE TABLE refresh_tokens (
    org_id uuid NOT NULL,
    session_id uuid NOT NULL,
    token_hash text NOT NULL UNIQUE,
    predecessor_hash text,
    PRIMARY KEY (org_id, session_id, token_hash),
    FOREIGN KEY (org_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CALL isolate_by_organization('refresh_tokens');

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);
