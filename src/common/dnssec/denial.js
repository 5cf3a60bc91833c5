// Picks a response's proof records, runs a proof on them, and checks their signatures.
import { isWithin } from '../wire/name.js';
import { TYPE } from '../wire/registries/types.js';
import { tooManyIterations } from './explain/insecure.js';
import { nsecChain } from './nsec.js';
import { nsec3Chain } from './nsec3.js';
import { isSignedBy } from './rrsets.js';
import { verifyRRset } from './signatures.js';

/**
 * What the authority section would prove for `zone` if its signatures hold. `prove` is one of
 * proofs.js. Adds the outcome 'too-costly', for NSEC3 records that we will not hash for.
 */
export function readProof(walk, zone, response, prove) {
  const offered = response.authority.filter(
    (rrset) =>
      isWithin(rrset.name, zone.name) && (rrset.signatures.length === 0 || isSignedBy(rrset, zone.name)),
  );
  const [nsec, nsec3] = [TYPE.NSEC, TYPE.NSEC3].map((type) => offered.filter((rrset) => rrset.type === type));
  const signed = [...nsec, ...nsec3].filter((rrset) => rrset.signatures.length > 0);
  const chains = [
    nsec.length > 0 && nsecChain(nsec),
    nsec3.length > 0 && nsec3Chain(walk, zone.name, nsec3),
  ].filter(Boolean);
  const proofs = chains.map((chain) => ({
    action: chain.action,
    ...(chain.costly ? { outcome: 'too-costly', costly: chain.costly, facts: [] } : prove(chain)),
  }));
  const missing = {
    outcome: 'unproven',
    action: 'nsec-proof',
    facts: [],
    gap: 'the response has no NSEC or NSEC3 record from this zone',
  };
  return {
    ...(proofs.find(({ outcome }) => outcome !== 'unproven') ?? proofs[0] ?? missing),
    signed,
    source: response.source,
  };
}

/** Verifies every record that the proof rests on or the zone signed, and lists its facts as steps. */
export async function verifyProof(walk, zone, proof) {
  const { action, facts, costly, source } = proof;
  const relied = [...facts, ...(costly ? [costly] : [])].map(({ rrset }) => rrset);
  for (const rrset of new Set([...relied, ...proof.signed])) await verifyRRset(walk, zone, rrset);

  const step = { zone: zone.name, action, source };
  if (costly) {
    const evidence = { subject: 'Iterations', records: costly.rrset.records };
    throw walk.endAt({ ...step, ...evidence }, tooManyIterations(zone.name, costly.iterations));
  }
  for (const { role, says, rrset, hashes } of facts) {
    const detail = `${role}: ${says.replace(/\.?$/, '.')}`;
    walk.addStep({
      ...step,
      subject: role,
      result: 'pass',
      detail,
      records: rrset.records,
      evidence: { hashes },
    });
  }
}
