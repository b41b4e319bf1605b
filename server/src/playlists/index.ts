import type { Feature } from '../platform/feature';
import { mountEditing } from './editing';
import { mountReading } from './reading';

export function register(feature: Feature): void {
  mountReading(feature);
  mountEditing(feature);
}
