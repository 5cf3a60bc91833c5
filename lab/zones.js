// The lab's hierarchy and the questions that are recorded from it. tools/sign.js explains the fields.
import fs from 'node:fs';
import { reverseName } from '../src/common/input/ipAddress.js';

const WWW = 'www A 192.0.2.1';
const SECURE = fs.readFileSync(new URL('secure.test.zone', import.meta.url), 'utf8');
const LARGE = Array.from({ length: 12 }, (_, index) => `large TXT "${index} ${'x'.repeat(200)}"`).join('\n');
const HASHED = `${WWW}\n*.wild A 192.0.2.2\nleaf.empty A 192.0.2.3`;
const ALGORITHMS = [5, 7, 8, 10, 14, 15, 16];

export const REVERSE_NAME = reverseName('2001:db8::1');

const leaf = (label, options) => ({ name: `${label}.test.`, records: WWW, ...options });

export const ZONES = [
  { name: '.', algorithms: [8] },
  { name: 'test.' },
  { name: 'example.', algorithms: [8], nsec3: { optOut: true } },
  { name: 'arpa.', algorithms: [8] },
  { name: 'ip6.arpa.', algorithms: [8] },
  { name: '8.b.d.0.1.0.0.2.ip6.arpa.', records: `${REVERSE_NAME} PTR www.secure.test.` },
  { name: 'cdn.example.', records: 'hop CNAME www.nsec3.test.' },
  { name: 'opted-out.example.', records: WWW, unsigned: true },
  leaf('secure', { records: `${SECURE}\n${LARGE}` }),
  leaf('nsec3', { records: HASHED, nsec3: { salt: 'C0FFEE', iterations: 1 } }),
  leaf('unsigned', { unsigned: true }),
  leaf('bad-signature', { edit: (line) => line.replace(/192\.0\.2\.1$/, '192.0.2.66') }),
  leaf('expired', { validity: ['20250101000000', '20250201000000'] }),
  leaf('rollover', { ds: 'stale' }),
  leaf('revoked', { revoked: true }),
  leaf('split', { ds: 'both' }),
  leaf('downgrade', { algorithms: [8, 13], edit: (line) => (/^www.*RRSIG\s+A 13 /.test(line) ? '' : line) }),
  leaf('unsupported', { ds: `12345 18 2 ${'AB'.repeat(32)}` }),
  ...ALGORITHMS.map((algorithm) => leaf(`alg${algorithm}`, { algorithms: [algorithm] })),
];

/** What the Demo lab offers. */
export const SAMPLES = [
  ['www.secure.test', 'A', 'A healthy chain'],
  ['www.rollover.test', 'A', 'A failed key rollover'],
  ['www.bad-signature.test', 'A', 'Data changed after signing'],
  ['www.expired.test', 'A', 'Expired signatures'],
  ['missing.nsec3.test', 'A', 'NXDOMAIN, proven by NSEC3'],
  ['www.unsigned.test', 'A', 'An unsigned delegation'],
  ['chain.secure.test', 'A', 'CNAMEs across three zones'],
  ['rebind.secure.test', 'A', 'Private addresses'],
  ['www.split.test', 'A', 'One view of a split zone'],
  ['large.secure.test', 'TXT', 'Too large for UDP'],
].map(([name, type, about]) => ({ name, type, about }));

const TYPES = [...new Set(SECURE.match(/(?<=^types +)\S+/gm))];

// prettier-ignore
export const QUESTIONS = [
  ...SAMPLES.map(({ name, type }) => `${name}. ${type}`),
  ...TYPES.map((type) => `types.secure.test. ${type}`),
  ...['revoked', 'downgrade', 'unsupported', ...ALGORITHMS.map((number) => `alg${number}`)].map((label) => `www.${label}.test. A`),
  ...['secure', 'nsec3'].flatMap((label) =>
    ['www.$ A', 'www.$ TXT', 'missing.$ A', 'a.b.wild.$ A', 'a.wild.$ TXT', 'empty.$ A', '$ SOA', '$ NS'].map((form) =>
      form.replace('$', `${label}.test.`),
    ),
  ),
  ...['www.old', 'to-unsigned', 'to-bogus', 'to-missing', 'dot\\.and\\032space', 'xn--bcher-kva'].map((label) => `${label}.secure.test. A`),
  'www.secure.test. AAAA', 'www.secure.test. NSEC', 'www.secure.test. RRSIG', 'secure.test. MX', 'secure.test. TXT',
  'old.secure.test. DNAME', 'chain.secure.test. CNAME', 'nsec3.test. NSEC3PARAM', 'missing.unsigned.test. A',
  'www.opted-out.example. A', 'missing.example. A', 'hop.cdn.example. A', '. SOA', `${REVERSE_NAME} PTR`,
].map((line) => line.split(' '));
