-- One row per reminder sent, so that a defect is reminded once for each due date that it misses.
CREATE TABLE overdue_reminders (
    org_id uuid NOT NULL,
    defect_id uuid NOT NULL,
    due_date date NOT NULL,
    PRIMARY KEY (org_id, defect_id, due_date),
    FOREIGN KEY (org_id, defect_id) REFERENCES defects
);
CALL isolate_by_organization('overdue_reminders');

CREATE INDEX ON defects (org_id, due_date) WHERE status <> 'closed' AND due_date IS NOT NULL;
