import { MAX_NSEC3_ITERATIONS } from '../limits.js';
import { Finding, WHO, plain } from './finding.js';

const insecure = (zone, reason, nextStep) => new Finding({ verdict: 'insecure', zone, reason, nextStep });

export const unsignedDelegation = (parent, zone, isOptOut) =>
  insecure(
    zone,
    `Signed records of ${plain(parent)} prove that ${plain(zone)} has no DS record${isOptOut ? ' (NSEC3 opt-out)' : ''}, so nothing vouches for this answer.`,
  );

export const optOutSpan = (zone, name) =>
  insecure(
    zone,
    `${plain(name)} falls in an NSEC3 opt-out span of ${plain(zone)}, which could hide an unsigned delegation (RFC 5155 §9.2).`,
  );

export const tooManyIterations = (zone, iterations) =>
  insecure(
    zone,
    `The NSEC3 records of ${plain(zone)} use ${iterations} iterations. Above ${MAX_NSEC3_ITERATIONS} the proof is not checked.`,
    {
      who: WHO.owner,
      action: 'Sign again with 0 iterations and no salt (RFC 9276).',
    },
  );
