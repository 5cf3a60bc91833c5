// IANA "DNS RCODEs".
const RCODES = {
  0: ['NOERROR', 'the query succeeded'],
  1: ['FORMERR', 'the server could not read the query'],
  2: ['SERVFAIL', 'the server could not get or validate an answer'],
  3: ['NXDOMAIN', 'the name does not exist'],
  4: ['NOTIMP', 'the server does not support this kind of query'],
  5: ['REFUSED', 'the server will not answer, by policy'],
  6: ['YXDOMAIN', 'a name exists that should not, or a DNAME made it too long'],
  7: ['YXRRSET', 'a record set exists that should not'],
  8: ['NXRRSET', 'a record set that should exist does not'],
  9: ['NOTAUTH', 'the server is not authoritative for the zone'],
  10: ['NOTZONE', 'the name is outside the zone'],
  11: ['DSOTYPENI', 'the server does not support this stateful operation'],
  16: ['BADVERS', 'the server does not support this EDNS version'],
  23: ['BADCOOKIE', 'the server wants a valid DNS cookie'],
};

export const RCODE = Object.fromEntries(Object.entries(RCODES).map(([code, [name]]) => [name, Number(code)]));

export const rcodeName = (code) => RCODES[code]?.[0] ?? `RCODE${code}`;
export const rcodeMeaning = (code) => RCODES[code]?.[1] ?? 'an unassigned response code';

/** Whether the rcode speaks of the name's data, and not of a failure. */
export const isDataRcode = (code) => code === RCODE.NOERROR || code === RCODE.NXDOMAIN;
