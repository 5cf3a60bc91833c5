import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `condition` holds, and fails after ten seconds. */
export async function until(condition) {
  for (let attempt = 0; attempt < 1000; attempt += 1) {
    if (await condition()) return;
    await sleep(10);
  }
  throw new Error(`Still not true: ${condition}`);
}
