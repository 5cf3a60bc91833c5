// What is worth knowing but leaves the verdict alone.
import { readableTime } from '../../wire/formats.js';
import { algorithmLabel } from '../../wire/registries/algorithms.js';
import { plain, plainTitle } from './finding.js';

export const deprecatedAlgorithm = (zone, algorithm) =>
  `Algorithm ${algorithmLabel(algorithm)}, which signs ${plain(zone)}, is deprecated. Some resolvers treat it as unsigned.`;

export const shortKey = (zone, key, bits) =>
  `Key ${key.keyTag} of ${plain(zone)} has only ${bits} bits; RSA under 1024 bits can be broken.`;

export const expiresSoon = (rrset, { until }) =>
  `The signature on ${plainTitle(rrset)} is in the last tenth of its validity: it expires on ${readableTime(until)}.`;

export const falseAd = (verdict) =>
  `The resolver set AD, claiming to have validated an answer that is ${verdict}.`;

export const mayBeAltered = ({ code, name }) =>
  `The resolver reports EDE ${code} (${name}), so it may have altered the answer.`;
