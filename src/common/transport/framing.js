// The two-byte length prefix of TCP, DoT and DoQ (RFC 1035 §4.2.2, RFC 9250 §4.2).
import { concatBytes, readUint16, uint16 } from '../wire/bytes.js';

const PREFIX_LENGTH = 2;

export const frame = (message) => concatBytes([uint16(message.length), message]);

/** Puts messages back together, however the stream was split or joined. */
export class FrameReader {
  chunks = [];
  length = 0;
  needed = PREFIX_LENGTH;

  /** Gives the messages that this chunk completes. */
  push(chunk) {
    this.chunks.push(chunk);
    this.length += chunk.length;
    if (this.length < this.needed) return [];
    const messages = [];
    let rest = concatBytes(this.chunks);
    for (;;) {
      this.needed = PREFIX_LENGTH + (rest.length < PREFIX_LENGTH ? 0 : readUint16(rest, 0));
      if (rest.length < this.needed) break;
      messages.push(rest.slice(PREFIX_LENGTH, this.needed));
      rest = rest.subarray(this.needed);
    }
    this.chunks = [rest];
    this.length = rest.length;
    return messages;
  }

  /** What has arrived of an unfinished message. */
  get partial() {
    return concatBytes(this.chunks).subarray(PREFIX_LENGTH);
  }
}
