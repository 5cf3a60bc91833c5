// What every transport must do.
import { createNodeNetwork } from '../../desktop/network/nodeNetwork.js';
import { LAB_ANCHORS, answerFromLab } from '../../lab/standIn.js';
import { fromBase64 } from '../../src/common/wire/bytes.js';
import { makeCertificates } from '../support/certificates.js';
import { ask } from '../support/lab.js';
import { largeReply } from '../support/replies.js';
import { SERVERS, resolverAt } from '../support/servers.js';
import { until } from '../support/waiting.js';

let certificates;
let network;
let server;
beforeAll(async () => {
  certificates = await makeCertificates();
  network = createNodeNetwork({ extraCa: certificates.ca });
});

// A QUIC server takes seconds to forget a failed handshake, so the next test does not wait for it.
const closing = [];
afterEach(() => void closing.push(server.close()));
afterAll(() => Promise.all(closing));

const available = SERVERS.filter(({ transport }) => createNodeNetwork().transports.includes(transport));

describe.each(available)('$title', ({ transport, start }) => {
  const serve = async (answer, identity = 'good') => (server = await start(answer, certificates[identity]));
  const send = ({ qname = 'www.secure.test.', resolver, ...options } = {}) =>
    ask(resolverAt(server.port, { trust: { anchors: LAB_ANCHORS }, ...resolver }), qname, {
      network,
      transport,
      ...options,
    });

  test('carries a query and its walk on one connection, and shows what was sent', async () => {
    const received = [];
    await serve((query) => received.push(query) && answerFromLab(query));
    const record = await send({ qname: 'chain.secure.test.' });
    expect(record).toMatchObject({ verdict: 'secure', server: { address: '127.0.0.1', port: server.port } });
    expect([...fromBase64(record.queryBytes)]).toEqual([...received[0].bytes]);
    expect(new Set(received.map(({ id }) => id)).size).toBe(transport === 'doq' ? 1 : received.length);
    expect(server.connections()).toBe(transport === 'udp' ? 0 : 1);
    await until(() => server.openConnections() === 0);
  });

  test('carries a 60 KB answer', async () => {
    await serve((query) => (query.cd ? answerFromLab(query) : largeReply(query, 60_000)));
    const record = await send({ qtype: 'TXT' });
    expect(fromBase64(record.responseBytes).length).toBeGreaterThan(59_900);
    expect(record).toMatchObject({ verdict: 'bogus', retriedOverTcp: transport === 'udp' });
  });

  test('times out on silence', async () => {
    await serve(() => undefined);
    expect(await send({ timeoutSec: 1 })).toMatchObject({
      verdict: 'error',
      errorMessage: 'No response within 1 s',
    });
  });

  test('reports a refusal', async () => {
    await (await serve(answerFromLab)).close();
    expect(await send()).toMatchObject({
      verdict: 'error',
      errorMessage: `Connection refused by 127.0.0.1:${server.port}`,
    });
  });

  test('keeps the bytes of a reply that is cut short', async () => {
    await serve((query) =>
      transport === 'udp' ? answerFromLab(query).subarray(0, 80) : { cut: answerFromLab(query) },
    );
    const record = await send();
    expect(record).toMatchObject({
      verdict: 'error',
      errorMessage: expect.stringMatching(/in mid-reply|Malformed response at offset/),
    });
    expect(fromBase64(record.responseBytes).length).toBeGreaterThan(70);
  });

  test('closes everything on cancel', async () => {
    const controller = new AbortController();
    await serve(() => controller.abort());
    await expect(send({ signal: controller.signal })).rejects.toThrow('Cancelled');
    await until(() => server.openConnections() === 0);
  });

  if (transport === 'udp' || transport === 'tcp') return;

  test.each([
    ['expired', /has expired/],
    ['wrong-name', /not valid for the name dns.lab.test/],
    ['nameless', /not valid for the name dns.lab.test/],
    ['untrusted', /not from a trusted authority/],
  ])('sends nothing to a server whose certificate is %s', async (identity, cause) => {
    const answer = jest.fn(answerFromLab);
    await serve(answer, identity);
    const { verdict, errorMessage } = await send();
    expect([verdict, errorMessage]).toEqual(['error', expect.stringMatching(cause)]);
    expect(errorMessage).toContain(`Certificate subject: CN=${identity}`);
    expect(answer).not.toHaveBeenCalled();
  });

  test.each([
    ['good', 'secure'],
    ['wrong-name', 'error'],
  ])('checks an address against a %s certificate', async (identity, verdict) => {
    await serve(answerFromLab, identity);
    const resolver = { tlsName: '127.0.0.1', dohUrl: `https://127.0.0.1:${server.port}/` };
    expect((await send({ resolver })).verdict).toBe(verdict);
  });
});
