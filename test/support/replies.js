import { TYPE } from '../../src/common/wire/registries/types.js';
import { messageBytes, rr } from './records.js';

/** An unsigned response of about `size` bytes, in many short records. */
export function largeReply({ id, name, type }, size) {
  const record = (index) => rr(name, TYPE.TXT, [40], `${index}`.padEnd(40, 'x'));
  const each = messageBytes({ name, type, answer: [record(0)] }).length - messageBytes({ name, type }).length;
  return messageBytes({
    id,
    name,
    type,
    answer: Array.from({ length: Math.floor(size / each) }, (_, index) => record(index)),
  });
}
