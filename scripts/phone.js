// `npm run phone`: Expo, for a phone on the same network as `npm start`.
import { startExpo } from './lib/expo.js';
import { install } from './lib/prepare.js';

await install();
await startExpo('--lan');
