// Which of a resolver's addresses to use.
import { isIpAddress, isIpv6 } from '../input/ipAddress.js';
import { TransportError } from './errors.js';

const OTHER_FAMILY_DELAY_MS = 1000;

/** The route's first address, and then its first of the other IP version. */
export async function candidateAddresses(network, { hosts, transport }) {
  const [host] = hosts;
  if (transport === 'doh' && !network.dialsDohByAddress) return [host];
  const addresses = isIpAddress(host)
    ? hosts
    : await network.resolveHost(host).catch((error) => {
        throw new TransportError('lookup', `Could not find the address of ${host}: ${error.message}`);
      });
  return [addresses[0], addresses.find((address) => isIpv6(address) !== isIpv6(addresses[0]))].filter(
    Boolean,
  );
}

/**
 * Tries the second address only when the first cannot be reached or stays silent, so that a
 * healthy network sees one query, and one with a single IP version still gets an answer.
 */
export function firstToAnswer([first, second], attempt, { timeoutMs, schedule }) {
  if (!second) return attempt(first);
  return new Promise((resolve, reject) => {
    let backup;
    let isSettled = false;
    const startBackup = () => {
      if (isSettled || backup) return;
      backup = attempt(second);
      backup.then(resolve, () => {});
    };
    schedule(startBackup, Math.min(OTHER_FAMILY_DELAY_MS, timeoutMs / 2));
    attempt(first)
      .catch((error) => {
        if (!['unreachable', 'refused'].includes(error.kind)) throw error;
        startBackup();
        return backup.catch((other) => Promise.reject(other.kind === 'unreachable' ? error : other));
      })
      .finally(() => (isSettled = true))
      .then(resolve, reject);
  });
}
