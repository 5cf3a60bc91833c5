import { attempt } from '../../common/input/inputError.js';
import { parseQueryType } from '../../common/input/queryType.js';
import { RECORD_TYPES } from '../../common/wire/recordTypes.js';

const OPTIONS = [
  ...RECORD_TYPES.map(({ type, code, about }) => ({
    value: type,
    label: type,
    hint: `${about} · type ${code}`,
  })),
  { value: 'ANY', label: 'ANY', hint: 'Whatever the server will give · type 255' },
];

/** The exact type first, then names that start with the text, then any mention. */
function find(input) {
  const text = input.trim().toUpperCase();
  const { value: exact } = attempt(() => parseQueryType(text));
  const generic = exact && { value: exact, label: exact, hint: 'Shown as raw data (RFC 3597)' };
  const found = [
    OPTIONS.find(({ value }) => value === exact) ?? generic,
    ...OPTIONS.filter(({ label }) => label.startsWith(text)),
    ...OPTIONS.filter(({ label, hint }) => `${label} ${hint}`.toUpperCase().includes(text)),
  ];
  return [...new Set(found.filter(Boolean))];
}

export const TYPE_SEARCH = {
  label: 'Search types',
  find,
  nothingFound: 'No such type. Enter its number to ask for any other.',
};
