// The apps that read an outside address.
import type { AppDefinition } from './contract';

export const addressApps: AppDefinition[] = [];
