import { hash, verify } from '@node-rs/argon2';

/** Argon2id with 19 MiB and two passes: the library's defaults, and OWASP's advice. */
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));

export async function passwordMatches(passwordHash: string | undefined, password: string) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  // The same work for an unknown address, so that timing does not tell which addresses have accounts.
  await hashPassword(password);
  return false;
}
