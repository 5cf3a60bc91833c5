import { DIGEST_LENGTHS } from '../wire/registries/digests.js';
import { parseName } from './domainName.js';
import { InputError, attempt } from './inputError.js';

const DS_LINE = /^(\S+)\s+(?:(?:\d+|IN)\s+){0,2}DS\s+(\d{1,5})\s+(\d{1,3})\s+(\d{1,3})\s+([\da-f\s]+)$/i;

function parseLine(line) {
  const [, owner, keyTag, algorithm, digestType, spaced] = DS_LINE.exec(line) ?? [];
  if (!owner) throw new InputError('expected a DS record, such as “example. IN DS 12345 13 2 1A2B…”.');
  const digest = spaced.replace(/\s/g, '').toUpperCase();
  const digits = 2 * DIGEST_LENGTHS[digestType];
  if (digits && digest.length !== digits)
    throw new InputError(`the digest has ${digest.length} hex digits, but type ${digestType} has ${digits}.`);
  return {
    owner: parseName(owner).toLowerCase(),
    keyTag: Number(keyTag),
    algorithm: Number(algorithm),
    digestType: Number(digestType),
    digest,
  };
}

/** DS records as dig prints them, with or without comments, parentheses and the RRSIGs beside them. */
export function parseTrustAnchors(text) {
  const lines = text
    .replace(/(^|[^\\])[;#].*/gm, '$1')
    // The line breaks move behind the record, so that line numbers stay true.
    .replace(/\(([^()]*)\)/g, (_, inside) => ` ${inside.replace(/\s/g, ' ')}${inside.replace(/[^\n]/g, '')}`)
    .split(/\r\n?|\n/);
  const anchors = lines.flatMap((line, index) => {
    if (line.trim() === '' || /\sRRSIG\s/i.test(line)) return [];
    const { value, error } = attempt(() => parseLine(line.trim()));
    if (error) throw new InputError(`Line ${index + 1}: ${error}`);
    return [value];
  });
  if (anchors.length === 0) throw new InputError('There is no DS record in it.');
  return anchors;
}
