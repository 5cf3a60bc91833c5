import { escapeControls } from '../wire/escape.js';

/** Something that the user typed and can correct. Its message names the cause. */
export class InputError extends Error {}

const MAX_QUOTED = 40;

export function quoted(text) {
  return `“${escapeControls(text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text)}”`;
}

/** Gives `{ value }` or `{ error }`, for forms that show the message beside the field. */
export function attempt(parse) {
  try {
    return { value: parse() };
  } catch (error) {
    if (error instanceof InputError) return { error: error.message };
    throw error;
  }
}
