// Presentation format (RFC 1035 §5.1). Whatever comes out of here is safe to print.

const decimalEscape = (code) => `\\${String(code).padStart(3, '0')}`;

function escaper(special, firstPrintable) {
  const table = Array.from({ length: 256 }, (_, code) => {
    if (code < firstPrintable || code > 0x7e) return decimalEscape(code);
    const character = String.fromCharCode(code);
    return special.includes(character) ? `\\${character}` : character;
  });
  return (bytes, start = 0, end = bytes.length) => {
    let text = '';
    for (let at = start; at < end; at += 1) text += table[bytes[at]];
    return text;
  };
}

export const escapeLabel = escaper('"().;\\@$', 0x21);
export const escapeString = escaper('"\\', 0x20);
export const quoteString = (bytes) => `"${escapeString(bytes)}"`;

// C0 and C1 controls, line separators, and the marks that reorder text.
// eslint-disable-next-line no-control-regex
const UNSAFE = /[\x00-\x1f\x7f-\x9f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;

/** Escapes what could move a cursor or reorder a line, and leaves other Unicode readable. */
export function escapeControls(text) {
  return text.replace(UNSAFE, (character) =>
    Array.from(new TextEncoder().encode(character), decimalEscape).join(''),
  );
}

export const utf8Text = (bytes) => escapeControls(new TextDecoder().decode(bytes));
