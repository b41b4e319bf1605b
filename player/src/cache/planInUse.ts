// What plays while the newest manifest is only partly downloaded. Each programme switches as soon
// as it is whole, so a takeover of cached content never waits for an unrelated video.
import { type Programme, type Slot, leavesOf } from '@signage/core/content/programme';
import type { ManifestProgramme, Plan } from '@signage/core/device/manifest';
import { playingAt } from '@signage/core/schedules/engine';

type Pointer = { id: string; content_id: string };

/**
 * The latest plan, naming only content that is held. Where new content is not, its older version
 * stands in, or else what the same rule or assignment named before.
 */
export function planInUse(
  before: Plan | undefined,
  latest: Plan,
  isHeld: (programme: ManifestProgramme) => boolean,
  now: number,
): Plan {
  const content: Plan['content'] = {};
  const held = new Map(
    Object.values(latest.content)
      .filter(isHeld)
      .map((programme) => [programme.id, programme]),
  );
  const whole = held.size === Object.keys(latest.content).length;

  function firstHeld(...ids: (string | null | undefined)[]): string | null {
    for (const id of ids) {
      const programme = id && (held.get(id) ?? before?.content[id]);
      if (!programme) continue;
      content[id] = programme;
      return id;
    }
    return null;
  }

  function pointers<T extends Pointer>(wanted: T[], former: T[] = []): T[] {
    const formerly = new Map(former.map((each) => [each.id, each.content_id]));
    return wanted.flatMap((each) => {
      const content_id = firstHeld(each.content_id, formerly.get(each.id));
      return content_id ? [{ ...each, content_id }] : [];
    });
  }

  // With nothing assigned, what was on show fills the time of a new rule that cannot play yet.
  const stopgap = before && !whole ? playingAt({ ...before, takeovers: [] }, now).content_id : null;
  return {
    time_zone: latest.time_zone,
    takeovers: pointers(latest.takeovers, before?.takeovers),
    rules: pointers(latest.rules, before?.rules),
    assigned_id: whole
      ? firstHeld(latest.assigned_id)
      : firstHeld(latest.assigned_id, before?.assigned_id, stopgap),
    content,
  };
}

/** The programme to show. A stand-in never plays where the latest plan wants the idle image. */
export function programmeIdAt(inUse: Plan, latest: Plan, now: number): string | null {
  return playingAt(latest, now).content_id && playingAt(inUse, now).content_id;
}

/** Every playlist, layout, asset and app that a programme is made of. */
export function idsIn(programme: Programme): string[] {
  const parts = programme.slots.flatMap((slot) => [slot.content, ...leavesOf(slot)]);
  return [programme.id, ...parts.map((part) => part.id)];
}

export function withoutDeleted(programme: Programme, deleted: Set<string>): Programme {
  if (!idsIn(programme).some((id) => deleted.has(id))) return programme;
  const slots = programme.slots.flatMap((slot): Slot[] => {
    const { content } = slot;
    if (deleted.has(programme.id) || deleted.has(content.id)) return [];
    if (content.kind !== 'layout') return [slot];
    const zones = content.zones.filter(
      (zone) => zone.content.kind === 'text' || !deleted.has(zone.content.id),
    );
    return zones.length > 0 ? [{ ...slot, content: { ...content, zones } }] : [];
  });
  return { ...programme, slots };
}
