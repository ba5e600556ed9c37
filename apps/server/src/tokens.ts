import { createHmac, hash, randomBytes } from 'node:crypto';

/** 32 URL-safe characters that hold 192 random bits. */
export const randomToken = () => randomBytes(24).toString('base64url');

export const isToken = (text: string) => /^[\w-]{32}$/.test(text);

/** Tokens that grant access are stored hashed, so a copy of the database grants none. */
export const hashToken = (token: string) => hash('sha256', token);

export const keyedHash = (secret: string, text: string) =>
  createHmac('sha256', secret).update(text).digest('hex');
