import { isIpv6, sameAddress } from '../input/ipAddress.js';
import { cancelled, socketFailure } from './errors.js';
import { PendingQueries } from './matching.js';

/** A channel on `dgram`: Node's module, or anything with its connected sockets. */
export function openUdp(dgram, endpoint) {
  const { address, port } = endpoint;
  const pending = new PendingQueries();
  let isClosed = false;
  const fail = (error) => error && pending.failAll(socketFailure(error, endpoint));

  const socket = dgram.createSocket({ type: isIpv6(address) ? 'udp6' : 'udp4' });
  socket.on('error', fail);
  socket.on('message', (reply, sender) => {
    if (sender.port === port && sameAddress(sender.address, address)) pending.deliver(new Uint8Array(reply));
  });
  const connected = new Promise((resolve, reject) => {
    socket.connect(port, address, (error) => (error ? reject(error) : resolve()));
  });

  return {
    exchange(query) {
      connected.then(() => isClosed || socket.send(query, fail)).catch(fail);
      return pending.add(query);
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      pending.failAll(cancelled());
      socket.close();
    },
  };
}
