import { typeName } from '../../wire/recordTypes.js';
import { Finding, plain, plainTitle } from './finding.js';

const secure = (zone, reason) => new Finding({ verdict: 'secure', zone, reason });

export const signedAnswer = (zone, rrset, wildcard) =>
  secure(
    zone,
    `Every link verifies, from the trust anchor to ${plainTitle(rrset)}${wildcard ? `, which comes from the wildcard ${plain(wildcard)}` : ''}.`,
  );

export const noName = (zone, name) =>
  secure(zone, `Signed records of ${plain(zone)} prove that ${plain(name)} does not exist.`);

export const noType = (zone, name, type) =>
  secure(zone, `Signed records of ${plain(zone)} prove that ${plain(name)} has no ${typeName(type)} record.`);

export function throughAliases(finding, count) {
  if (count === 0) return finding;
  const aliases =
    count === 1 ? 'The alias that leads there verifies' : `The ${count} aliases that lead there verify`;
  return secure(finding.zone, `${finding.reason} ${aliases} too.`);
}
