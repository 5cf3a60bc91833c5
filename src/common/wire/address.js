import ipaddr from 'ipaddr.js';

/** An address as dig prints it, which is RFC 5952 with a dotted tail for embedded IPv4. */
export function addressText(bytes) {
  if (bytes.length === 4) return bytes.join('.');
  const address = ipaddr.fromByteArray(Array.from(bytes));
  const { parts } = address;
  if (parts.slice(0, 5).every((part) => part === 0)) {
    const tail = bytes.subarray(12).join('.');
    if (parts[5] === 0xffff) return `::ffff:${tail}`;
    if (parts[5] === 0 && parts[6] !== 0) return `::${tail}`;
  }
  return address.toRFC5952String();
}

const SCOPES = {
  private: 'private',
  uniqueLocal: 'private',
  carrierGradeNat: 'private',
  loopback: 'loopback',
  linkLocal: 'link-local',
  unspecified: 'unspecified',
};

/** Names the range of an address that is not on the public Internet: the mark of rebinding. */
export const addressScope = (text) => SCOPES[ipaddr.process(text).range()];
