import { isIP } from 'node:net';
import { normalizeIP } from '@fastify/rate-limit';
import { isLocalAddress } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** Whose requests count together against a limit. */
export interface Visitor {
  address: string;
  /** Named by what seems to be a proxy, but may be the visitor. */
  isHearsay: boolean;
}

/** One IPv6 subscriber has a whole /64. */
export const subscriberAt = (ip: string) => normalizeIP(ip, 64);

function isNearby(ip: string) {
  const address = normalizeIP(ip, 128);
  return isLocalAddress(`//${address.includes(':') ? `[${address}]` : address}`);
}

/**
 * Until TRUST_PROXY says what stands in front, a caller on this machine or network that names another address is
 * taken for a proxy. Counting all of its visitors as one would let any of them use up everyone's tries.
 */
export function visitorOf({ ip, headers }: FastifyRequest, { isProxyKnown }: Settings): Visitor {
  const named = String(headers['x-forwarded-for']).split(',').at(-1)?.trim() ?? '';
  const isHearsay = !isProxyKnown && isIP(named) !== 0 && isNearby(ip);
  return { address: subscriberAt(isHearsay ? named : ip), isHearsay };
}
