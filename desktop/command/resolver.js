// The Resolver that the command line describes.
import { InputError } from '../../src/common/input/inputError.js';
import { withPort } from '../../src/common/input/ipAddress.js';
import { parseDohUrl, parseHost, parsePort, parseTlsName } from '../../src/common/input/server.js';
import builtIn from '../../src/common/resolvers/builtIn.json' with { type: 'json' };
import { DEFAULT_PORTS, PORT_TRANSPORTS, TRANSPORTS } from '../../src/common/transport/transports.js';
import { systemResolvers } from '../systemResolvers.js';

const COMMAND_LINE_ID = '00000000-0000-4000-8000-000000000000';

const simplified = (name) => name.toLowerCase().replace(/[\s_-]/g, '');
const allPorts = (port) => Object.fromEntries(PORT_TRANSPORTS.map((transport) => [transport, port]));

function namedResolver(server) {
  const known = builtIn.find(({ name }) => simplified(name) === simplified(server));
  if (known) return known;
  const { address, hostname, port } = parseHost(server);
  return {
    id: COMMAND_LINE_ID,
    name: address ?? hostname,
    kind: 'custom',
    addresses: address ? [address] : [],
    hostname,
    givenPort: port,
    ports: DEFAULT_PORTS,
    transports: Object.keys(TRANSPORTS),
  };
}

function defaultResolver({ dohUrl }) {
  if (dohUrl !== undefined) return namedResolver(parseDohUrl(dohUrl).host);
  const [first] = systemResolvers();
  if (!first) throw new InputError('This machine has no system resolver. Name one with @SERVER.');
  return { ...first, transports: Object.keys(TRANSPORTS) };
}

/** The URL as given, or the usual one for the server's name, with --tls-name and --port applied. */
function dohUrlOf(resolver, dohUrl, { tlsName, port }) {
  const name = tlsName ?? resolver.hostname;
  const given = dohUrl ?? resolver.dohUrl ?? (name && `https://${withPort(name, 443)}/dns-query`);
  if (given === undefined)
    throw new InputError('DoH needs --doh-url when the server is given as an address.');
  const parsed = parseDohUrl(given);
  return parsed.url.replace(/\/\/[^/]*/, `//${withPort(tlsName ?? parsed.host, port ?? parsed.port)}`);
}

/** `demo` is the Demo lab resolver, where one was started. */
export function resolverFrom(server, transport, options, demo) {
  const base = server === undefined ? (demo ?? defaultResolver(options)) : namedResolver(server);
  const port = options.port === undefined ? base.givenPort : parsePort(options.port);
  const tlsName = options.tlsName === undefined ? undefined : parseTlsName(options.tlsName);
  const resolver = { ...base, tlsName: tlsName ?? base.tlsName, ports: port ? allPorts(port) : base.ports };

  const { label, isEncrypted } = TRANSPORTS[transport];
  // Someone who names a certificate expects encryption, and must not get plain text in silence.
  if (tlsName && !isEncrypted)
    throw new InputError(`--tls-name has no effect over ${label}. Add --transport dot, doh or doq.`);
  if (options.dohUrl !== undefined && transport !== 'doh')
    throw new InputError(`--doh-url has no effect over ${label}.`);
  if (!base.transports.includes(transport)) return resolver;
  if (transport === 'doh') return { ...resolver, dohUrl: dohUrlOf(base, options.dohUrl, { tlsName, port }) };
  if (isEncrypted && !resolver.tlsName && !resolver.hostname) {
    throw new InputError(`${label} needs --tls-name when the server is given as an address.`);
  }
  return resolver;
}
