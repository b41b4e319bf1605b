// The `signage` command of a checkout: brings the build up to date, then becomes the program.
import { build } from './lib/prepare.js';

const servesPages = ['serve', 'demo'].includes(process.argv[2]);
await build(servesPages ? undefined : ['server']);
await import('../dist/server/main.js');
