export const hexByte = (byte) => byte.toString(16).padStart(2, '0');
export const hexOffset = (offset) => offset.toString(16).padStart(4, '0');
export const asciiOf = (byte) => (byte >= 0x20 && byte < 0x7f ? String.fromCharCode(byte) : '.');

const ROW_LENGTH = 16;

export function hexDumpLines(bytes) {
  const lines = [];
  for (let offset = 0; offset < bytes.length; offset += ROW_LENGTH) {
    const row = Array.from(bytes.subarray(offset, offset + ROW_LENGTH));
    lines.push(
      `${hexOffset(offset)}  ${row
        .map(hexByte)
        .join(' ')
        .padEnd(ROW_LENGTH * 3)} ${row.map(asciiOf).join('')}`,
    );
  }
  return lines;
}
