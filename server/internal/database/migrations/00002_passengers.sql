-- +goose Up
CREATE TABLE passengers (
    org_id                uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    id                    uuid NOT NULL,
    name                  text NOT NULL,
    reference             text NOT NULL DEFAULT '',
    photo_version         text,
    notes                 text NOT NULL DEFAULT '',
    driver_note           text NOT NULL DEFAULT '',
    assistance            jsonb NOT NULL DEFAULT '[]',
    handover_required     boolean NOT NULL DEFAULT false,
    handover_required_changed_at timestamptz,
    home_address          text NOT NULL DEFAULT '',
    home_coordinates      jsonb,
    contacts              jsonb NOT NULL DEFAULT '[]',
    attendance_days       jsonb NOT NULL,
    qr_token              text UNIQUE,
    qr_token_changed_at   timestamptz,
    nfc_uid               text,
    nfc_uid_changed_at    timestamptz,
    face_consent_given_by text,
    face_consent_at       timestamptz,
    active                boolean NOT NULL DEFAULT true,
    PRIMARY KEY (org_id, id),
    CONSTRAINT passengers_nfc_uid_unique UNIQUE (org_id, nfc_uid)
);
CREATE UNIQUE INDEX passengers_reference_unique ON passengers (org_id, reference) WHERE active AND reference <> '';

CREATE TABLE family_links (
    org_id       uuid NOT NULL,
    user_id      uuid NOT NULL,
    passenger_id uuid NOT NULL,
    PRIMARY KEY (org_id, user_id, passenger_id),
    FOREIGN KEY (org_id, user_id) REFERENCES users ON DELETE CASCADE,
    FOREIGN KEY (org_id, passenger_id) REFERENCES passengers ON DELETE CASCADE
);
CREATE INDEX ON family_links (org_id, passenger_id);

CREATE TABLE planned_absences (
    org_id       uuid NOT NULL,
    id           uuid NOT NULL,
    passenger_id uuid NOT NULL,
    start_date   date NOT NULL,
    end_date     date NOT NULL CHECK (end_date >= start_date),
    period       text NOT NULL CHECK (period IN ('morning', 'afternoon', 'both')),
    note         text NOT NULL DEFAULT '',
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, passenger_id) REFERENCES passengers ON DELETE CASCADE
);
CREATE INDEX ON planned_absences (org_id, passenger_id, end_date);
