// A name is its absolute presentation text, as escapeLabel writes it: "www.Example.com.".
// Letters are never escaped there, so toLowerCase() gives the canonical form (RFC 4034 §6.2).
import { compareBytes } from './bytes.js';

export const ROOT = '.';
export const MAX_LABEL_LENGTH = 63; // RFC 1035 §2.3.4
export const MAX_NAME_LENGTH = 255; // RFC 1035 §2.3.4, on the wire

export const splitName = (name) => name.match(/(?:\\.|[^.\\])+/g) ?? [];
export const joinLabels = (labels) => `${labels.join('.')}.`;
export const countLabels = (name) => splitName(name).length;
export const parentOf = (name) => joinLabels(splitName(name).slice(1));
export const wildcardAt = (name) => joinLabels(['*', ...splitName(name)]);

/** The ancestor of `name` that has `count` labels. */
export function ancestorOf(name, count) {
  const labels = splitName(name);
  return joinLabels(labels.slice(Math.max(0, labels.length - count)));
}

/** The names under `top` on the way down to `name`, ending with `name`. */
export function namesBetween(top, name) {
  const labels = splitName(name);
  const names = [];
  for (let count = countLabels(top) + 1; count <= labels.length; count += 1) {
    names.push(joinLabels(labels.slice(-count)));
  }
  return names;
}

// The comparisons below take lower-case names.

export const isWithin = (name, zone) => ancestorOf(name, countLabels(zone)) === zone;
export const isBelow = (name, zone) => name !== zone && isWithin(name, zone);

export function commonAncestor(a, b) {
  return namesBetween(ROOT, a).reduce((best, name) => (isWithin(b, name) ? name : best), ROOT);
}

/** Canonical order (RFC 4034 §6.1). */
export function compareNames(a, b) {
  const [left, right] = [splitName(a).reverse(), splitName(b).reverse()];
  for (let at = 0; at < Math.min(left.length, right.length); at += 1) {
    if (left[at] !== right[at]) return compareBytes(labelBytes(left[at]), labelBytes(right[at]));
  }
  return left.length - right.length;
}

export function labelBytes(label) {
  const characters = label.match(/\\\d{3}|\\?[^]/g) ?? [];
  return Uint8Array.from(characters, (text) =>
    text.length === 4 ? Number(text.slice(1)) : text.charCodeAt(text.length - 1),
  );
}

export function nameToWire(name) {
  const wire = [];
  for (const label of splitName(name)) {
    const bytes = labelBytes(label);
    wire.push(bytes.length, ...bytes);
  }
  wire.push(0);
  return Uint8Array.from(wire);
}
