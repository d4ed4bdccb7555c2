-- +goose Up
CREATE TABLE verification_events (
    org_id           uuid NOT NULL,
    client_id        uuid NOT NULL,
    id               uuid NOT NULL,
    trip_id          uuid NOT NULL,
    passenger_id     uuid NOT NULL,
    driver_id        uuid NOT NULL,
    stop_id          uuid,
    action           text NOT NULL,
    method           text NOT NULL,
    result           text NOT NULL,
    score            double precision,
    reason           text,
    absent_reason    text,
    received_by      text,
    dropoff_location text,
    lat              double precision,
    lng              double precision,
    at               timestamptz NOT NULL,
    received_at      timestamptz NOT NULL,
    flags            jsonb NOT NULL DEFAULT '[]',
    refusal_code     text,
    PRIMARY KEY (org_id, client_id),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips ON DELETE CASCADE,
    FOREIGN KEY (org_id, passenger_id) REFERENCES passengers,
    FOREIGN KEY (org_id, driver_id) REFERENCES users
);
CREATE INDEX ON verification_events (org_id, trip_id, at);
CREATE INDEX ON verification_events (org_id, trip_id) WHERE flags <> '[]' OR refusal_code IS NOT NULL;
CREATE INDEX ON verification_events (org_id, received_at) WHERE refusal_code IS NOT NULL;

CREATE TABLE driver_positions (
    org_id      uuid NOT NULL,
    trip_id     uuid NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    speed       double precision,
    stop_etas   jsonb NOT NULL DEFAULT '[]',
    at          timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, trip_id),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips ON DELETE CASCADE
);

CREATE TABLE trip_notes (
    org_id       uuid NOT NULL,
    id           uuid NOT NULL,
    trip_id      uuid NOT NULL,
    passenger_id uuid,
    author_id    uuid NOT NULL,
    text         text NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips ON DELETE CASCADE,
    FOREIGN KEY (org_id, passenger_id) REFERENCES passengers,
    FOREIGN KEY (org_id, author_id) REFERENCES users
);
CREATE INDEX ON trip_notes (org_id, trip_id);
