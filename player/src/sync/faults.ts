// What is wrong at present, as heartbeats report it. Any fault puts the screen in "attention".
const MOST = 20;
const LONGEST_TEXT = 500;

export class Faults {
  private readonly byKey = new Map<string, { message: string; until: number }>();

  constructor(private readonly onChange: () => void) {}

  /** A null message clears the fault. */
  set(key: string, message: string | null, lifeMs = Infinity): void {
    const before = this.byKey.get(key)?.message ?? null;
    if (message === null) this.byKey.delete(key);
    else this.byKey.set(key, { message, until: performance.now() + lifeMs });
    if (message !== before) this.onChange();
  }

  keepOnly(keys: Set<string>): void {
    for (const key of [...this.byKey.keys()]) if (!keys.has(key)) this.set(key, null);
  }

  get messages(): string[] {
    const now = performance.now();
    return [...this.byKey.values()].filter(({ until }) => until > now).map((f) => f.message);
  }
}

/** Within the heartbeat's limits: one message that the server refuses would silence the screen. */
export function reportable(messages: string[]): string[] {
  const tidy = messages.map((text) => text.slice(0, LONGEST_TEXT).replace(/[\0\p{Cs}]/gu, ''));
  return [...new Set(tidy)].slice(0, MOST);
}

export function reasonOf(error: unknown): string {
  return error instanceof Error ? error.message || error.name : String(error);
}
