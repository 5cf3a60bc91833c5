import { readUint16 } from './bytes.js';
import { escapeLabel } from './escape.js';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, ROOT } from './name.js';

const POINTER_BITS = 0xc0; // RFC 1035 §4.1.4
const MAX_POINTERS = 127; // a name has at most 127 labels, so it never needs more

export class WireFault extends Error {
  constructor(offset, message) {
    super(message);
    this.offset = offset;
  }
}

/**
 * The one bounded cursor that all decoding goes through. Given a `regions` list, it adds a
 * ByteRegion for each field that it reads.
 */
export class Reader {
  constructor(bytes, regions = null) {
    this.bytes = bytes;
    this.regions = regions;
    this.at = 0;
    this.end = bytes.length;
    this.scope = 'the message';
    this.fieldLabel = 'header';
    /** The region kind of the fields being read, and the record that they belong to. */
    this.kind = 'header';
    this.part = 'Header';
  }

  get remaining() {
    return this.end - this.at;
  }

  fail(message, offset = this.at) {
    throw new WireFault(offset, message);
  }

  skip(length) {
    if (length > this.remaining) {
      this.fail(`${this.fieldLabel} needs ${length} bytes, but ${this.scope} has ${this.remaining} left`);
    }
    this.at += length;
    return this.at - length;
  }

  take(length = this.remaining) {
    return this.bytes.subarray(this.skip(length), this.at);
  }

  uint(length) {
    let value = 0;
    for (let at = this.skip(length); at < this.at; at += 1) value = value * 256 + this.bytes[at];
    return value;
  }

  /** Reads a value in one of the formats of formats.js. */
  field(label, format) {
    if (format.readParts) return format.readParts(this, label);
    const start = this.at;
    this.fieldLabel = label;
    const value = format.read(this);
    if (this.regions && this.at > start) {
      this.mark(start, this.kind, label, (format.describe ?? format.text)(value), format.encoding);
    }
    return value;
  }

  mark(start, kind, label, value, encoding) {
    const region = { start, length: this.at - start, kind, label, value, encoding, part: this.part };
    this.regions.push(region);
    return region;
  }

  /** Runs `read` on the next `length` bytes alone, which it must use up. */
  within(length, scope, read) {
    if (length > this.remaining) {
      this.fail(`${scope} should be ${length} bytes long, but ${this.scope} has ${this.remaining} left`);
    }
    const { end, scope: outerScope } = this;
    this.end = this.at + length;
    this.scope = scope;
    const value = read();
    if (this.remaining > 0) this.fail(`${scope} has ${this.remaining} bytes too many`);
    this.end = end;
    this.scope = outerScope;
    return value;
  }

  repeat(read) {
    const values = [];
    while (this.remaining > 0) values.push(read());
    return values;
  }

  name(label) {
    const name = this.expandName(this.at, label);
    for (;;) {
      const start = this.at;
      const length = this.bytes[start];
      const isPointer = length >= POINTER_BITS;
      this.at += isPointer ? 2 : 1 + length;
      if (this.regions) this.markNamePart(start, label, isPointer);
      if (isPointer || length === 0) return name;
    }
  }

  markNamePart(start, label, isPointer) {
    if (isPointer) {
      const suffix = this.expandName(start, label);
      this.mark(start, 'pointer', label, suffix, 'pointer').target = this.pointerTarget(start);
    } else if (this.bytes[start] === 0) {
      this.mark(start, 'label', label, '. (root)', 'rootLabel');
    } else {
      this.mark(start, 'label', label, escapeLabel(this.bytes, start + 1, this.at), 'label');
    }
  }

  pointerTarget(at) {
    return readUint16(this.bytes, at) & 0x3fff;
  }

  /** Checks the name at `start` and gives its text, without moving the cursor. */
  expandName(start, label) {
    let [at, end, floor] = [start, this.end, start];
    let [text, wireLength, pointers] = ['', 1, 0];
    for (;;) {
      const length = this.bytes[at];
      const size = length >= POINTER_BITS ? 2 : 1 + length;
      if (at >= end || at + size > end)
        this.fail(`${label} runs past the end of ${this.scope}`, Math.min(at, end));
      if (length === 0) return text || ROOT;
      if (length >= POINTER_BITS) {
        const target = this.pointerTarget(at);
        // Each jump must land before all that was read so far, which rules out loops.
        if (target >= floor) {
          this.fail(
            `the compression pointer in ${label} leads to offset ${target}, which is a loop or not an earlier name`,
            at,
          );
        }
        pointers += 1;
        if (pointers > MAX_POINTERS)
          this.fail(`${label} has over ${MAX_POINTERS} compression pointers`, start);
        [at, floor, end] = [target, target, this.bytes.length];
      } else {
        if (length > MAX_LABEL_LENGTH)
          this.fail(`${label} has a label of the reserved type 0x${length.toString(16)}`, at);
        wireLength += size;
        if (wireLength > MAX_NAME_LENGTH)
          this.fail(`${label} is longer than ${MAX_NAME_LENGTH} bytes`, start);
        text += `${escapeLabel(this.bytes, at + 1, at + size)}.`;
        at += size;
      }
    }
  }
}
