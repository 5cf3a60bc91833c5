import ipaddr from 'ipaddr.js';
import { addressText } from '../wire/address.js';
import { toHex } from '../wire/bytes.js';

export const isIpv6 = (address) => address.includes(':');

/** IPv4 counts only in four decimal parts, since the octal and short forms are mostly mistakes. */
export const isIpAddress = (text) =>
  isIpv6(text) ? ipaddr.IPv6.isValid(text) : ipaddr.IPv4.isValidFourPartDecimal(text);

const bytesOf = (address) => Uint8Array.from(ipaddr.parse(address).toByteArray());

/** One spelling for each address. An IPv6 zone id is kept. */
export const normalAddress = (address) => addressText(bytesOf(address)) + (/%.*/.exec(address)?.[0] ?? '');

export const sameAddress = (a, b) =>
  ipaddr.process(a.split('%')[0]).toString() === ipaddr.process(b.split('%')[0]).toString();

export function reverseName(address) {
  const bytes = bytesOf(address);
  if (bytes.length === 4) return `${[...bytes].reverse().join('.')}.in-addr.arpa.`;
  return `${toHex(bytes).toLowerCase().split('').reverse().join('.')}.ip6.arpa.`;
}

export const withPort = (host, port) => (isIpv6(host) ? `[${host}]:${port}` : `${host}:${port}`);
