import { createHmac, randomInt } from 'node:crypto';

import ipaddr from 'ipaddr.js';

import type { Caller } from '../callable';
import type { QuotaLimits } from './limits';

const MAX_SHARD_COUNT = 10;
const IPV6_SUBSCRIBER_PREFIX_LENGTH = 64;

export interface QuotaCaller extends Caller {
  installId: string;
}

export interface Counter {
  id: string;
  scope: 'caller' | 'address' | 'overall';
  limit: number;
}

interface CounterOptions {
  /** Separates the counters of one function and date from all others. */
  idPrefix: string;
  hashKey: string;
  limits: QuotaLimits;
}

/** An IPv6 subscriber can use any address in its prefix, so the prefix counts as one address. */
function normalizeAddress(address: string): string {
  if (!ipaddr.isValid(address)) return address;

  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  const cidr = `${address}/${IPV6_SUBSCRIBER_PREFIX_LENGTH}`;
  return ipaddr.IPv6.networkAddressFromCIDR(cidr).toString();
}

/** An overall limit is divided among shards, so that concurrent calls write different documents. */
function pickShard(overallLimit: number): { index: number; limit: number } {
  const shardCount = Math.max(1, Math.min(overallLimit, MAX_SHARD_COUNT));
  return { index: randomInt(shardCount), limit: Math.floor(overallLimit / shardCount) };
}

/** Returns the counters that one call increments. No id contains a uid, install id or address. */
export function getCounters(
  { uid, installId, address }: QuotaCaller,
  { idPrefix, hashKey, limits }: CounterOptions,
): Counter[] {
  function getHashedId(kind: string, value: string): string {
    const hash = createHmac('sha256', hashKey).update(`${idPrefix}:${value}`).digest('hex');
    return `${idPrefix}_${kind}_${hash}`;
  }

  const isGuest = uid === null;
  const shard = pickShard(isGuest ? limits.allGuests : limits.allAccounts);
  return [
    {
      id: isGuest ? getHashedId('install', installId) : getHashedId('account', uid),
      scope: 'caller',
      limit: limits.perCaller,
    },
    {
      id: getHashedId('address', normalizeAddress(address)),
      scope: 'address',
      limit: limits.perAddress,
    },
    {
      id: `${idPrefix}_${isGuest ? 'allGuests' : 'allAccounts'}_${shard.index}`,
      scope: 'overall',
      limit: shard.limit,
    },
  ];
}
