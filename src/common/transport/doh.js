// What DoH is on every platform (RFC 8484), whichever HTTP client carries it.
import { concatBytes } from '../wire/bytes.js';
import { MAX_MESSAGE_LENGTH } from '../wire/header.js';
import { TransportError, closedEarly } from './errors.js';
import { demandReplyTo } from './matching.js';

const MEDIA_TYPE = 'application/dns-message';

export const DOH_HEADERS = { 'content-type': MEDIA_TYPE, accept: MEDIA_TYPE };

/** Reads no further than a DNS message can go. `nextChunk` resolves to nothing at the end. */
async function readBody(nextChunk) {
  const chunks = [];
  let length = 0;
  try {
    for (let chunk; length <= MAX_MESSAGE_LENGTH && (chunk = await nextChunk()); length += chunk.length)
      chunks.push(chunk);
  } catch {
    return { bytes: concatBytes(chunks), isCut: true };
  }
  return { bytes: concatBytes(chunks).slice(0, MAX_MESSAGE_LENGTH), isTooLong: length > MAX_MESSAGE_LENGTH };
}

/** The DNS message in an HTTP response, or a TransportError that keeps the body. */
export async function readDohResponse(query, endpoint, { status, contentType, nextChunk }) {
  const { bytes, isCut, isTooLong } = await readBody(nextChunk);
  if (status !== 200) {
    const redirect = status >= 300 && status < 400 ? ', a redirect, which is not followed' : '';
    throw new TransportError(
      'http-status',
      `The DoH server answered with HTTP status ${status}${redirect}`,
      bytes,
    );
  }
  if (contentType?.split(';')[0].trim().toLowerCase() !== MEDIA_TYPE) {
    throw new TransportError(
      'content-type',
      `The DoH server sent content type ${contentType ?? '(none)'}, not ${MEDIA_TYPE}`,
      bytes,
    );
  }
  if (isTooLong)
    throw new TransportError(
      'malformed',
      'The DoH body is longer than 65,535 bytes, the most that a DNS message can be',
      bytes,
    );
  if (isCut) throw closedEarly(endpoint, bytes);
  return demandReplyTo(query, bytes);
}
