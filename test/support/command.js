import { execFile } from 'node:child_process';

/** The built command, from the project's root. */
export const COMMAND = 'dist/dns-debug.cjs';

export function run(program, args, options) {
  return new Promise((resolve) => {
    const child = execFile(program, args, { maxBuffer: 2 ** 28, ...options }, (_, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr }),
    );
  });
}

export const runCommand = (args, options) => run(process.execPath, [COMMAND, ...args], options);
