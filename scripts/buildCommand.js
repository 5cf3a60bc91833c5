// Bundles the command: Node spends more time finding its sixty modules than the query takes.
import { build } from 'esbuild';

await build({
  entryPoints: ['desktop/dns-debug.js'],
  outfile: 'dist/dns-debug.cjs',
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  minify: true,
  // These are loaded only by the app or by DoQ, and some read files of their own.
  external: ['@matrixai/quic', 'env-paths', 'open', 'proper-lockfile', 'sirv', 'write-file-atomic', 'ws'],
  define: { 'import.meta.dirname': '__dirname', 'import.meta.url': '__filename' },
  logLevel: 'warning',
});
