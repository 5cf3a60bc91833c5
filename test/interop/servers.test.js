// Verdicts from servers that we did not write. Needs bind9, unbound, and aioquic in $PYTHON.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { createNodeNetwork } from '../../desktop/network/nodeNetwork.js';
import { freePort, startBindResolver, startUnbound, writeConfig } from '../../lab/tools/daemons.js';
import { startLiveLab } from '../../lab/tools/live.js';
import { ZONES } from '../../lab/zones.js';
import { makeCertificates } from '../support/certificates.js';
import { ask } from '../support/lab.js';
import { resolverAt } from '../support/servers.js';

const lab = await startLiveLab(ZONES);
const { ca, good } = await makeCertificates();
const network = createNodeNetwork({ extraCa: ca });
const files = {
  keyFile: writeConfig(lab.folder, 'key.pem', good.key),
  certFile: writeConfig(lab.folder, 'cert.pem', good.cert),
};

const targets = [];
for (const [name, start] of [
  ['BIND', startBindResolver],
  ['Unbound', startUnbound],
]) {
  const tls = { ...files, dot: await freePort(), doh: await freePort() };
  const { port } = await lab.add(start(lab, lab.authority, tls));
  targets.push([name, 'udp', port], [name, 'tcp', port], [name, 'dot', tls.dot], [name, 'doh', tls.doh]);
}
const doqPort = await freePort();
const [, , unboundPort] = targets.find(([name]) => name === 'Unbound');
const doq = spawn(process.env.PYTHON ?? 'python3', [
  'test/interop/doqServer.py',
  doqPort,
  unboundPort,
  files.certFile,
  files.keyFile,
]);
await once(doq.stdout, 'data', { signal: AbortSignal.timeout(20_000) });
targets.push(['aioquic', 'doq', doqPort]);

after(() => {
  doq.kill();
  lab.stop();
});

for (const [name, transport, port] of targets) {
  test(`${name} over ${transport}`, async () => {
    const resolver = resolverAt(port, { trust: { anchors: lab.anchors } });
    for (const [qname, verdict] of [
      ['chain.secure.test.', 'secure'],
      ['missing.nsec3.test.', 'secure'],
      ['www.bad-signature.test.', 'bogus'],
    ]) {
      const record = await ask(resolver, qname, { network, transport, cd: true });
      assert.equal(record.verdict, verdict, `${qname}: ${record.bogusReason ?? record.errorMessage}`);
    }
  });
}
