import fs from 'node:fs';

/**
 * One list of authorities for DoT, DoH and DoQ. Parsing it is slow, so `context(build)` keeps what
 * each TLS library makes of it.
 */
export function createTrustStore(extraCa) {
  const contexts = new Map();

  function authorities(builtIn) {
    // Node drops this variable's certificates once it is given a list.
    const file = process.env.NODE_EXTRA_CA_CERTS;
    const fromEnvironment = file && fs.existsSync(file) && fs.readFileSync(file, 'utf8');
    return [...builtIn, fromEnvironment, extraCa].filter(Boolean);
  }

  return {
    context(builtIn, build) {
      if (!contexts.has(build)) contexts.set(build, build(authorities(builtIn)));
      return contexts.get(build);
    },
  };
}
