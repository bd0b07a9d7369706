-- Suspends the account that owns a dog, and switches the dog to NAP, erasing its position.
-- Variables: dog_id.
\ir include/setup.sql

WITH switch_to_nap AS (
    UPDATE wag_statuses
    SET state = 'nap', lat = NULL, lng = NULL, accuracy_m = NULL, note = NULL,
        auth_session_id = NULL, started_at = NULL, ends_at = NULL, updated_at = now()
    WHERE dog_id = :'dog_id'
)
UPDATE users
SET suspended_at = coalesce(suspended_at, now())
FROM dogs
WHERE dogs.id = :'dog_id' AND users.id = dogs.owner_id
RETURNING
    pg_temp.sanitize_text(dogs.name) AS name,
    pg_temp.sanitize_text(auth_id) AS owner,
    date_trunc('second', suspended_at) AS suspended_at;
\ir include/require_one_row.sql
