// IANA "DNS OpCodes".
const OPCODES = { 0: 'QUERY', 1: 'IQUERY', 2: 'STATUS', 4: 'NOTIFY', 5: 'UPDATE', 6: 'DSO' };

export const opcodeName = (code) => OPCODES[code] ?? `OPCODE${code}`;
