import { styleText } from 'node:util';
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

/** Resolves to the exit status. */
export async function runQuery(words, options) {
  const network = createNodeNetwork({ extraCa: readCa(options.ca) });
  const demo = options.demo ? await (await import('../../lab/demo.js')).startDemo() : undefined;
  try {
    const request = requestFrom(words, options, { network, demo: demo?.resolver });
    const record = await lookup(request, { network, random: crypto });
    process.stdout.write(render(record, options));
    return EXIT_STATUS[record.verdict];
  } finally {
    demo?.close();
  }
}
