import { execFileSync } from 'node:child_process';

import { API_PORT } from './environment';

type Variables = Record<string, string | number>;

const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///wagalong');
databaseUrl.pathname = `/wagalong_e2e_${API_PORT}`;

/** Runs `sql` in the test server's database. It refers to a variable as `:'name'`. */
export function executeSql(sql: string, variables: Variables = {}) {
  const variableOptions = Object.entries({ ...variables, ON_ERROR_STOP: 1 }).map(
    ([name, value]) => `--set=${name}=${value}`,
  );
  const options = ['--no-psqlrc', '--quiet', '--tuples-only', '--no-align', ...variableOptions];
  return execFileSync('psql', [...options, databaseUrl.href], {
    input: sql,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function queryRows(sql: string, variables: Variables = {}): Record<string, unknown>[] {
  const query = `WITH result AS (${sql}) SELECT coalesce(json_agg(result), '[]') FROM result`;
  return JSON.parse(executeSql(query, variables));
}

export function runOperatorScript(name: string, variables: Variables) {
  executeSql(`\\include server/sql/${name}.sql`, variables);
}
