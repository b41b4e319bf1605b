import type { Feature } from '../platform/feature';

export function register(_feature: Feature): void {}
