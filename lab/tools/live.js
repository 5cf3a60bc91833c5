import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseTrustAnchors } from '../../src/common/input/trustAnchors.js';
import { startAuthority, writeConfig } from './daemons.js';
import { signHierarchy } from './sign.js';

/** Signs `zones` in a scratch folder and serves them from BIND. `stop()` also ends what `add` was given. */
export async function startLiveLab(zones) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dns-lab-'));
  const lab = signHierarchy(folder, zones);
  const authority = await startAuthority(lab);
  const servers = [authority];
  return {
    ...lab,
    authority,
    anchors: parseTrustAnchors(lab.anchor),
    anchorFile: writeConfig(folder, 'anchor', `${lab.anchor}\n`),
    async add(starting) {
      servers.push(await starting);
      return starting;
    },
    stop() {
      servers.forEach((server) => (server.stop ?? server.close)());
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
