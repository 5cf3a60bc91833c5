import { ROOT } from '../../wire/name.js';

/** Who takes a next step. */
export const WHO = {
  owner: 'Zone owner',
  parent: 'Parent or registrar',
  resolver: 'Resolver operator',
  clock: 'This device’s clock',
  user: 'You',
};

/**
 * A verdict with its explanation. The walk throws one wherever trust ends.
 * `nextStep` is `{ who, action, record? }`, where `record` is a line to publish.
 */
export class Finding {
  constructor({ verdict, zone, reason, nextStep }) {
    Object.assign(this, { verdict, zone, reason, nextStep });
  }
}

/** A name for use in a sentence, where a trailing dot would read as a full stop. */
export const plain = (name) => (name === ROOT ? 'the root' : name.slice(0, -1));
export const plainTitle = ({ name, title }) =>
  name === ROOT ? `the root’s${title.slice(1)}` : title.replace(/\. (?=\S+$)/, ' ');

const MAX_LISTED = 6;

export function list(items) {
  const unique = [...new Set(items)];
  const more = unique.length > MAX_LISTED ? ` and ${unique.length - MAX_LISTED} more` : '';
  return unique.slice(0, MAX_LISTED).join(', ') + more;
}

export const alteredByResolver = (finding, { code, name }) =>
  new Finding({
    ...finding,
    reason: `${finding.reason} The resolver reports EDE ${code} (${name}), so it may have altered the answer.`,
    nextStep: {
      who: WHO.resolver,
      action:
        'Check whether the resolver blocks or rewrites this name. An unfiltered resolver shows the zone’s own answer.',
    },
  });
