// IANA "Certificate Types", for CERT (RFC 4398 §2.1).
// prettier-ignore
const CERTIFICATE_TYPES = {
  1: 'PKIX', 2: 'SPKI', 3: 'PGP', 4: 'IPKIX', 5: 'ISPKI', 6: 'IPGP', 7: 'ACPKIX', 8: 'IACPKIX',
  253: 'URI', 254: 'OID',
};

export const certificateTypeName = (code) => CERTIFICATE_TYPES[code];
