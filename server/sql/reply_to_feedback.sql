-- Stores the team's reply, replacing an earlier one, and marks it unread for the note's author.
-- Variables: feedback_id, reply.
\ir include/setup.sql

SELECT :'reply' !~ '\S' AS is_reply_blank \gset
\if :is_reply_blank
    DO $$ BEGIN RAISE 'reply must not be blank'; END $$;
\endif

UPDATE feedback
SET status = 'replied', reply = btrim(:'reply'), replied_at = now(), has_unread_reply = true
WHERE id = :'feedback_id'
RETURNING id AS feedback_id, status, pg_temp.sanitize_text(reply) AS reply;
\ir include/require_one_row.sql
