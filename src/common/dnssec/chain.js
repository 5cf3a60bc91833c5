// Follows trust down from an anchor, one zone cut at a time.
import { toHex } from '../wire/bytes.js';
import { ROOT, countLabels, isWithin, namesBetween } from '../wire/name.js';
import { TYPE } from '../wire/registries/types.js';
import { readProof, verifyProof } from './denial.js';
import { noAnchor, subQueryFailed } from './explain/indeterminate.js';
import { unsignedDelegation } from './explain/insecure.js';
import { proveNoDs } from './proofs.js';
import { findRRset, isSignedBy } from './rrsets.js';
import { verifyRRset } from './signatures.js';
import { trustZone } from './zoneKeys.js';

const LIKELY_CUT_DEPTH = 3;

/**
 * Where a link's chain starts and ends: the closest anchor, and the signer or else the owner.
 * A signer above the anchor does not count, or it could lead around the anchor.
 */
function routeOf(walk, { home, signer, from = home }) {
  const anchor = [ROOT, ...namesBetween(ROOT, from)]
    .reverse()
    .find((name) => walk.anchors.some(({ owner }) => owner === name));
  if (!anchor) return undefined;
  return { anchor, target: [signer, home, anchor].find((name) => name && isWithin(name, anchor)) };
}

/** Asks at once for all that the links' chains may need, the likeliest first. */
export function guessQueries(walk, links) {
  const guesses = [];
  for (const link of links.filter(({ home }) => home)) {
    const route = routeOf(walk, link);
    if (!route) continue;
    guesses.push({ name: route.anchor, type: TYPE.DNSKEY, rank: 0 });
    for (const name of namesBetween(route.anchor, route.target)) {
      const depth = countLabels(name);
      const rank = name === link.signer ? 1 : depth;
      // A deep name is seldom a cut, and only its DS answer can say so.
      guesses.push(
        { name, type: TYPE.DS, rank },
        { name, type: TYPE.DNSKEY, rank: rank > LIKELY_CUT_DEPTH ? 2 * rank : rank },
      );
    }
  }
  walk.queries.guess(guesses.sort((a, b) => a.rank - b.rank));
}

/** What an answered DS query claims about its name, on the word of `zone`. */
function readClaim(walk, zone, { name, response }) {
  const ds = findRRset(response.answer, name, TYPE.DS);
  if (ds) return { name, ds, isCut: true, isSigned: isSignedBy(ds, zone.name) };
  // With an alias in the answer, any proof is about the alias's target.
  if (response.answer.length > 0) return { name };
  const proof = readProof(walk, zone, response, (chain) => proveNoDs(chain, name));
  const isCut = proof.isDelegation || proof.outcome === 'opt-out';
  return {
    name,
    proof,
    isCut,
    isSigned: proof.signed.length > 0,
    isProven: proof.outcome !== 'unproven' && !proof.costly,
  };
}

/**
 * The claim that settles where `zone` ends on the way to the last of `names`. Any cut that the
 * zone signs for will do, so a slow or failed query about a name in between holds nothing up.
 */
async function findClaim(walk, zone, names) {
  const entries = names.map((name) => walk.queries.entry(name, TYPE.DS));
  const claims = [];
  for (;;) {
    for (const [at, entry] of entries.entries()) {
      if (!entry.response || claims[at]) continue;
      const claim = (claims[at] = readClaim(walk, zone, entry));
      if (claim.isCut && (claim.isSigned || at === 0)) return claim;
      if (at === names.length - 1 && claim.isProven && claim.isSigned) return claim;
    }
    const pending = entries.filter(({ response, problem }) => !response && !problem);
    if (pending.length === 0) break;
    walk.queries.need(pending[0].name, TYPE.DS);
    await Promise.race(pending.map(({ done }) => done));
  }
  for (const [at, entry] of entries.entries()) {
    if (entry.problem) {
      throw walk.endAt(
        { zone: entry.name, action: 'ds-match', subject: entry.title, source: entry },
        subQueryFailed(zone.name, entry),
      );
    }
    if (claims[at].isCut || claims[at].proof?.costly) return claims[at];
  }
  return undefined;
}

async function crossCut(walk, parent, { name, ds, proof }) {
  if (ds) {
    await verifyRRset(walk, parent, ds);
    return trustZone(
      walk,
      name,
      ds.records.map(({ data }) => ({ ...data, digest: toHex(data.digest) })),
    );
  }
  await verifyProof(walk, parent, proof);
  const records = proof.facts.flatMap(({ rrset }) => rrset.records);
  const step = {
    zone: name,
    action: 'delegation-insecure',
    subject: 'No DS',
    result: 'pass',
    records,
    source: proof.source,
  };
  throw walk.endAt(step, unsignedDelegation(parent.name, name, proof.outcome === 'opt-out'));
}

function once(walk, name, enter) {
  if (!walk.zones.has(name)) walk.zones.set(name, enter());
  return walk.zones.get(name);
}

/** The trusted zone that holds a link's data. Throws a Finding where trust ends above it. */
export async function zoneOf(walk, link) {
  const route = routeOf(walk, link);
  if (!route) throw noAnchor(link.name);
  const anchors = walk.anchors.filter(({ owner }) => owner === route.anchor);
  let zone = await once(walk, route.anchor, () => trustZone(walk, route.anchor, anchors, { isAnchor: true }));

  while (zone.name !== route.target) {
    const names = namesBetween(zone.name, route.target);
    const known = names.find((name) => walk.zones.has(name));
    const claim = known ? { name: known, isCut: true } : await findClaim(walk, zone, names);
    if (!claim?.isCut) {
      if (claim) await verifyProof(walk, zone, claim.proof);
      return zone;
    }
    const parent = zone;
    zone = await once(walk, claim.name, () => crossCut(walk, parent, claim));
  }
  return zone;
}
