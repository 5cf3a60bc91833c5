import { algorithmLabel } from '../../wire/registries/algorithms.js';
import { digestLabel } from '../../wire/registries/digests.js';
import { RCODE, rcodeMeaning, rcodeName } from '../../wire/registries/rcodes.js';
import { Finding, WHO, list, plain, plainTitle } from './finding.js';

const indeterminate = (zone, reason, who, action) =>
  new Finding({ verdict: 'indeterminate', zone, reason, nextStep: { who, action } });

const ASK_RECURSIVE = 'Ask a recursive resolver, with RD on.';

export const subQueryFailed = (zone, entry) =>
  indeterminate(
    zone,
    `The walk’s query for ${plainTitle(entry)} failed: ${entry.problem}.`,
    WHO.resolver,
    'The resolver has to answer DS and DNSKEY queries. Run this again, over TCP or through another resolver.',
  );

export const strippedByResolver = () =>
  indeterminate(
    undefined,
    'This resolver strips DNSSEC records: even the root’s DNSKEY set came back without signatures.',
    WHO.resolver,
    'Let DNSSEC records through. Until then, check this name through another resolver.',
  );

export function unsupportedDs(zone, dsSet) {
  const kinds = dsSet.map(
    (ds) =>
      `key ${ds.keyTag} has algorithm ${algorithmLabel(ds.algorithm)} and digest ${digestLabel(ds.digestType)}`,
  );
  return indeterminate(
    zone,
    `No DS record of ${plain(zone)} has a supported algorithm and digest: ${list(kinds)}. Resolvers treat such a zone as unsigned.`,
    WHO.owner,
    'Sign with algorithm 13 or 8, and give the parent a SHA-256 DS record.',
  );
}

export const noAnchor = (name) =>
  indeterminate(
    undefined,
    `No trust anchor covers ${plain(name)}.`,
    WHO.user,
    'Add an anchor for this name or a zone above it, or use the root anchors.',
  );

export const workLimit = (limit, zone) =>
  indeterminate(
    zone,
    `The walk stopped at its work limit of ${limit}.`,
    WHO.owner,
    'Look for colliding key tags, surplus signatures, costly NSEC3 proofs or an alias loop.',
  );

export const truncated = () =>
  indeterminate(
    undefined,
    'The response is truncated (TC), so records are missing.',
    WHO.user,
    'Send the query over TCP, or turn on the retry over TCP.',
  );

export const signaturesAreUnsigned = () =>
  indeterminate(
    undefined,
    'RRSIG records are not themselves signed, so they cannot be validated alone.',
    WHO.user,
    'Ask for the type that they cover.',
  );

export const failureRcode = (rcode) =>
  indeterminate(
    undefined,
    `The resolver answered ${rcodeName(rcode)}: ${rcodeMeaning(rcode)}. There is nothing to validate.`,
    WHO.resolver,
    rcode === RCODE.REFUSED
      ? 'Check that the server recurses for this client and name, and that RD is on.'
      : 'Look in the resolver’s log for the cause, and compare with another resolver.',
  );

export const referral = (zone) =>
  indeterminate(
    undefined,
    `The server sent a referral to the name servers of ${plain(zone)}, not an answer.`,
    WHO.user,
    ASK_RECURSIVE,
  );

export const aliasNotFollowed = (name) =>
  indeterminate(
    undefined,
    `The server did not follow the alias to ${plain(name)}, so the answer is incomplete.`,
    WHO.user,
    ASK_RECURSIVE,
  );

export const answerChanged = () =>
  indeterminate(
    undefined,
    'DO was off, and a second query with DO on got a different answer, so its signatures say nothing about the records shown.',
    WHO.user,
    'Turn DO on and send the query again.',
  );

export const failsWithCheckingDisabled = ({ problem }) =>
  indeterminate(
    undefined,
    `The resolver answered SERVFAIL, and with checking disabled the query failed too: ${problem}.`,
    WHO.owner,
    'Check that the zone’s name servers answer. If other resolvers get an answer, the fault is this resolver’s.',
  );

export const unexplainedServfail = ({ verdict, zone, reason }) =>
  indeterminate(
    verdict === 'indeterminate' ? zone : undefined,
    `The resolver answered SERVFAIL. With checking disabled it gave an answer whose chain is ${verdict}. ${reason}`,
    WHO.resolver,
    'Check the resolver’s clock and trust anchors, and flush this name from its cache.',
  );
