\set ON_ERROR_STOP on
\set QUIET on
\set VERBOSITY terse
\encoding UTF8

-- Every line of a value is indented, so a user's text cannot imitate another field or record.
\pset expanded on
\pset format wrapped
\pset columns 80

-- Replaces the characters that a terminal would act on: controls except tab and newline, line
-- separators, and bidirectional overrides.
CREATE OR REPLACE FUNCTION pg_temp.sanitize_text(content text) RETURNS text
RETURN regexp_replace(
    content, '[\u0001-\u0008\u000b-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]', '�', 'g'
);

-- The photo's path below MEDIA_DIRECTORY, as in wagalong/media/storage.py.
CREATE OR REPLACE FUNCTION pg_temp.get_file_path(media_id uuid) RETURNS text
RETURN left(media_id::text, 2) || '/' || media_id || '-full.jpg';
