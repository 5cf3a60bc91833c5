// Calls the desktop shell over a WebSocket. The other end is desktop/shell/bridge.js.
import { TransportError } from '../../common/transport/errors.js';
import { fromBase64 } from '../../common/wire/bytes.js';

const GONE = 'The desktop app has stopped. Run dns-debug again and open its new URL.';

/** Resolves to `{ call(method, ...args), onEvent(listener) }`. */
export async function connectToShell(url) {
  const socket = new WebSocket(url);
  const calls = new Map();
  const listeners = new Set();
  let lastId = 0;

  socket.onmessage = ({ data }) => {
    const { id, result, error, ...event } = JSON.parse(data);
    if (id === undefined) return listeners.forEach((listener) => listener(event));
    const { resolve, reject } = calls.get(id);
    calls.delete(id);
    return error
      ? reject(
          new TransportError(error.kind ?? 'network', error.message, error.bytes && fromBase64(error.bytes)),
        )
      : resolve(result);
  };

  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onclose = () => {
      reject(new Error(GONE));
      calls.forEach((call) => call.reject(new TransportError('network', GONE)));
    };
  });

  return {
    call: (method, ...args) =>
      new Promise((resolve, reject) => {
        if (socket.readyState !== WebSocket.OPEN) throw new TransportError('network', GONE);
        lastId += 1;
        calls.set(lastId, { resolve, reject });
        socket.send(JSON.stringify({ id: lastId, method, args }));
      }),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
