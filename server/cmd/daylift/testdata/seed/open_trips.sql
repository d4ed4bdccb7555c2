-- 100 organisations with 50 trips in progress each. A trip has its own driver and route, and
-- 12 Pending passengers, each with a home stop and a family member.

-- The rows are consistent by construction, and their foreign key checks would take most of the time.
SET LOCAL session_replication_role = replica;

CREATE TEMPORARY TABLE organisation_keys AS
SELECT number AS org_number, gen_random_uuid() AS org_id FROM generate_series(1, 100) AS number;

CREATE TEMPORARY TABLE trip_keys AS
SELECT org_id, number AS route_number, gen_random_uuid() AS trip_id, gen_random_uuid() AS route_id, gen_random_uuid() AS driver_id,
    (now() - interval '30 minutes') AT TIME ZONE 'America/New_York' AS local_start
FROM organisation_keys, generate_series(1, 50) AS number;

CREATE TEMPORARY TABLE passenger_keys AS
SELECT org_id, trip_id, number AS stop_number, gen_random_uuid() AS passenger_id, gen_random_uuid() AS family_id,
    (route_number * 12 + number) || ' Alder Street, Linden MA 02139' AS address
FROM trip_keys, generate_series(1, 12) AS number;

INSERT INTO organisations (id, name, timezone, phone, centre, created_at)
SELECT org_id, 'Day Centre ' || org_number, 'America/New_York', '555 0100',
    '{"address": "1 Oak Street, Linden MA 02139", "lat": 42.3601234, "lng": -71.1012345}', now()
FROM organisation_keys;

INSERT INTO users (org_id, id, email, display_name, role, phone, push_id)
SELECT org_id, id, id || '@example.com', 'Alex Reyes', role, '555 0101', gen_random_uuid()
FROM (
    SELECT org_id, gen_random_uuid(), 'coordinator' FROM organisation_keys
    UNION ALL SELECT org_id, driver_id, 'driver' FROM trip_keys
    UNION ALL SELECT org_id, family_id, 'family' FROM passenger_keys
) AS people (org_id, id, role);

-- A session has the id of its user.
INSERT INTO sessions (org_id, id, user_id, expires_at) SELECT org_id, id, id, now() + interval '30 days' FROM users;

INSERT INTO passengers (org_id, id, name, driver_note, assistance, home_address, home_coordinates, contacts, attendance_days, qr_token)
SELECT org_id, passenger_id, 'Margaret Ellis ' || stop_number, 'Ring twice', '["walker"]', address, '{"lat": 42.3712345, "lng": -71.1123456}',
    '[{"name": "Fiona Ellis", "relationship": "Daughter", "phone": "555 0102", "email": ""}]',
    '["mon", "tue", "wed", "thu", "fri"]', md5(random()::text)
FROM passenger_keys;

INSERT INTO family_links (org_id, user_id, passenger_id) SELECT org_id, family_id, passenger_id FROM passenger_keys;

INSERT INTO routes (org_id, id, name, type, stops, updated_at)
SELECT org_id, route_id, 'Route ' || route_number, 'morning', home_stops || jsonb_build_object(
    'id', gen_random_uuid(), 'label', 'Day Centre', 'address', '1 Oak Street, Linden MA 02139', 'lat', 42.3601234, 'lng', -71.1012345,
    'kind', 'centre', 'passengerIds', '[]'::jsonb, 'plannedOffsetMinutes', 60
), now()
FROM trip_keys JOIN (
    SELECT trip_id, jsonb_agg(jsonb_build_object(
        'id', gen_random_uuid(), 'label', 'Margaret Ellis ' || stop_number, 'address', address,
        'lat', round((42.3 + random() / 10)::numeric, 7), 'lng', round((-71.1 + random() / 10)::numeric, 7),
        'kind', 'pickup', 'passengerIds', jsonb_build_array(passenger_id), 'plannedOffsetMinutes', (stop_number - 1) * 5
    ) ORDER BY stop_number) AS home_stops
    FROM passenger_keys GROUP BY trip_id
) AS stop_lists USING (trip_id);

INSERT INTO trips (org_id, id, route_id, name, type, driver_id, date, planned_start, state, is_open, stop_snapshot, start_client_id, started_at)
SELECT routes.org_id, trip_id, route_id, name, type, driver_id, local_start::date, to_char(local_start, 'HH24:MI'),
    'InProgress', true, stops, gen_random_uuid(), local_start AT TIME ZONE 'America/New_York'
FROM trip_keys JOIN routes ON routes.id = route_id;

INSERT INTO passenger_trip_statuses (org_id, trip_id, passenger_id, status)
SELECT org_id, trip_id, passenger_id, 'Pending' FROM passenger_keys;

-- Every vehicle approaches its seventh stop, and that family has been told.
INSERT INTO notices (org_id, trip_id, passenger_id, kind, user_id, trip_type, trip_date, at, created_at)
SELECT trip_keys.org_id, trip_id, passenger_id, 'stopNext', family_id, 'morning', local_start::date, now(), now()
FROM passenger_keys JOIN trip_keys USING (trip_id) WHERE stop_number = 7;
