import { concatBytes, uint16 } from './bytes.js';
import { EDNS_FLAGS } from './edns.js';
import { FLAG } from './header.js';
import { nameToWire } from './name.js';
import { CLASS_IN } from './registries/classes.js';
import { TYPE } from './registries/types.js';

const UDP_PAYLOAD_SIZE = 1232; // the most that fits an unfragmented IPv6 packet

export function encodeOpt({ dnssecOk, options = [] }) {
  const fixed = [TYPE.OPT, UDP_PAYLOAD_SIZE, 0, dnssecOk ? EDNS_FLAGS.DO : 0, options.length];
  return concatBytes([[0], ...fixed.map(uint16), options]);
}

export function encodeQuery({ id, name, type, rd, do: dnssecOk, cd }) {
  const header = [id, (rd ? FLAG.rd : 0) | (cd ? FLAG.cd : 0), 1, 0, 0, 1];
  return concatBytes([
    ...header.map(uint16),
    nameToWire(name),
    uint16(type),
    uint16(CLASS_IN),
    encodeOpt({ dnssecOk }),
  ]);
}
