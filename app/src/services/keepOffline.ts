// An installed app has its code on the phone already.
export function keepOffline(): void {}
