import { createHmac, hash, randomInt } from 'node:crypto';

export const TOKEN_LENGTH = 32;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** 190 random bits, in letters and digits only, since chat apps cut or format a link at other marks. */
export const randomToken = () =>
  Array.from({ length: TOKEN_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

/** Tokens made by version 0.1.0 also hold "-" and "_". */
export const isToken = (text: string) => text.length === TOKEN_LENGTH && /^[\w-]+$/.test(text);

/** Tokens that grant access are stored hashed, so a copy of the database grants none. */
export const hashToken = (token: string) => hash('sha256', token);

export const keyedHash = (secret: string, text: string) =>
  createHmac('sha256', secret).update(text).digest('hex');
