// The field formats of LOC (RFC 1876).
import { integer } from './formats.js';

const EQUATOR = 2 ** 31;
const SPHEROID_CENTIMETRES = 10_000_000;

export const angle = (positive, negative) =>
  integer(4, 'angle', (value) => {
    const thousandths = Math.abs(value - EQUATOR);
    const degrees = Math.floor(thousandths / 3_600_000);
    const minutes = Math.floor(thousandths / 60_000) % 60;
    const seconds = ((thousandths % 60_000) / 1000).toFixed(3);
    return `${degrees} ${minutes} ${seconds} ${value >= EQUATOR ? positive : negative}`;
  });

export const altitude = integer(
  4,
  'altitude',
  (value) => `${((value - SPHEROID_CENTIMETRES) / 100).toFixed(2)}m`,
);

export const precision = integer(1, 'precision', (value) => {
  const exponent = value & 0x0f;
  return `${(((value >> 4) * 10 ** exponent) / 100).toFixed(exponent > 1 ? 0 : 2)}m`;
});
