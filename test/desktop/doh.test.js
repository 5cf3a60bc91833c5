import { createNodeNetwork } from '../../desktop/network/nodeNetwork.js';
import { LAB_ANCHORS, answerFromLab } from '../../lab/standIn.js';
import { fromBase64 } from '../../src/common/wire/bytes.js';
import { makeCertificates } from '../support/certificates.js';
import { ask } from '../support/lab.js';
import { SERVERS, resolverAt } from '../support/servers.js';

let certificates;
let network;
beforeAll(async () => {
  certificates = await makeCertificates();
  network = createNodeNetwork({ extraCa: certificates.ca });
});

describe.each(SERVERS.filter(({ transport }) => transport === 'doh'))('$title', ({ start }) => {
  async function send(answer) {
    const server = await start(answer, certificates.good);
    const resolver = resolverAt(server.port, { trust: { anchors: LAB_ANCHORS } });
    return ask(resolver, 'www.secure.test.', { network, transport: 'doh' }).finally(server.close);
  }

  test('posts to the template’s URL, and returns no cookie', async () => {
    const requests = [];
    const record = await send((query, { method, url, headers }) => {
      requests.push([method, url, headers['content-type'], headers.cookie]);
      return { body: answerFromLab(query), headers: { 'set-cookie': 'id=1' } };
    });
    expect(record.verdict).toBe('secure');
    expect(requests).toEqual(Array(6).fill(['POST', '/dns-query', 'application/dns-message', undefined]));
  });

  test.each([
    [{ status: 503, body: 'busy' }, /HTTP status 503$/, 4],
    [
      { status: 307, body: 'moved', headers: { location: '/elsewhere' } },
      /307, a redirect, which is not followed/,
      5,
    ],
    [{ body: '<html>', headers: { 'content-type': 'text/html' } }, /content type text\/html/, 6],
    [{ body: 'x'.repeat(200_000) }, /longer than 65,535 bytes/, 65_535],
    [{ body: '\0'.repeat(12) }, /does not match the query/, 12],
  ])('failure %# has its own message, and keeps the body', async (reply, message, length) => {
    const answer = jest.fn(() => reply);
    const record = await send(answer);
    expect(record).toMatchObject({ verdict: 'error', errorMessage: expect.stringMatching(message) });
    expect(fromBase64(record.responseBytes)).toHaveLength(length);
    expect(answer).toHaveBeenCalledTimes(1);
  });

  test('reconnects where the server closes after each response', async () => {
    const record = await send((query, request) => {
      if (!request.stream) return { body: answerFromLab(query), headers: { connection: 'close' } };
      if (!query.cd) request.stream.session.close();
      return answerFromLab(query);
    });
    expect(record.verdict).toBe('secure');
  });
});
