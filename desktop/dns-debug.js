#!/usr/bin/env node
import { main } from './command/main.js';

// A reader such as `head` may leave before the report ends.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

main(process.argv.slice(2)).then((status) => (process.exitCode = status));
