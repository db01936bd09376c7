import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** A local server, reached as the current user. */
export const DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/fullchair_dev`;

/** Another database on the same server. */
export function siblingDatabase(name: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: name }).href;
}

function getQuotedName(url: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

/** Runs `statement` in the `postgres` database of the server at `url`. */
async function runAdminStatement(url: string, statement: string): Promise<void> {
  const client = new Client(Object.assign(new URL(url), { pathname: 'postgres' }).href);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const UNKNOWN_DATABASE = '3D000';

export async function ensureDatabase(url: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().then(
      () => client.end(),
      (error: NodeJS.ErrnoException) => {
        if (error.code !== UNKNOWN_DATABASE) throw error;
        return runAdminStatement(
          url,
          `create database ${getQuotedName(url)} template template0 encoding 'UTF8'`,
        );
      },
    );
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Can't use PostgreSQL at ${new URL(url).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL, such as postgres://user:password@127.0.0.1:5432/fullchair_dev.',
    );
  }
}

export function dropDatabase(url: string): Promise<void> {
  return runAdminStatement(url, `drop database if exists ${getQuotedName(url)} with (force)`);
}

export function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  const [source, target] = [getQuotedName(sourceUrl), getQuotedName(targetUrl)];
  return runAdminStatement(
    targetUrl,
    `create database ${target} template ${source} strategy file_copy`,
  );
}
