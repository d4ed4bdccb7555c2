-- +goose Up
CREATE TABLE notices (
    org_id           uuid NOT NULL,
    trip_id          uuid NOT NULL,
    passenger_id     uuid NOT NULL,
    kind             text NOT NULL,
    user_id          uuid NOT NULL,
    id               uuid NOT NULL DEFAULT gen_random_uuid(),
    trip_type        text NOT NULL,
    trip_date        date NOT NULL,
    at               timestamptz NOT NULL,
    dropoff_place    text,
    dropoff_location text,
    received_by      text,
    delay_minutes    integer,
    created_at       timestamptz NOT NULL,
    read_at          timestamptz,
    -- The key makes each notice unique for its reader.
    PRIMARY KEY (org_id, trip_id, passenger_id, kind, user_id),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips ON DELETE CASCADE,
    FOREIGN KEY (org_id, user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON notices (org_id, user_id, at, id);

CREATE TABLE outbox_entries (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id        uuid NOT NULL,
    user_id       uuid NOT NULL,
    -- A notice is worded at delivery. Any other mail is stored as text.
    notice_id     uuid,
    mail          jsonb,
    attempt_count integer NOT NULL DEFAULT 0,
    due_at        timestamptz NOT NULL,
    created_at    timestamptz NOT NULL,
    CHECK ((notice_id IS NULL) <> (mail IS NULL)),
    FOREIGN KEY (org_id, user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON outbox_entries (due_at, id);
