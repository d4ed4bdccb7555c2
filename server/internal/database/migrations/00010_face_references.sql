-- +goose Up
-- An embedding is comparable only with others from the same weights. A change of
-- weights needs a migration that deletes these rows and the passengers' consent.
CREATE TABLE face_references (
    org_id       uuid NOT NULL,
    passenger_id uuid NOT NULL,
    embedding    jsonb NOT NULL,
    PRIMARY KEY (org_id, passenger_id),
    FOREIGN KEY (org_id, passenger_id) REFERENCES passengers ON DELETE CASCADE
);
