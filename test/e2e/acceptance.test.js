import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, describe, test } from 'node:test';
import axe from 'axe-core';
import { startServer } from '../../lab/server.js';
import { launchBrowser, openApp } from './desktop.js';

const browser = await launchBrowser();
after(() => browser.close());

async function inspect(app, name) {
  await app.shoot(name);
  await app.page.evaluate(axe.source);
  const { violations } = await app.page.evaluate('axe.run()');
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  assert.deepEqual(
    serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 160)}`),
    [],
  );
}

async function addResolver(app, host, port = '53') {
  await app.open('Resolvers');
  await app.press('Add resolver');
  await app.fill('Name', 'Mine');
  await app.fill('Host', host);
  await app.fill('UDP port', port);
  await app.press('Save');
}

async function chooseMine(app) {
  await app.open('Query');
  await app.press(/^Resolver:/);
  await app.press(/^Mine/, 'radio');
  await app.find('button', 'Resolver: Mine').waitFor();
}

for (const view of [
  { width: 390, colorScheme: 'light' },
  { width: 1280, colorScheme: 'dark' },
]) {
  describe(`at ${view.width} px`, { concurrency: 3 }, () => {
    const check = (title, body) =>
      test(title, async (context) => body(await openApp(context, browser, view), context));

    check('check 1: empty start', async (app) => {
      await app.see('Try a sample');
      await inspect(app, 'query');
      await app.open('History');
      await app.see('No queries yet');
      await app.open('Resolvers');
      await app.see('Add your own resolver');
      await app.see('Control D');
      await app.shoot('resolvers');
    });

    check('check 2: add a resolver', async (app) => {
      await addResolver(app, '192.0.2.53');
      await app.find('button', 'Delete Mine').waitFor();
      await chooseMine(app);
    });

    check('check 3: reject bad input', async (app) => {
      await addResolver(app, '127.0.0.1', '70000');
      await app.see('from 1 to 65535');
      await app.shoot('form');
      await app.press('Back');
      await app.press('Discard');
      await app.see('Add your own resolver');
    });

    check('check 5: broken signature', async (app) => {
      await app.press(/^CD/, 'switch');
      await app.send('www.bad-signature.test');
      assert.match(
        await app.page.getByRole('status').innerText(),
        /Bogus[^]*zone bad-signature.test[^]*RRSIG verification failed/,
      );
      await inspect(app, 'answer');
      await app.press('DNSSEC', 'tab');
      await inspect(app, 'dnssec');
    });

    check('check 6: non-existent name', async (app) => {
      await app.send('missing.nsec3.test');
      await app.see(/^Secure$/);
      await app.see('NXDOMAIN');
      await app.press('DNSSEC', 'tab');
      assert.equal(await app.page.getByRole('button', { name: /pass.*NSEC3 proof/ }).count(), 3);
    });

    check('check 7: highlight bytes', async (app) => {
      await app.send('www.secure.test');
      await app.press('Bytes', 'tab');
      await app.press('Header');
      for (const bit of ['RD 1', 'CD 0', 'AD 1']) await app.see(bit);
      for (const side of ['query', 'response'])
        assert.equal(await app.page.getByTestId(`${side}-highlighted`).count(), 12);
      await inspect(app, 'bytes');
    });

    check('check 8: truncation fallback', async (app) => {
      await app.press(/^large.secure.test/);
      await app.see('retried over TCP');
    });

    check('check 9: timeout', async (app, context) => {
      const silent = await startServer(() => undefined);
      context.after(silent.close);
      await app.open('Settings');
      await app.fill('Timeout in seconds', '2');
      await app.shoot('settings');
      await addResolver(app, `127.0.0.1:${silent.port}`);
      await chooseMine(app);
      await app.send('www.secure.test');
      await app.see('No response within 2 s');
      await app.press('Back');
      await app.open('History');
      await app.see(/^Error$/);
    });

    check('check 11: share report', async (app) => {
      await app.send('www.secure.test');
      await app.press('Share');
      const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Save as file')]);
      assert.match(
        fs.readFileSync(await download.path(), 'utf8'),
        /^Verdict: Secure[^]*;; Question[^]*;; Answer[^]*;; Response bytes/,
      );
    });

    check('history keeps a result, and a swipe and Clear all delete', async (app) => {
      await app.send('www.rollover.test');
      await app.press('Back');
      await app.send('www.secure.test');
      await app.press('Back');
      await app.open('History');
      await app.shoot('history');
      await app.press(/^www.rollover.test/);
      await app.press('DNSSEC', 'tab');
      await app.see('matches no served key');
      await app.shoot('rollover');
      await app.press('Back');
      const { x, y } = await app.find('button', /^www.secure.test/).boundingBox();
      await app.page.mouse.move(x + 260, y + 20);
      await app.page.mouse.down();
      await app.page.mouse.move(x + 40, y + 20, { steps: 15 });
      await app.page.mouse.up();
      await app.page.getByLabel('Delete www.secure.test. A').waitFor({ state: 'detached' });
      await app.press('Clear all');
      await app.press('Delete all');
      await app.see('No queries yet');
    });
  });
}
