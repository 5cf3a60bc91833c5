// DoH over HTTP/2, or HTTP/1.1 where that is all the server has. Node's fetch has only the latter.
import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { DOH_HEADERS, readDohResponse } from '../../src/common/transport/doh.js';
import { cancelled, closedEarly, socketFailure } from '../../src/common/transport/errors.js';
import { asTlsFailure, connectTls } from './tls.js';

const ignore = () => {};

/** Resolves to `{ status, headers, body }`. */
function http2Client(socket, url) {
  const session = http2.connect(url.origin, { createConnection: () => socket }).on('error', ignore);
  return {
    isUsable: () => !session.closed && !session.destroyed,
    async post(query, headers) {
      const stream = session
        .request({ ':method': 'POST', ':path': url.pathname + url.search, ...headers })
        .end(query);
      const [head] = await Promise.race([once(stream, 'response'), once(stream, 'close')]);
      return head && { status: head[':status'], headers: head, body: stream };
    },
  };
}

// HTTP/1.1 carries one request at a time, so the agent queues them on one kept-alive connection.
function http1Client(firstSocket, url, connect) {
  const spare = [firstSocket];
  const agent = new http.Agent({ keepAlive: true, maxSockets: 1 });
  agent.createConnection = (_, done) =>
    spare.pop() ?? void connect(['http/1.1']).then((socket) => done(null, socket), done);
  return {
    isUsable: () => true,
    async post(query, headers) {
      const options = {
        agent,
        method: 'POST',
        path: url.pathname + url.search,
        headers: { ...headers, host: url.host },
      };
      const [response] = await once(http.request(options).on('error', ignore).end(query), 'response');
      return { status: response.statusCode, headers: response.headers, body: response };
    },
  };
}

export function openDoh(endpoint, trustStore) {
  const url = new URL(endpoint.url);
  const sockets = [];
  let client;
  let isClosed = false;

  const connect = (protocols) =>
    new Promise((resolve, reject) => {
      if (isClosed) throw cancelled();
      const socket = connectTls(endpoint, trustStore, protocols, resolve);
      sockets.push(socket.on('error', reject).on('close', () => reject(closedEarly(endpoint))));
    });

  async function openClient() {
    const socket = await connect(['h2', 'http/1.1']);
    return socket.alpnProtocol === 'h2' ? http2Client(socket, url) : http1Client(socket, url, connect);
  }

  async function usableClient() {
    const current = (client ??= openClient());
    if (!(await current).isUsable() && client === current) client = openClient();
    return client;
  }

  async function exchange(query) {
    const response = await (
      await usableClient()
    ).post(query, { ...DOH_HEADERS, 'content-length': query.length });
    if (!response) throw closedEarly(endpoint);
    const { status, headers, body } = response;
    const chunks = body[Symbol.asyncIterator]();
    async function nextChunk() {
      const { value } = await chunks.next();
      // An HTTP/2 stream that is cut off ends as quietly as a whole one.
      if (!value && body.rstCode) throw closedEarly(endpoint);
      return value;
    }
    return readDohResponse(query, endpoint, { status, contentType: headers['content-type'], nextChunk });
  }

  return {
    exchange: (query) =>
      exchange(query).catch((error) => Promise.reject(socketFailure(asTlsFailure(error), endpoint))),
    close() {
      isClosed = true;
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
