import { createInterface } from 'node:readline';
import { LIMITS, signUpSchema } from '@sales-proposal/core';
import { findAccounts, replacePassword } from '../accounts/store';
import { existingSqliteFile, openDatabase } from '../database/open';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

/** Reads a line without showing it. An argument would stay in the shell's history and the process list. */
async function askPassword() {
  const { isTTY } = process.stdin;
  const lines = createInterface({ input: process.stdin, terminal: isTTY });
  if (isTTY) console.error('Type the new password and press Enter. It will not show.');
  try {
    for await (const line of lines) return line;
  } finally {
    lines.close();
  }
}

export async function resetPassword(settings: Settings, typedEmail: string) {
  if (!settings.databaseUrl) existingSqliteFile(settings);
  const db = await openDatabase(settings);
  try {
    const email = signUpSchema.shape.email.safeParse(typedEmail).data;
    const [account] = email ? await findAccounts(db, email) : [];
    if (!account) throw new OperatorError('No account has that e-mail address. Check its spelling.');

    const password = signUpSchema.shape.password.safeParse(await askPassword()).data;
    if (!password)
      throw new OperatorError(
        `Nothing was changed. Use a password of ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters.`,
      );
    await replacePassword(db, account, password);
    console.log(`${account.email} has a new password, and is signed out everywhere.`);
  } finally {
    await db.destroy();
  }
}
