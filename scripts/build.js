// `npm run build [-- server player app]`
import { build } from './lib/prepare.js';

const parts = process.argv.slice(2);
await build(parts.length > 0 ? parts : undefined);
