// IANA "DS RR Type Digest Algorithms".
const DIGESTS = {
  1: 'SHA-1',
  2: 'SHA-256',
  3: 'GOST R 34.11-94',
  4: 'SHA-384',
  5: 'GOST R 34.11-2012',
  6: 'SM3',
};

export const DIGEST_LENGTHS = { 1: 20, 2: 32, 4: 48 };

export const digestName = (code) => DIGESTS[code];
export const digestLabel = (code) => `${code} (${digestName(code) ?? 'unassigned'})`;
