-- +goose Up
-- Alerts are derived from the records of a trip. Only what was done about one is stored.
CREATE TABLE alert_acknowledgements (
    org_id     uuid NOT NULL,
    trip_id    uuid NOT NULL,
    key        text NOT NULL,
    user_id    uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, trip_id, key),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips ON DELETE CASCADE,
    FOREIGN KEY (org_id, user_id) REFERENCES users
);

CREATE TABLE mailed_alerts (
    org_id  uuid NOT NULL,
    trip_id uuid NOT NULL,
    key     text NOT NULL,
    PRIMARY KEY (org_id, trip_id, key),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips ON DELETE CASCADE
);

-- The alert job looks for due trips across organisations.
CREATE INDEX ON trips (date) WHERE state = 'Scheduled';

CREATE TABLE face_matches (
    org_id       uuid NOT NULL,
    client_id    uuid NOT NULL,
    passenger_id uuid NOT NULL,
    driver_id    uuid NOT NULL,
    score        double precision NOT NULL,
    face_found   boolean NOT NULL DEFAULT true,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (org_id, client_id),
    FOREIGN KEY (org_id, passenger_id) REFERENCES passengers ON DELETE CASCADE,
    FOREIGN KEY (org_id, driver_id) REFERENCES users ON DELETE CASCADE
);
