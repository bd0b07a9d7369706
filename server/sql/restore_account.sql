-- Ends the suspension of the account that owns a dog. The dog stays on NAP.
-- Variables: dog_id.
\ir include/setup.sql

UPDATE users
SET suspended_at = NULL
FROM dogs
WHERE dogs.id = :'dog_id' AND users.id = dogs.owner_id
RETURNING pg_temp.sanitize_text(dogs.name) AS name, pg_temp.sanitize_text(auth_id) AS owner;
\ir include/require_one_row.sql
