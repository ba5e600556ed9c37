import { hash } from 'node:crypto';
import canonicalize from 'canonicalize';

/** Canonical JSON has one spelling, so anyone who holds an authorisation can work this out again. It never changes. */
export const fingerprintOf = (signed: object) => hash('sha256', canonicalize(signed) ?? '');
