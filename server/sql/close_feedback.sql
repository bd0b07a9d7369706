-- Takes a note off the open list. Its author sees it as Closed, with any reply.
-- Variables: feedback_id.
\ir include/setup.sql

UPDATE feedback
SET status = 'closed'
WHERE id = :'feedback_id'
RETURNING id AS feedback_id, status;
\ir include/require_one_row.sql
