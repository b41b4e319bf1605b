// Every app's definition. The phone app bundles this, so it imports no view and no source.
import { addressApps } from './addressApps';
import clock from './clock/app';
import type { AppDefinition } from './contract';

export const catalogue: AppDefinition[] = [clock, ...addressApps];

export function findApp(key: string): AppDefinition | undefined {
  return catalogue.find((app) => app.key === key);
}
