// From the command line to a lookup request. Anything wrong is an InputError, before a packet is sent.
import { parseQueryName } from '../../src/common/input/domainName.js';
import { InputError, quoted } from '../../src/common/input/inputError.js';
import { parseQueryType } from '../../src/common/input/queryType.js';
import { TIMEOUT_SECONDS, parseTimeout } from '../../src/common/input/server.js';
import { whyUnavailable } from '../../src/common/resolvers/route.js';
import { TRANSPORTS } from '../../src/common/transport/transports.js';
import { readTrustAnchors } from './files.js';
import { resolverFrom } from './resolver.js';

const ISO_TIME = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|UTC|[+-]\d\d:?\d\d)?)?$/;

/** A time with no offset is UTC, as signature times are. */
function parseTime(input) {
  const [, day, time = '00:00', offset = 'Z'] = ISO_TIME.exec(input.trim().toUpperCase()) ?? [];
  const date = new Date(`${day}T${time}${offset.replace('UTC', 'Z')}`);
  if (Number.isNaN(date.getTime()) || !new Date(day).toISOString().startsWith(day)) {
    throw new InputError(`--at takes an ISO time such as 2027-01-06T12:00:00Z, not ${quoted(input)}.`);
  }
  return date.toISOString();
}

function parseTransport({ dohUrl, transport = dohUrl === undefined ? 'udp' : 'doh' }) {
  const key = transport.trim().toLowerCase();
  if (Object.hasOwn(TRANSPORTS, key)) return key;
  throw new InputError(
    `${quoted(transport)} is not a transport. Choose from ${Object.keys(TRANSPORTS).join(', ')}.`,
  );
}

function splitWords(words) {
  const digOption = words.find((word) => /^\+[a-z]+(=.*)?$/.test(word));
  if (digOption) throw new InputError(`${quoted(digOption)} is an option of dig. See dns-debug --help.`);
  const servers = words.filter((word) => word.startsWith('@'));
  const [name, ...rest] = words.filter((word) => !word.startsWith('@'));
  const [type = 'A', extra = servers[1]] = rest.filter((word) => word.toUpperCase() !== 'IN');
  if (name === undefined) throw new InputError('Give a NAME to ask about.');
  if (extra !== undefined)
    throw new InputError(`${quoted(extra)} is one argument too many: give [@SERVER] NAME [TYPE].`);
  return { server: servers[0]?.slice(1), name, type };
}

export function requestFrom(words, options, { network, demo }) {
  const { server, name, type } = splitWords(words);
  const qtype = parseQueryType(type);
  const qname = parseQueryName(name, qtype);
  const transport = parseTransport(options);
  const resolver = resolverFrom(server, transport, options, demo);
  const unavailable = whyUnavailable(resolver, transport, network);
  if (unavailable) throw new InputError(`${TRANSPORTS[transport].label} is ${unavailable}.`);
  const trust =
    options.trustAnchor === undefined
      ? resolver.trust
      : { source: '--trust-anchor', anchors: readTrustAnchors(options.trustAnchor) };
  return {
    qname,
    qtype,
    resolver: { ...resolver, trust },
    transport,
    rd: options.rd,
    do: options.do,
    cd: Boolean(options.cd),
    timeoutSec: options.timeout === undefined ? TIMEOUT_SECONDS.default : parseTimeout(options.timeout),
    tcpFallback: true,
    at: options.at === undefined ? undefined : parseTime(options.at),
  };
}
