-- Fails the script when the preceding statement matched no row.
\if :ROW_COUNT
\else
    DO $$ BEGIN RAISE 'no row has the given id; nothing was changed'; END $$;
\endif
