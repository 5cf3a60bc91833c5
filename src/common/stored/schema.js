// What is stored and synced. Both carry FORMAT_VERSION; see docs/architecture.md before changing them.
import * as v from 'valibot';
import { parseName } from '../input/domainName.js';
import { attempt } from '../input/inputError.js';
import { isIpAddress } from '../input/ipAddress.js';
import { typeCodeOf } from '../input/queryType.js';
import { TIMEOUT_SECONDS, parseDohUrl, parseHostName, parseTlsName } from '../input/server.js';
import { VERDICT_TITLES } from '../report/wording.js';
import { PORT_TRANSPORTS, TRANSPORTS } from '../transport/transports.js';

export const FORMAT_VERSION = 1;
export const MAX_RESOLVER_NAME_LENGTH = 40;

const acceptedBy = (parse) =>
  v.pipe(
    v.string(),
    v.check((text) => !attempt(() => parse(text)).error),
  );
const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)); // it becomes part of a file name
const time = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check((text) => Date.parse(text) >= 0),
);
const text = v.optional(v.string());
const transport = v.picklist(Object.keys(TRANSPORTS));
const port = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65535));

const tombstone = v.object({ id, updatedAt: time, deleted: v.literal(true) });

/** A QueryRecord without its bytes and steps. */
export const historyEntry = v.object({
  id,
  updatedAt: time,
  deleted: v.literal(false),
  sentAt: time,
  // Plain names skip the full parse, which would slow the start with a full history.
  qname: v.union([
    v.pipe(v.string(), v.maxLength(254), v.regex(/^(?:[\w-]{1,63}\.)+$/)),
    acceptedBy(parseName),
  ]),
  qtype: acceptedBy(typeCodeOf),
  resolverId: id,
  resolverLabel: v.string(),
  transport,
  chosenAddress: text,
  rd: v.boolean(),
  do: v.boolean(),
  cd: v.boolean(),
  durationMs: v.number(),
  rcode: text,
  ede: v.array(v.object({ code: v.number(), name: v.string(), text: v.string() })),
  verdict: v.picklist(Object.keys(VERDICT_TITLES)),
  bogusZone: text,
  bogusReason: text,
  summary: text,
  errorMessage: text,
  anchorSource: text,
});

const customResolver = v.pipe(
  v.object({
    id,
    updatedAt: time,
    deleted: v.literal(false),
    kind: v.literal('custom'),
    name: v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_RESOLVER_NAME_LENGTH)),
    addresses: v.array(v.pipe(v.string(), v.check(isIpAddress))),
    hostname: v.optional(acceptedBy(parseHostName)),
    tlsName: v.optional(acceptedBy(parseTlsName)),
    ports: v.object(Object.fromEntries(PORT_TRANSPORTS.map((key) => [key, port]))),
    dohUrl: v.optional(acceptedBy(parseDohUrl)),
    transports: v.pipe(v.array(transport), v.minLength(1)),
  }),
  v.check(({ addresses, hostname }) => addresses.length > 0 || hostname !== undefined),
  v.check(({ transports, dohUrl }) => !transports.includes('doh') || dohUrl !== undefined),
  v.check(
    ({ transports, tlsName, hostname }) =>
      !transports.some((key) => key === 'dot' || key === 'doq') || Boolean(tlsName ?? hostname),
  ),
);

const shared = {
  version: v.literal(FORMAT_VERSION),
  history: v.object({ entries: v.array(v.union([historyEntry, tombstone])), clearedAt: v.optional(time) }),
  resolvers: v.array(v.union([customResolver, tombstone])),
};

const setting = (value) => v.optional(v.object({ value, updatedAt: time }));

export const syncPayload = v.object(shared);

export const storedState = v.object({
  ...shared,
  settings: v.object({
    timeoutSec: setting(v.pipe(v.number(), v.minValue(TIMEOUT_SECONDS.min), v.maxValue(TIMEOUT_SECONDS.max))),
    tcpFallback: setting(v.boolean()),
    selectedResolverId: setting(id),
    lastTransport: setting(transport),
  }),
});

export const storedDetail = v.object({
  version: v.literal(FORMAT_VERSION),
  record: v.looseObject({
    id,
    queryBytes: v.pipe(v.string(), v.base64()),
    responseBytes: v.optional(v.pipe(v.string(), v.base64())),
  }),
});

/** Throws where the data cannot be used, with a message that follows "The saved data …". */
export function checked(schema, json) {
  let data;
  try {
    data = JSON.parse(json);
  } catch {
    throw new Error('is damaged');
  }
  if (data?.version > FORMAT_VERSION) throw new Error('comes from a newer version of this app');
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (!result.success) throw new Error('is damaged');
  return result.output;
}
