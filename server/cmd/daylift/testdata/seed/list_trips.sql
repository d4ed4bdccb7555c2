-- The ids that the clients need. Trips are ordered so that neighbours belong to different organisations.
SELECT trips.org_id, trips.id, trips.driver_id, trips.date, trips.stop_snapshot AS stops,
    coordinators.id AS coordinator_id,
    (
        SELECT user_id FROM family_links
        WHERE org_id = trips.org_id AND passenger_id = (stop_snapshot #>> '{0,passengerIds,0}')::uuid
    ) AS family_id,
    to_jsonb(ARRAY(
        SELECT qr_token FROM jsonb_array_elements(stop_snapshot) WITH ORDINALITY AS stop
        JOIN passengers ON passengers.org_id = trips.org_id AND passengers.id = (stop.value #>> '{passengerIds,0}')::uuid
        ORDER BY stop.ordinality
    )) AS qr_tokens
FROM trips JOIN users AS coordinators ON coordinators.org_id = trips.org_id AND role = 'coordinator'
WHERE is_open ORDER BY name, trips.org_id
