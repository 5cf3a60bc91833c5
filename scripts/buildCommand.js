// Bundles the command: Node spends more time finding its sixty modules than the query takes.
import { build } from 'esbuild';

// Import → the function to take from it. These modules are slow to start and not needed to send the
// query, so each is run only when that function is first called.
const DEFERRED = {
  tr46: 'toASCII',
  './dnssec/validate.js': 'validate',
  '../../src/common/dnssec/algorithms.js': 'rehearseVerification',
};

const deferImports = {
  name: 'deferred',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /./, namespace: 'file' }, ({ path, resolveDir }) =>
      Object.hasOwn(DEFERRED, path) ? { path, namespace: 'deferred', pluginData: resolveDir } : undefined,
    );
    onLoad({ filter: /./, namespace: 'deferred' }, ({ path, pluginData }) => ({
      contents: `exports.${DEFERRED[path]} = (...args) => require('${path}').${DEFERRED[path]}(...args);`,
      resolveDir: pluginData,
    }));
  },
};

await build({
  plugins: [deferImports],
  entryPoints: ['desktop/dns-debug.js'],
  outfile: 'dist/dns-debug.cjs',
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  minify: true,
  // These are loaded only by the app, by DoQ or for an IDN, and some read files of their own.
  external: [
    'tr46',
    '@matrixai/quic',
    'env-paths',
    'open',
    'proper-lockfile',
    'sirv',
    'write-file-atomic',
    'ws',
  ],
  define: { 'import.meta.dirname': '__dirname', 'import.meta.url': '__filename' },
  logLevel: 'warning',
});
