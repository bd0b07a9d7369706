-- Lists the dogs that the most owners have reported or blocked.
-- Variables: limit (optional, default 20).
\ir include/setup.sql

\if :{?limit}
\else
    \set limit 20
\endif

WITH report_counts AS (
    SELECT
        reported_dog AS dog_id,
        -- One owner's repeated reports count once. A report from a deleted account has no user_id.
        count(DISTINCT coalesce(user_id, id)) AS reporter_count,
        count(*) FILTER (WHERE status <> 'closed') AS open_report_count
    FROM feedback
    WHERE reported_dog IS NOT NULL
    GROUP BY reported_dog
),
block_counts AS (
    SELECT blocked_dog AS dog_id, count(*) AS block_count FROM blocks GROUP BY blocked_dog
)
SELECT
    dog_id,
    pg_temp.sanitize_text(dogs.name) AS name,
    pg_temp.sanitize_text(users.auth_id) AS owner,
    coalesce(reporter_count, 0) AS reporter_count,
    coalesce(open_report_count, 0) AS open_report_count,
    coalesce(block_count, 0) AS block_count,
    date_trunc('second', users.suspended_at) AS suspended_at
FROM report_counts
FULL JOIN block_counts USING (dog_id)
JOIN dogs ON dogs.id = dog_id
JOIN users ON users.id = dogs.owner_id
ORDER BY coalesce(reporter_count, 0) + coalesce(block_count, 0) DESC, reporter_count DESC, dog_id
LIMIT :'limit';
