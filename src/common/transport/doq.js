// What DoQ is on every platform (RFC 9250), whichever QUIC library carries it.
import { cancelled, closedEarly, socketFailure } from './errors.js';
import { FrameReader, frame } from './framing.js';
import { demandReplyTo } from './matching.js';

const MAX_STREAMS = 8; // servers commonly allow no more than ten

/**
 * A channel with one QUIC connection and a stream for each query. `connect()` gives
 * `{ ready, request, close }`. `request(bytes)` sends them, ends the stream, and resolves to all
 * that the server sent on it, even where it was cut short.
 */
export function openDoq(connect, endpoint) {
  const queue = [];
  let connection;
  let streams = 0;
  let isClosed = false;

  async function send(query) {
    if (isClosed) throw cancelled();
    connection ??= connect();
    await connection.ready;
    const frames = new FrameReader();
    const [reply] = frames.push(await connection.request(frame(query)));
    if (!reply) throw closedEarly(endpoint, frames.partial);
    return demandReplyTo(query, reply);
  }

  return {
    async exchange(query) {
      if (streams < MAX_STREAMS) streams += 1;
      else await new Promise((resolve) => queue.push(resolve));
      try {
        return await send(query);
      } catch (error) {
        throw socketFailure(error, endpoint);
      } finally {
        if (queue.length > 0) queue.shift()();
        else streams -= 1;
      }
    },
    close() {
      isClosed = true;
      connection?.close();
    },
  };
}
