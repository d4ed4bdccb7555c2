-- +goose Up
CREATE TABLE routes (
    org_id     uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    id         uuid NOT NULL,
    name       text NOT NULL,
    type       text NOT NULL CHECK (type IN ('morning', 'afternoon')),
    -- A route is always read and written with all of its stops.
    stops      jsonb NOT NULL,
    schedule   jsonb,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
);

CREATE TABLE trips (
    org_id             uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    id                 uuid NOT NULL,
    route_id           uuid,
    name               text NOT NULL,
    type               text NOT NULL CHECK (type IN ('morning', 'afternoon')),
    driver_id          uuid NOT NULL,
    former_drivers     jsonb NOT NULL DEFAULT '[]',
    date               date NOT NULL,
    planned_start      text NOT NULL,
    state              text NOT NULL CHECK (state IN ('Scheduled', 'InProgress', 'Completed', 'Cancelled')),
    -- InProgress, or Cancelled with a passenger on board.
    is_open            boolean NOT NULL DEFAULT false,
    stop_snapshot      jsonb NOT NULL,
    -- The date for which the route's schedule created the trip. It stays when the trip is moved.
    schedule_date      date,
    is_driver_changed  boolean NOT NULL DEFAULT false,
    is_start_changed   boolean NOT NULL DEFAULT false,
    is_downloaded      boolean NOT NULL DEFAULT false,
    passenger_changes  jsonb NOT NULL DEFAULT '[]',
    passenger_removals jsonb NOT NULL DEFAULT '[]',
    start_client_id    uuid,
    started_at         timestamptz,
    end_client_id      uuid,
    ended_at           timestamptz,
    vehicle_checked_at timestamptz,
    cancelled_at       timestamptz,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, route_id) REFERENCES routes,
    FOREIGN KEY (org_id, driver_id) REFERENCES users
);
CREATE UNIQUE INDEX trips_one_in_progress ON trips (org_id, driver_id) WHERE state = 'InProgress';
CREATE UNIQUE INDEX trips_one_per_schedule_date ON trips (org_id, schedule_date, route_id);
CREATE INDEX ON trips (org_id, date DESC, planned_start, id);
CREATE INDEX ON trips (org_id, driver_id, date);
CREATE INDEX ON trips (org_id, route_id, date);
CREATE INDEX ON trips (org_id, driver_id) WHERE is_open;

CREATE TABLE passenger_trip_statuses (
    org_id                uuid NOT NULL,
    trip_id               uuid NOT NULL,
    passenger_id          uuid NOT NULL,
    status                text NOT NULL CHECK (status IN ('Pending', 'PickedUp', 'DroppedOff', 'Absent')),
    pickup_at             timestamptz,
    pickup_method         text,
    dropoff_at            timestamptz,
    dropoff_method        text,
    dropoff_place         text,
    dropoff_location      text,
    received_by           text,
    absent_at             timestamptz,
    absent_reason         text,
    absent_note           text,
    handover_failed_at    timestamptz,
    pickup_failure_count  integer NOT NULL DEFAULT 0,
    dropoff_failure_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (org_id, trip_id, passenger_id),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips ON DELETE CASCADE,
    FOREIGN KEY (org_id, passenger_id) REFERENCES passengers
);
-- The planner also uses this index to find one status. Without trip_id that reads the passenger's whole history.
CREATE INDEX ON passenger_trip_statuses (org_id, passenger_id, trip_id);
