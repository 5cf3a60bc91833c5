// The rules of the resolver form: between a custom Resolver and the texts of its fields.
import { InputError, attempt } from '../input/inputError.js';
import { parseDohUrl, parseHost, parsePort, parseTlsName } from '../input/server.js';
import { MAX_RESOLVER_NAME_LENGTH } from '../stored/schema.js';
import { DEFAULT_PORTS, PORT_TRANSPORTS } from '../transport/transports.js';
import { escapeControls } from '../wire/escape.js';

const MAX_HOSTS = 8;
const MAX_HOSTS_LENGTH = 2048;

/** A port left empty means that the resolver does not offer that transport. */
export const EMPTY_FORM = {
  name: '',
  host: '',
  udp: '53',
  tcp: '53',
  dot: '',
  doq: '',
  tlsName: '',
  dohUrl: '',
};

export const formOf = ({ name, addresses, hostname, ports, transports, tlsName = '', dohUrl = '' }) => ({
  name,
  host: hostname ?? addresses.join(', '),
  ...Object.fromEntries(
    PORT_TRANSPORTS.map((key) => [key, transports.includes(key) ? String(ports[key]) : '']),
  ),
  tlsName,
  dohUrl,
});

function parseLabel(input) {
  const name = input.trim().replace(/\s+/g, ' ');
  if (name === '') throw new InputError('Enter a name.');
  if (name.length > MAX_RESOLVER_NAME_LENGTH)
    throw new InputError(`A name has at most ${MAX_RESOLVER_NAME_LENGTH} characters.`);
  if (escapeControls(name) !== name) throw new InputError('The name contains a control character.');
  return name;
}

function parseHosts(input) {
  const words = input.length > MAX_HOSTS_LENGTH ? undefined : input.split(/[\s,;]+/).filter(Boolean);
  if (!words || words.length > MAX_HOSTS) throw new InputError(`Enter at most ${MAX_HOSTS} addresses.`);
  const hosts = (words.length > 0 ? words : ['']).map(parseHost);
  if (hosts.length > 1 && hosts.some(({ hostname }) => hostname))
    throw new InputError('Enter one host name, or one or more IP addresses.');
  if (hosts.some(({ port }) => port !== hosts[0].port))
    throw new InputError('All addresses must have the same port.');
  const addresses = [...new Set(hosts.map(({ address }) => address).filter(Boolean))];
  return { addresses, hostname: hosts[0].hostname, port: hosts[0].port };
}

/** A port pasted with the host goes to the plain transports, or to the encrypted ones if it is theirs. */
function applyPastedPort(ports, port) {
  const offered = (keys) => keys.filter((key) => ports[key]);
  const [plain, encrypted] = [offered(['udp', 'tcp']), offered(['dot', 'doq'])];
  const isEncrypted = port === DEFAULT_PORTS.dot || plain.length === 0;
  const keys = isEncrypted ? (encrypted.length > 0 ? encrypted : ['dot']) : plain;
  return { ...ports, ...Object.fromEntries(keys.map((key) => [key, port])) };
}

/** Gives `{ resolver }`, still without id and time, or `{ errors }` by field. */
export function parseResolverForm(form) {
  const errors = {};
  function field(key, parse, { isRequired = false } = {}) {
    if (!isRequired && form[key].trim() === '') return undefined;
    const { value, error } = attempt(() => parse(form[key]));
    if (error) errors[key] = error;
    return value;
  }

  const name = field('name', parseLabel, { isRequired: true });
  const { addresses, hostname, port } = field('host', parseHosts, { isRequired: true }) ?? {};
  const typedPorts = Object.fromEntries(PORT_TRANSPORTS.map((key) => [key, field(key, parsePort)]));
  const tlsName = field('tlsName', parseTlsName);
  const dohUrl = field('dohUrl', (input) => parseDohUrl(input).url);
  const ports =
    port && (!dohUrl || Object.values(typedPorts).some(Boolean))
      ? applyPastedPort(typedPorts, port)
      : typedPorts;

  const transports = ['udp', 'tcp', 'dot', 'doh', 'doq'].filter((key) =>
    key === 'doh' ? dohUrl : ports[key],
  );
  if ((ports.dot || ports.doq) && addresses?.length > 0 && !tlsName) {
    errors.tlsName ??= 'DoT and DoQ need a TLS name when the host is an IP address.';
  }
  if (Object.keys(errors).length > 0) return { errors };
  if (transports.length === 0) return { errors: { udp: 'Enter at least one port, or a DoH URL.' } };

  // A truncated UDP answer is retried on the same port unless TCP has its own.
  const fallbacks = { ...DEFAULT_PORTS, tcp: ports.udp ?? DEFAULT_PORTS.tcp };
  const allPorts = Object.fromEntries(PORT_TRANSPORTS.map((key) => [key, ports[key] ?? fallbacks[key]]));
  return {
    resolver: { kind: 'custom', name, addresses, hostname, tlsName, ports: allPorts, dohUrl, transports },
  };
}
