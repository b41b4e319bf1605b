import type { Feature } from '../platform/feature';
import { mountEditing } from './editing';
import { mountReading } from './reading';

export default function playlists(feature: Feature): void {
  mountReading(feature);
  mountEditing(feature);
}
