import dgram from 'react-native-udp';

/** react-native-udp with the connected sockets of Node, which it lacks. openUdp checks the sender. */
export const phoneDgram = {
  createSocket({ type }) {
    const socket = dgram.createSocket({ type });
    let peer;
    return {
      on: (event, listener) => socket.on(event, listener),
      connect(port, address, done) {
        peer = [port, address];
        socket.bind(0, type === 'udp6' ? '::' : '0.0.0.0', done);
      },
      send: (bytes, done) => socket.send(bytes, undefined, undefined, ...peer, done),
      close: () => socket.close(),
    };
  },
};
