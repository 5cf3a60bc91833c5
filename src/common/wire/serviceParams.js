// The SvcParams of SVCB and HTTPS (RFC 9460 §2.2, §7).
import { escapeString } from './escape.js';
import * as format from './formats.js';

const keyName = (code) => PARAMS[code]?.name ?? `key${code}`;
const key = format.integer(2, 'svcKey', keyName);

// Commas and backslashes in an item are escaped twice: for the list, then for the string (Appendix A.1).
const protocolId = {
  ...format.string,
  text: (value) => escapeString(value).replace(/\\\\|,| /g, (found) => ALPN_ESCAPES[found]),
  describe: escapeString,
};
const ALPN_ESCAPES = { '\\\\': '\\\\\\\\', ',': '\\\\,', ' ': '\\032' };
const protocolIds = format.listOf(protocolId, ',');

const PARAMS = [
  { name: 'mandatory', value: format.listOf(key, ',') },
  { name: 'alpn', value: { ...protocolIds, text: (ids) => `"${protocolIds.text(ids)}"` } },
  { name: 'no-default-alpn' },
  { name: 'port', value: format.u16 },
  { name: 'ipv4hint', value: format.listOf(format.ipv4, ',') },
  { name: 'ech', value: format.base64 },
  { name: 'ipv6hint', value: format.listOf(format.ipv6, ',') },
  { name: 'dohpath' }, // RFC 9461
  { name: 'ohttp' }, // RFC 9540
];

const valueFormat = (code) => PARAMS[code]?.value ?? format.text;

export const serviceParams = {
  readParts: (reader) =>
    reader.repeat(() => {
      const code = reader.field('Parameter key', key);
      const size = reader.field('Parameter length', format.length);
      if (size === 0) return { code };
      const label = keyName(code);
      return {
        code,
        value: reader.within(size, `the ${label} parameter`, () => reader.field(label, valueFormat(code))),
      };
    }),
  text: (params) =>
    params
      .map(({ code, value }) =>
        value === undefined ? keyName(code) : `${keyName(code)}=${valueFormat(code).text(value)}`,
      )
      .join(' '),
};
