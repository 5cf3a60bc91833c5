// IANA "DNS Security Algorithm Numbers".
const ALGORITHMS = {
  1: 'RSAMD5',
  2: 'DH',
  3: 'DSA',
  5: 'RSASHA1',
  6: 'NSEC3DSA',
  7: 'NSEC3RSASHA1',
  8: 'RSASHA256',
  10: 'RSASHA512',
  12: 'ECCGOST',
  13: 'ECDSAP256SHA256',
  14: 'ECDSAP384SHA384',
  15: 'ED25519',
  16: 'ED448',
  17: 'SM2SM3',
  18: 'ML-DSA-44',
  23: 'ECC-GOST12',
  252: 'INDIRECT',
  253: 'PRIVATEDNS',
  254: 'PRIVATEOID',
};

export const algorithmName = (code) => ALGORITHMS[code];
export const algorithmLabel = (code) => `${code} (${algorithmName(code) ?? 'unassigned'})`;
