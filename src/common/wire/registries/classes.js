// IANA "DNS CLASSes".
export const CLASS_IN = 1;
const CLASSES = { 1: 'IN', 3: 'CH', 4: 'HS', 254: 'NONE', 255: 'ANY' };

export const className = (code) => CLASSES[code] ?? `CLASS${code}`;
