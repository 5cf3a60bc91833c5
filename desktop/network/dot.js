import { listenTo, openStream } from '../../src/common/transport/stream.js';
import { asTlsFailure, connectTls } from './tls.js';

export function openDot(endpoint, trustStore) {
  return openStream(({ onReady, onData, onEnd }) => {
    const socket = connectTls(endpoint, trustStore, ['dot'], () => onReady());
    return listenTo(socket, { onData, onEnd: (error) => onEnd(asTlsFailure(error)) });
  }, endpoint);
}
