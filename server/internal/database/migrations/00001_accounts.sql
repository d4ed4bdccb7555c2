-- +goose Up
CREATE TABLE organisations (
    id               uuid PRIMARY KEY,
    name             text NOT NULL,
    timezone         text NOT NULL,
    phone            text NOT NULL DEFAULT '',
    centre           jsonb,
    max_ride_minutes integer NOT NULL DEFAULT 60,
    closure_dates    jsonb NOT NULL DEFAULT '[]',
    created_at       timestamptz NOT NULL
);

CREATE TABLE users (
    org_id                uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    id                    uuid NOT NULL,
    email                 text NOT NULL,
    display_name          text NOT NULL,
    role                  text NOT NULL CHECK (role IN ('driver', 'coordinator', 'family')),
    phone                 text NOT NULL DEFAULT '',
    language              text NOT NULL DEFAULT 'en',
    email_enabled         boolean NOT NULL DEFAULT true,
    disabled_notice_kinds jsonb NOT NULL DEFAULT '[]',
    push_id               text,
    active                boolean NOT NULL DEFAULT true,
    deleted               boolean NOT NULL DEFAULT false,
    PRIMARY KEY (org_id, id),
    CONSTRAINT users_email_unique UNIQUE (email, org_id)
);

CREATE TABLE sessions (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    user_id    uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON sessions (org_id, user_id);

-- A code belongs to an address, which may be in no organisation yet.
-- Rows outlive their code because the hourly and daily limits count them.
CREATE TABLE sign_in_codes (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email         text NOT NULL,
    code_hash     bytea NOT NULL,
    created_at    timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    used          boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sign_in_codes (email, created_at);
