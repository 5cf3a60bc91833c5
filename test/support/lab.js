import { createNodeNetwork } from '../../desktop/network/nodeNetwork.js';
import recordings from '../../lab/recordings.json' with { type: 'json' };
import { readQuery } from '../../lab/server.js';
import { LAB_ANCHORS, answerFromLab } from '../../lab/standIn.js';
import { validate } from '../../src/common/dnssec/validate.js';
import { typeCodeOf } from '../../src/common/input/queryType.js';
import { lookup } from '../../src/common/lookup.js';
import { fromBase64 } from '../../src/common/wire/bytes.js';
import { decodeMessage } from '../../src/common/wire/decode.js';
import { encodeQuery } from '../../src/common/wire/encode.js';

const DEFAULTS = {
  qtype: 'A',
  transport: 'udp',
  rd: true,
  do: true,
  cd: false,
  timeoutSec: 5,
  tcpFallback: true,
};
const defaultNetwork = createNodeNetwork();

/** A whole lookup over real sockets. */
export function ask(
  resolver,
  qname,
  { network = defaultNetwork, signal, onAnswer, verified, ...request } = {},
) {
  return lookup(
    { ...DEFAULTS, resolver, qname, ...request },
    { network, random: crypto, signal, onAnswer, verified },
  );
}

export const labResponse = (name, type) =>
  answerFromLab(readQuery(encodeQuery({ id: 1, name, type, rd: true, do: true, cd: true })));

export const ALL_LAB_RESPONSES = Object.values(recordings.responses).flatMap(Object.values).map(fromBase64);

/** Walks the lab's recordings with no sockets. `change(bytes, title)` may alter each response. */
export async function walkLab(name, typeText, { change = (bytes) => bytes, verified } = {}) {
  const type = typeCodeOf(typeText);
  const respond = (qname, qtype) => change(labResponse(qname, qtype), `${qname} ${qtype}`);
  const message = decodeMessage(respond(name, type));
  if (message.fault) return { verdict: 'error', message };
  const result = await validate({
    question: { name, type, do: true, cd: true },
    message,
    ask: async (qname, qtype) => ({ queryBytes: new Uint8Array(), responseBytes: respond(qname, qtype) }),
    now: Date.parse('2027-01-06T12:00:00Z'),
    anchors: LAB_ANCHORS,
    verified,
  });
  return { ...result, message };
}
