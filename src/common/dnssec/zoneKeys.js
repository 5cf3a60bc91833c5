// From a trusted DS set to the zone's trusted keys (RFC 4035 §5.2).
import { ROOT } from '../wire/name.js';
import { digestLabel } from '../wire/registries/digests.js';
import { TYPE } from '../wire/registries/types.js';
import { ALGORITHMS, DIGESTS, SHA1_DIGEST } from './algorithms.js';
import * as bogus from './explain/bogus.js';
import { strippedByResolver, subQueryFailed, unsupportedDs } from './explain/indeterminate.js';
import { digestOf, dsText, readKey } from './keys.js';
import { findRRset } from './rrsets.js';
import { verifyRRset } from './signatures.js';

const MAX_LISTED = 12;

const isSupported = (ds) => Boolean(ALGORITHMS[ds.algorithm] && DIGESTS[ds.digestType]);
const sameKey = (a, b) => a.keyTag === b.keyTag && a.algorithm === b.algorithm;

/** Why a DS record plays no part, if it does not. */
function reasonToSkip(ds, dsSet) {
  if (!isSupported(ds)) return 'has an algorithm or digest that is not supported';
  const isStronger = (other) => other.digestType !== SHA1_DIGEST && sameKey(ds, other) && isSupported(other);
  if (ds.digestType === SHA1_DIGEST && dsSet.some(isStronger)) {
    return 'is ignored: the same key has a stronger digest than SHA-1 (RFC 4509 §3)';
  }
  return undefined;
}

const vouchesFor = (ds, key) => sameKey(ds, key) && digestOf(key, ds.digestType) === ds.digest;

const vouchedBeforeRevocation = (ds, key) =>
  ds.keyTag === key.unrevokedTag && digestOf(key, ds.digestType, key.unrevoked) === ds.digest;

function matchDs(ds, dsSet, keys) {
  const skipped = reasonToSkip(ds, dsSet);
  if (skipped) return { ds, skipped };
  const key = keys.find((candidate) => candidate.canSign && vouchesFor(ds, candidate));
  const revoked = keys.find(
    (candidate) =>
      candidate.isRevoked && (vouchesFor(ds, candidate) || vouchedBeforeRevocation(ds, candidate)),
  );
  return { ds, key, revoked };
}

async function fetchKeys(walk, name) {
  const entry = await walk.queries.need(name, TYPE.DNSKEY).done;
  const step = { zone: name, action: 'dnskey-verify', subject: entry.title, source: entry };
  if (entry.problem) throw walk.endAt(step, subQueryFailed(name, entry));
  const rrset = findRRset(entry.response.answer, name, TYPE.DNSKEY);
  if (name === ROOT && !rrset?.signatures.length) throw walk.endAt(step, strippedByResolver());
  const keys = rrset?.records.map(readKey) ?? [];
  const listed = keys.slice(0, MAX_LISTED);
  walk.servedKeys.set(
    name,
    listed.map(({ keyTag, algorithm, role, isRevoked }) => ({ keyTag, algorithm, role, isRevoked })),
  );
  return { rrset, keys, source: entry };
}

function matchStep(zone, { ds, key, revoked, skipped }, source) {
  const subject = `${zone.isAnchor ? 'Trust anchor' : 'DS'} ${ds.keyTag}`;
  const found =
    (key && `matches ${key.role} ${key.keyTag} by digest ${digestLabel(ds.digestType)}`) ??
    skipped ??
    (revoked ? `is for a revoked key, now tagged ${revoked.keyTag}` : 'matches no served key');
  const step = {
    zone: zone.name,
    action: 'ds-match',
    subject,
    keyTag: ds.keyTag,
    algorithm: ds.algorithm,
    source,
  };
  const records = [key ?? revoked].filter(Boolean).map(({ record }) => record);
  return { ...step, records, evidence: { ds: dsText(zone.name, ds) }, detail: `${subject} ${found}.` };
}

/** Lists the DS records, matches first. Those that `failed` takes come last, as the cause. */
function listMatches(walk, zone, matches, source, failed = () => false) {
  const resultOf = (match) => (match.key ? 'pass' : failed(match) ? 'fail' : 'skip');
  for (const result of ['pass', 'skip', 'fail']) {
    for (const match of matches.filter((each) => resultOf(each) === result).slice(0, MAX_LISTED)) {
      walk.addStep({ ...matchStep(zone, match, source), result });
    }
  }
}

/**
 * Gives the trusted zone `{ name, keys, algorithms }`, or throws a Finding.
 * `dsSet` holds `{ keyTag, algorithm, digestType, digest }`, from the parent or the trust anchors.
 */
export async function trustZone(walk, name, dsSet, { isAnchor = false } = {}) {
  const zone = { name, isAnchor };
  if (!dsSet.some(isSupported)) {
    listMatches(
      walk,
      zone,
      dsSet.map((ds) => matchDs(ds, dsSet, [])),
    );
    throw unsupportedDs(name, dsSet);
  }
  const { rrset, keys, source } = await fetchKeys(walk, name);
  zone.keys = keys;
  const matches = dsSet.map((ds) => matchDs(ds, dsSet, keys));
  const usable = matches.filter(({ skipped }) => !skipped);
  const entryKeys = [...new Set(usable.map(({ key }) => key).filter(Boolean))];
  if (entryKeys.length === 0) {
    listMatches(walk, zone, matches, source, ({ skipped }) => !skipped);
    const revoked = usable.find((match) => match.revoked)?.revoked;
    throw revoked
      ? bogus.revokedKey(zone, revoked)
      : bogus.noMatchingKey(
          zone,
          usable.map(({ ds }) => ds),
        );
  }

  // An anchor outlives its key, so one whose key is gone demands nothing. A parent's DS does.
  const demanding = isAnchor ? entryKeys : usable.map(({ ds }) => ds);
  zone.algorithms = [...new Set(demanding.map(({ algorithm }) => algorithm))];
  listMatches(walk, zone, matches, source);
  await verifyRRset(walk, zone, rrset, { keys: entryKeys, action: 'dnskey-verify' });
  return zone;
}
