import { typeName } from '../wire/recordTypes.js';
import { TYPE } from '../wire/registries/types.js';
import { InputError, quoted } from './inputError.js';

const MAX_TYPE = 0xffff;

/** The number of a type given by name or as `TYPEn`. Throws an InputError. */
export function typeCodeOf(input) {
  const text = input.trim().toUpperCase();
  const number = /^(?:TYPE)?(\d{1,9})$/.exec(text)?.[1];
  const code = number === undefined ? TYPE[text] : Number(number);
  if (code === undefined)
    throw new InputError(
      `${quoted(input)} is not a record type. Use a name such as AAAA, or TYPE and a number.`,
    );
  if (code > MAX_TYPE) throw new InputError(`A type number is at most ${MAX_TYPE}.`);
  if (code === TYPE.AXFR || code === TYPE.IXFR)
    throw new InputError('A zone transfer is not a single query, and is not supported.');
  return code;
}

export const parseQueryType = (input) => typeName(typeCodeOf(input));
