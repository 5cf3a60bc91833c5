// Hosts, ports, URLs and timeouts, for the resolver form, the settings and the command alike.
import { parseName } from './domainName.js';
import { InputError, quoted } from './inputError.js';
import { isIpAddress, normalAddress } from './ipAddress.js';
import { authorityOf, cleanPaste } from './pasted.js';

export const TIMEOUT_SECONDS = { min: 1, max: 30, default: 5 };
const MAX_PORT = 65535;
const MAX_URL_LENGTH = 2048;

export function parsePort(input) {
  const text = input.trim();
  if (!/^\d+$/.test(text) || text < 1 || text > MAX_PORT)
    throw new InputError(`A port is a whole number from 1 to ${MAX_PORT}.`);
  return Number(text);
}

export function parseTimeout(input) {
  const { min, max } = TIMEOUT_SECONDS;
  const seconds = Number(/^(\d+(?:\.\d+)?) ?s?$/.exec(input.trim())?.[1]);
  if (!(seconds >= min && seconds <= max))
    throw new InputError(`The timeout is from ${min} to ${max} seconds.`);
  return seconds;
}

export function parseHostName(input) {
  const text = cleanPaste(input);
  if (/^[\d.]+$/.test(text) || text.includes(':'))
    throw new InputError(`${quoted(text)} is not a valid IP address or host name.`);
  const name = parseName(text).slice(0, -1).toLowerCase();
  if (!/^[\w.-]+$/.test(name))
    throw new InputError(`${quoted(text)} is not a host name: use letters, digits, hyphens and dots.`);
  return name;
}

/** A name that a certificate must hold. Certificates can also be issued for addresses. */
export function parseTlsName(input) {
  const text = cleanPaste(input);
  return isIpAddress(text) ? normalAddress(text) : parseHostName(text);
}

/** Takes `::1`, `[::1]:53`, `192.0.2.1:5353`, `192.0.2.1#5353`, a name or a URL. Gives `{ address | hostname, port? }`. */
export function parseHost(input) {
  const cleaned = cleanPaste(input).replace(/^@/, '');
  const text = authorityOf(cleaned) ?? cleaned;
  if (text === '') throw new InputError('Enter an IP address or a host name.');
  if (isIpAddress(text)) return { address: normalAddress(text) };
  const [, bracketed, bare, port] = /^(?:\[(.*)\]|(.*?))(?:[:#@](\d+))?$/s.exec(text);
  const host = bracketed ?? bare;
  return {
    ...(isIpAddress(host) ? { address: normalAddress(host) } : { hostname: parseHostName(host) }),
    ...(port && { port: parsePort(port) }),
  };
}

/** Gives `{ url, host, port }`. A POST leaves a template's `{?dns}` variable empty (RFC 8484 §4.1). */
export function parseDohUrl(input) {
  const text = cleanPaste(input);
  if (text.length > MAX_URL_LENGTH)
    throw new InputError(`The DoH URL is longer than ${MAX_URL_LENGTH} characters.`);
  const [, authority, path] = /^https:\/\/([^/?#{]*)([^#]*)/i.exec(text) ?? [];
  if (authority === undefined) throw new InputError('The DoH URL must start with https://.');
  if (authority.includes('@')) throw new InputError('The DoH URL cannot hold a user name or password.');
  const target = path.replace(/\{[?&]dns\}/, '');
  if (/[^!-~]|[{}\\]/.test(target))
    throw new InputError('The DoH URL has a space or a stray character. Only {?dns} may stand in braces.');
  const { address, hostname, port = 443 } = parseHost(authority);
  const host = address ?? hostname;
  const origin = `https://${host.includes(':') ? `[${host}]` : host}${port === 443 ? '' : `:${port}`}`;
  return { url: origin + (target.startsWith('/') ? target : `/${target}`), host, port };
}
