import { defineEvent } from '../platform/events/events';

/** Something that the app shows of these screens has changed, or they were deleted. */
export const screensChanged = defineEvent<{ orgId: string; ids: string[] }>('screens-changed');

/** Screen ids, whose players should fetch their manifest. */
export const manifestsChanged = defineEvent<string[]>('manifests-changed');

/** Screen ids. */
export const commandsQueued = defineEvent<string[]>('commands-queued');
