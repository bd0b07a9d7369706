-- Deletes a post and makes its photo unreadable. The server's cleanup job deletes the files.
-- Variables: post_id.
\ir include/setup.sql

WITH removed_post AS (
    DELETE FROM posts WHERE id = :'post_id' RETURNING id, dog_id, image_id, caption
)
UPDATE media
SET is_removed = true
FROM removed_post
WHERE media.id = removed_post.image_id
RETURNING removed_post.id AS post_id, dog_id, pg_temp.sanitize_text(caption) AS caption;
\ir include/require_one_row.sql
