import { fromBase64 } from '../wire/bytes.js';
import { SECTIONS, decodeMessage } from '../wire/decode.js';
import { presentRecord } from '../wire/record.js';

const NOT_DNS = ['http-status', 'content-type'];

function httpBody(bytes) {
  const whole = {
    start: 0,
    length: bytes.length,
    kind: 'rdata',
    part: 'HTTP body',
    label: 'Not decoded',
    value: 'not a DNS message',
    encoding: 'unparsed',
    fault: true,
  };
  return { bytes, question: [], answer: [], authority: [], additional: [], regions: [whole] };
}

/** The messages of a QueryRecord or of one of its sub-queries, with their byte regions. */
export function decodeExchange({ queryBytes, responseBytes, errorKind }) {
  const decode = (bytes) => decodeMessage(bytes, { withRegions: true });
  return {
    query: decode(fromBase64(queryBytes)),
    response: responseBytes
      ? (NOT_DNS.includes(errorKind) ? httpBody : decode)(fromBase64(responseBytes))
      : undefined,
  };
}

/** A QueryRecord with its sections and regions spelled out, for other programs. */
export function expandRecord(record) {
  const { query, response } = decodeExchange(record);
  const sections = Object.keys(SECTIONS).map((section) => [
    section,
    response?.[section].map(presentRecord) ?? [],
  ]);
  return {
    ...record,
    ...Object.fromEntries(sections),
    regions: { query: query.regions, response: response?.regions ?? [] },
  };
}
