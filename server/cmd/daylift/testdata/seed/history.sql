-- Completed copies of the open trip on "Route 1" of organisation orgID, one for each weekday from firstDaysAgo to
-- lastDaysAgo. One driver and 12 passengers hold the whole history, which is the worst case for their screens.
WITH copies AS (
    INSERT INTO trips (org_id, id, route_id, name, type, driver_id, date, planned_start, state, stop_snapshot, started_at, ended_at)
    SELECT org_id, gen_random_uuid(), route_id, name, type, driver_id, date - days_ago, planned_start, 'Completed', stop_snapshot,
        started_at - days_ago * interval '1 day', started_at - days_ago * interval '1 day' + interval '1 hour'
    FROM trips, generate_series(CAST(@firstDaysAgo AS integer), CAST(@lastDaysAgo AS integer), -1) AS days_ago
    WHERE org_id = @orgID AND is_open AND name = 'Route 1' AND extract(isodow FROM date - days_ago) <= 5
    RETURNING org_id, id AS trip_id, driver_id, stop_snapshot, started_at, ended_at
), rides AS (
    SELECT org_id, trip_id, driver_id, started_at, ended_at, stop.id AS stop_id, CAST(stop."passengerIds" ->> 0 AS uuid) AS passenger_id
    FROM copies, jsonb_to_recordset(stop_snapshot) AS stop (id uuid, kind text, "passengerIds" jsonb)
    WHERE stop.kind = 'pickup'
), statuses AS (
    INSERT INTO passenger_trip_statuses (org_id, trip_id, passenger_id, status, pickup_at, pickup_method, dropoff_at, dropoff_method, dropoff_place)
    SELECT org_id, trip_id, passenger_id, 'DroppedOff', started_at, 'qr', ended_at, 'qr', 'centre' FROM rides
)
INSERT INTO verification_events (org_id, client_id, id, trip_id, passenger_id, driver_id, stop_id, action, method, result, lat, lng, at, received_at)
SELECT org_id, gen_random_uuid(), gen_random_uuid(), trip_id, passenger_id, driver_id, stop_id, action, 'qr', 'success', 42.37, -71.11, at, at
FROM rides, LATERAL (VALUES ('pickup', started_at), ('dropoff', ended_at)) AS scans (action, at)
