import { styleText } from 'node:util';
import { rehearseVerification } from '../../src/common/dnssec/algorithms.js';
import { lookup } from '../../src/common/lookup.js';
import { expandRecord } from '../../src/common/report/messages.js';
import { formatReport } from '../../src/common/report/report.js';
import { createNodeNetwork } from '../network/nodeNetwork.js';
import { readCa } from './files.js';
import { requestFrom } from './request.js';

export const EXIT_STATUS = { secure: 0, insecure: 0, bogus: 1, indeterminate: 3, error: 4 };

const COLOURS = {
  secure: 'green',
  insecure: 'cyan',
  bogus: 'red',
  indeterminate: 'yellow',
  error: 'magenta',
};

function render(record, { json }) {
  if (json) return `${JSON.stringify(expandRecord(record), null, 2)}\n`;
  const hasColour = process.stdout.isTTY && process.stdout.hasColors();
  return formatReport(record, hasColour ? (verdict, text) => styleText(COLOURS[verdict], text) : undefined);
}

const REHEARSE_AFTER_MS = 5; // a resolver on this machine has answered by then
const MAX_REHEARSALS = 20;

/** Spends the wait for the network on warming up, until the walk has `verified` something. */
function rehearseWhileWaiting(verified, left = MAX_REHEARSALS, delayMs = REHEARSE_AFTER_MS) {
  setTimeout(() => {
    if (verified.size > 0 || left === 0) return;
    rehearseVerification();
    rehearseWhileWaiting(verified, left - 1, 1);
  }, delayMs).unref();
}

/** Resolves to the exit status. */
export async function runQuery(words, options) {
  const network = createNodeNetwork({ extraCa: readCa(options.ca) });
  const demo = options.demo ? await (await import('../../lab/demo.js')).startDemo() : undefined;
  try {
    const request = requestFrom(words, options, { network, demo: demo?.resolver });
    const verified = new Map();
    const looking = lookup(request, { network, random: crypto, verified });
    rehearseWhileWaiting(verified);
    const record = await looking;
    process.stdout.write(render(record, options));
    return EXIT_STATUS[record.verdict];
  } finally {
    demo?.close();
  }
}
