// Starts Expo's development server, pointed at a signage server on this machine.
import { networkInterfaces } from 'node:os';
import { EXPO_ENV, run } from './run.js';

/** @param {string} flags @returns {Promise<void>} */
export function startExpo(flags) {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((address) => address.family === 'IPv4' && !address.internal);
  const server =
    process.env.PUBLIC_URL ?? `http://${lan?.address ?? 'localhost'}:${process.env.PORT ?? 8080}`;
  console.error(`The app will talk to ${server}`);
  return run(`npm exec -w app -- expo start ${flags}`, {
    env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: server },
    keys: true,
  });
}
