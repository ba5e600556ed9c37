import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { SERVICE_DEFAULTS } from '@sales-proposal/core';
import { startTestServer } from '@sales-proposal/server/testing';
import { sql } from 'kysely';
import { encode } from 'upng-js';
import { afterAll, afterEach, onTestFinished, vi } from 'vitest';
import { backup } from '../../../server/src/commands/backup';
import { restore } from '../../../server/src/commands/restore';
import { defaultDatabaseDirectory } from '../expo-sqlite';
import { startPhone } from './phone';

export const aService = (fields = {}) => ({
  ...SERVICE_DEFAULTS,
  name: 'Photo session',
  unitPrice: '2500.00',
  sortOrder: 1024,
  ...fields,
});

/** An image as the picker hands it over. It is as wide as the server makes logos, so its height tells it apart. */
export function anImage(height, purpose = 'photo') {
  const png = encode([new Uint8Array(512 * height * 4).fill(255).buffer], 512, height, 0);
  const file = { type: 'image/png', bytes: new Uint8Array(png) };
  return { purpose, width: 512, height, backing: 'none', files: { small: file, large: file } };
}

/** One real server for a test file, and phones that last as long as the test that asked for them. */
export async function serverWithPhones(options?) {
  const server = await startTestServer(options);
  // No test cuts the power, so none needs to wait for the disk.
  await sql`PRAGMA synchronous = OFF`.execute(server.context.db);
  afterEach(() => {
    vi.useRealTimers();
    server.clock.reset();
  });
  afterAll(async () => {
    await server.stop();
    rmSync(defaultDatabaseDirectory, { recursive: true });
  });

  async function newPhone(account, phoneOptions?) {
    const phone = await startPhone(server.url, account, phoneOptions);
    onTestFinished(phone.stop);
    return phone;
  }

  async function syncedPhone(account) {
    const phone = await newPhone(account);
    await phone.sync();
    return phone;
  }

  return {
    ...server,
    newPhone,
    syncedPhone,
    /** A new provider. `account` calls the server directly, as another device would. */
    async provider(brand?) {
      const account = await server.signUp(brand);
      return { account, phone: await syncedPhone(account) };
    },
    /** Backs the server up with the operator's command, and gives a function that restores that backup. */
    backUp() {
      const { settings } = server.context;
      const file = join(settings.dataDir, `${randomUUID()}.backup`);
      const log = vi.spyOn(console, 'log').mockReturnValue();
      onTestFinished(() => log.mockRestore());
      backup(settings, file);
      return () => restore(settings, file);
    },
    /** Stops the server's clock and the phones' at one time. */
    setTime(time) {
      server.clock.stopAt(time);
      vi.setSystemTime(time);
    },
  };
}
