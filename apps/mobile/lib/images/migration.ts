// Gives images their tables, and moves a logo's bytes there from the settings and from the queue.
import { firstFormatLogoId, type ImageShape, withFormat } from '@sales-proposal/core';
import { toByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Sql } from '@/lib/database/sql';

interface FirstFormatLogo {
  uri: string;
  shape: ImageShape;
}

async function keep(sql: Sql, id: string, { uri, shape }: FirstFormatLogo) {
  const [, type = 'image/png', base64 = ''] = /^data:(.+?);base64,(.*)$/.exec(uri) ?? [];
  for (const size of ['small', 'large'])
    await sql.run`
      INSERT INTO imageCopies (id, size, purpose, width, height, backing, keptAt, type, bytes)
      VALUES (${id}, ${size}, 'logo', ${shape.width}, ${shape.height}, ${shape.backing}, '', ${type},
        ${toByteArray(base64)})`;
}

async function keepForUpload(sql: Sql, logo: FirstFormatLogo) {
  const id = randomUUID();
  await keep(sql, id, logo);
  await sql.run`INSERT INTO uploads (id) VALUES (${id})`;
  return id;
}

async function takeSetting<Value>(sql: Sql, name: string) {
  const [row] = await sql.all<{ value: string }>`DELETE FROM settings WHERE name = ${name} RETURNING value`;
  return row && (JSON.parse(row.value) as Value);
}

async function moveSavedLogo(sql: Sql) {
  const saved = await takeSetting<{ url: string; uri: string }>(sql, 'logo');
  if (!saved) return;
  const [brand] = await sql.all<{ shape: string }>`
    SELECT record -> 'logoShape' AS shape FROM confirmed WHERE kind = 'provider' AND record ->> 'logoUrl' = ${saved.url}`;
  if (brand)
    await keep(sql, firstFormatLogoId(saved.url), {
      uri: saved.uri,
      shape: JSON.parse(brand.shape) as ImageShape,
    });
}

/** Each becomes a change to the brand. That is another request, so it takes a new key. */
async function moveQueuedLogos(sql: Sql) {
  const rows = await sql.all<{ position: number; change: string }>`
    SELECT position, change FROM queue WHERE kind = 'logo'`;
  for (const { position, change } of rows) {
    const { body: logo, ...target } = JSON.parse(change) as { body: FirstFormatLogo | null };
    const body = withFormat({ logoId: logo && (await keepForUpload(sql, logo)) });
    await sql.run`
      UPDATE queue SET kind = 'provider', key = ${randomUUID()}, sent = refusal IS NOT NULL,
        change = ${JSON.stringify({ ...target, kind: 'provider', body })}
      WHERE position = ${position}`;
  }
}

async function moveUnfinishedLogo(sql: Sql) {
  const logo = await takeSetting<FirstFormatLogo>(sql, 'unfinishedLogo');
  if (!logo) return;
  const typed = {
    ...(await takeSetting<object>(sql, 'unfinishedBrand')),
    logoId: await keepForUpload(sql, logo),
  };
  await sql.run`INSERT INTO settings (name, value) VALUES ('unfinishedBrand', ${JSON.stringify(typed)})`;
}

export async function keepImagesApart(sqlite: SQLiteDatabase, sql: Sql) {
  await sqlite.execAsync(`
  CREATE TABLE imageCopies (
    id TEXT NOT NULL, size TEXT NOT NULL, purpose TEXT NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL,
    backing TEXT NOT NULL, keptAt TEXT NOT NULL, type TEXT NOT NULL, bytes BLOB NOT NULL, PRIMARY KEY (id, size)
  );
  CREATE INDEX imageCopiesByAge ON imageCopies (size, keptAt, purpose, id);

  CREATE TABLE uploads (id TEXT PRIMARY KEY, refusal TEXT);
  `);
  await moveSavedLogo(sql);
  await moveQueuedLogos(sql);
  await moveUnfinishedLogo(sql);
}
