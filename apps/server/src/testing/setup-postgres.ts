import { startPostgres } from '../../../../scripts/lib/postgres';

/** One PostgreSQL server for the run. Each test server gets a database of its own in it. */
export default async function setup(project) {
  const postgres = await startPostgres();
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
}
