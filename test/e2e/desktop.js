// The built desktop app, in Chromium. Only the Demo lab and loopback servers are ever asked.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { COMMAND } from '../support/command.js';

export const launchBrowser = () =>
  chromium.launch({
    executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-quic'],
  });

/** A fresh install, for the length of the test `context`. */
export async function openApp(context, browser, { width, colorScheme }) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dns-app-'));
  const shell = spawn(process.execPath, [COMMAND, '--demo', '--no-open'], {
    env: { DNS_DEBUG_DATA_DIR: folder },
  });
  const page = await browser.newPage({ viewport: { width, height: 844 }, colorScheme });
  context.after(async () => {
    await page.close();
    shell.kill();
    await once(shell, 'exit');
    fs.rmSync(folder, { recursive: true, force: true });
  });
  page.setDefaultTimeout(10_000);
  await page.goto(String(await once(shell.stdout, 'data')).trim());
  const find = (role, name) =>
    page
      .getByRole(role, { name, exact: typeof name === 'string' })
      .filter({ visible: true })
      .first();
  const app = {
    page,
    find,
    press: (name, role = 'button') => find(role, name).click(),
    fill: (label, text) => page.getByLabel(label, { exact: true }).fill(text),
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    open: (tab) => page.getByLabel(tab, { exact: true }).click(),
    async send(name) {
      await app.fill('Domain name', name);
      await page.keyboard.press('Enter');
      await page.getByRole('status').waitFor();
    },
    /** Saves a picture where SCREENSHOTS names a folder. */
    shoot: (name) =>
      process.env.SCREENSHOTS && page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${width}.png` }),
  };
  return app;
}
