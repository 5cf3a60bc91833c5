import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The answer section as dig prints it, as `{ name, type, data }`. */
export async function digAnswer(port, name, type) {
  const options = ['-r', '+noall', '+answer', '+nosplit', '+dnssec', '+cd', '+tcp', '+noidnin', '+noidnout'];
  const { stdout } = await promisify(execFile)('dig', [
    ...options,
    '@127.0.0.1',
    '-p',
    `${port}`,
    '-q',
    name,
    '-t',
    type,
  ]);
  return [...stdout.matchAll(/^(\S+)\s+\d+\s+IN\s+(\S+)\s+(.*)$/gm)].map(([, owner, typeText, data]) => ({
    name: owner,
    type: typeText,
    data,
  }));
}
