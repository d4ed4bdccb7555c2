import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { PrerequisiteError } from './prerequisite-error';

const postgresUrl =
  process.env.POSTGRES_URL ??
  'postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable';

async function runQuery(
  text: string,
  values: string[] = [],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: postgresUrl,
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new PrerequisiteError(
      `Start PostgreSQL at ${new URL(postgresUrl).host}, or set POSTGRES_URL to a server and a role that may create databases (${String(error)}).`,
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(name: string): string {
  const url = new URL(postgresUrl);
  url.pathname = name;
  return url.href;
}

/** Resolves to whether the database was missing. */
export async function createDatabaseIfMissing(name: string): Promise<boolean> {
  const { rowCount } = await runQuery(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runQuery(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
  return rowCount === 0;
}

export async function dropDatabase(name: string): Promise<void> {
  await runQuery(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}
