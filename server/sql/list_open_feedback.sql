-- Lists the notes that are not closed: Safety first, then unanswered, then oldest.
-- Variables: limit (optional, default 20).
\ir include/setup.sql

\if :{?limit}
\else
    \set limit 20
\endif

SELECT
    feedback.id AS feedback_id,
    concat_ws(', ', topic, status) AS state,
    date_trunc('second', feedback.created_at) AS created_at,
    coalesce(pg_temp.sanitize_text(users.auth_id), '(deleted account)') AS author,
    pg_temp.sanitize_text(concat_ws(' on ', app_version, platform)) AS app,
    pg_temp.sanitize_text(body) AS body,
    pg_temp.get_file_path(screenshot_id) AS screenshot,
    report_subject || ', ' || report_reason AS report,
    reported_dog AS dog_id,
    reported_post AS post_id,
    pg_temp.sanitize_text(reported_text) AS reported_text,
    pg_temp.get_file_path(
        CASE report_subject WHEN 'post' THEN posts.image_id ELSE dogs.photo_id END
    ) AS reported_photo,
    pg_temp.sanitize_text(reply) AS reply
FROM feedback
LEFT JOIN users ON users.id = feedback.user_id
LEFT JOIN dogs ON dogs.id = feedback.reported_dog
LEFT JOIN posts ON posts.id = feedback.reported_post
WHERE status <> 'closed'
ORDER BY topic IS DISTINCT FROM 'safety', status = 'replied', feedback.created_at
LIMIT :'limit';
