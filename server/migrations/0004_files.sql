CREATE TABLE media_objects (
    org_id uuid NOT NULL,
    storage_key uuid NOT NULL,
    uploaded_by uuid NOT NULL,
    mime_type text NOT NULL,
    size_bytes integer NOT NULL,
    -- Upright pixel size. Null unless the object is an image with variants.
    width integer,
    height integer,
    was_attached boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, storage_key),
    FOREIGN KEY (org_id, uploaded_by) REFERENCES users
);
CALL isolate_by_organization('media_objects');

CREATE TABLE media_references (
    org_id uuid NOT NULL,
    storage_key uuid NOT NULL,
    collection text NOT NULL,
    record_id uuid NOT NULL,
    PRIMARY KEY (org_id, storage_key, collection, record_id),
    FOREIGN KEY (org_id, storage_key) REFERENCES media_objects ON DELETE CASCADE
);
CREATE INDEX ON media_references (org_id, record_id);
CALL isolate_by_organization('media_references');

CREATE TABLE file_items (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    project_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('photo', 'document', 'note')),
    name text NOT NULL,
    storage_key uuid,
    mime_type text NOT NULL,
    size_bytes integer NOT NULL,
    width integer,
    height integer,
    note_text text,
    annotations jsonb NOT NULL,
    captured_at timestamptz,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, storage_key) REFERENCES media_objects,
    FOREIGN KEY (org_id, created_by) REFERENCES users
);
CREATE INDEX ON file_items (org_id, changed_at, id);
CREATE INDEX ON file_items (org_id, storage_key) WHERE storage_key IS NOT NULL;
CALL isolate_by_organization('file_items');

ALTER TABLE projects ADD FOREIGN KEY (org_id, cover_photo_id) REFERENCES file_items;
