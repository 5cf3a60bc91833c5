// DNS over a byte stream: TCP and DoT (RFC 7766).
import { cancelled, closedEarly, socketFailure } from './errors.js';
import { FrameReader, frame } from './framing.js';
import { PendingQueries } from './matching.js';

/**
 * A channel that pipelines all its queries on one connection, and reconnects when the server
 * closes it. `dial({ onReady, onData, onEnd })` starts a connection and gives `{ write, destroy }`.
 */
export function openStream(dial, endpoint) {
  const pending = new PendingQueries();
  let connection;
  let isPipelining = true;

  function sendWaiting() {
    if (pending.waiting.length === 0) return;
    connection ??= connect();
    if (!connection.isReady) return;
    const due = isPipelining ? pending.waiting : pending.waiting.slice(0, 1);
    for (const entry of due.filter(({ sentOn }) => sentOn !== connection)) {
      entry.sentOn = connection;
      connection.sent += 1;
      connection.socket.write(frame(entry.query));
    }
  }

  function handleEnd(ended, error) {
    connection = undefined;
    ended.socket.destroy();
    const { partial } = ended.frames;
    // Some servers hang up on a second query, and the reset can swallow their first reply.
    const mayDislikePipelining = ended.answered === 0 && ended.sent > 1;
    if (mayDislikePipelining) isPipelining = false;
    if (ended.answered > 0 || mayDislikePipelining) sendWaiting();
    else pending.failAll(error ? socketFailure(error, endpoint, partial) : closedEarly(endpoint, partial));
  }

  function connect() {
    const own = { frames: new FrameReader(), isReady: false, sent: 0, answered: 0 };
    const whileCurrent = (handle) => (value) => connection === own && handle(value);
    own.socket = dial({
      onReady: whileCurrent(() => {
        own.isReady = true;
        sendWaiting();
      }),
      onData: whileCurrent((chunk) => {
        own.answered += own.frames.push(chunk).filter((reply) => pending.deliver(reply)).length;
        sendWaiting();
      }),
      onEnd: whileCurrent((error) => handleEnd(own, error)),
    });
    return own;
  }

  return {
    exchange(query) {
      const reply = pending.add(query);
      sendWaiting();
      return reply;
    },
    close() {
      const open = connection;
      connection = undefined;
      open?.socket.destroy();
      pending.failAll(cancelled(open?.frames.partial));
    },
  };
}

/** Reports a socket of Node's shape to the listeners of `dial`. */
export function listenTo(socket, { onData, onEnd }) {
  socket.on('data', onData);
  socket.on('error', onEnd);
  socket.on('close', () => onEnd());
  return socket;
}

/** A channel on `net`: Node's module, or anything with its sockets. */
export function openTcp(net, endpoint) {
  return openStream((listeners) => {
    const socket = net.createConnection({ host: endpoint.address, port: endpoint.port }, () =>
      listeners.onReady(),
    );
    socket.setNoDelay(true);
    return listenTo(socket, listeners);
  }, endpoint);
}
