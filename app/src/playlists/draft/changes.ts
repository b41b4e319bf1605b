// How two designs differ, and how two people's edits of one design combine.
import type { Design, DraftItem } from './design';
import { parseDuration } from './duration';

const SETTINGS = ['duration', 'fit', 'sound', 'start_date', 'end_date'] as const;
export type Setting = (typeof SETTINGS)[number];

export type Change =
  | { kind: 'name' | 'transition' | 'order' }
  | { kind: 'added' | 'removed'; item: DraftItem }
  | { kind: 'setting'; item: DraftItem; setting: Setting };

const byId = (items: DraftItem[]): Map<string, DraftItem> =>
  new Map(items.map((item) => [item.id, item]));

function settingsChanged(before: DraftItem, after: DraftItem): Setting[] {
  const value = (item: DraftItem, setting: Setting): unknown =>
    (setting === 'duration' && parseDuration(item.duration)) || item[setting];
  return SETTINGS.filter(
    (setting) =>
      before[setting] !== after[setting] && value(before, setting) !== value(after, setting),
  );
}

function isReordered(before: Design, after: Design): boolean {
  const sharedOrder = (design: Design, other: Design): string => {
    const others = byId(other.items);
    return design.items.flatMap(({ id }) => (others.has(id) ? id : [])).join();
  };
  return sharedOrder(before, after) !== sharedOrder(after, before);
}

export function changesBetween(before: Design, after: Design): Change[] {
  const old = byId(before.items);
  const kept = byId(after.items);
  const changes: Change[] = [];
  for (const kind of ['name', 'transition'] as const)
    if (before[kind] !== after[kind]) changes.push({ kind });
  if (isReordered(before, after)) changes.push({ kind: 'order' });
  for (const item of before.items) if (!kept.has(item.id)) changes.push({ kind: 'removed', item });
  for (const item of after.items) {
    const was = old.get(item.id);
    if (!was) changes.push({ kind: 'added', item });
    else
      for (const setting of settingsChanged(was, item))
        changes.push({ kind: 'setting', item, setting });
  }
  return changes;
}

/** Where each item stood before, from 1, if nothing but their order differs. */
export function formerPositions(before: Design, after: Design): number[] | undefined {
  if (changesBetween(before, after).some(({ kind }) => kind !== 'order')) return undefined;
  const positions = new Map(before.items.map(({ id }, index) => [id, index + 1]));
  return after.items.flatMap(({ id }) => positions.get(id) ?? []);
}

export function differ(before: Design, after: Design): boolean {
  const displaced = after.items.some(({ id }, index) => id !== before.items[index]?.id);
  return displaced || changesBetween(before, after).length > 0;
}

/** Both sets of edits. Where both changed one thing, mine wins; what either removed is gone. */
export function combine(base: Design, mine: Design, theirs: Design): Design {
  const [old, own, other] = [byId(base.items), byId(mine.items), byId(theirs.items)];
  const [leading, following] = isReordered(base, mine) ? [mine, theirs] : [theirs, mine];

  // The other side's additions follow the items that they followed there.
  const ids = leading.items.map(({ id }) => id);
  const lastOld = following.items.findLastIndex(({ id }) => old.has(id));
  following.items.forEach(({ id }, index) => {
    if (old.has(id) || ids.includes(id)) return;
    const anchor = following.items.slice(0, index).findLast((item) => ids.includes(item.id));
    ids.splice(index > lastOld ? ids.length : ids.indexOf(anchor?.id ?? '') + 1, 0, id);
  });

  const items = ids.flatMap((id): DraftItem | [] => {
    const [was, myItem, theirItem] = [old.get(id), own.get(id), other.get(id)];
    if (!was) return myItem ?? theirItem ?? [];
    if (!myItem || !theirItem) return [];
    const edits = settingsChanged(was, myItem).map((setting) => [setting, myItem[setting]]);
    return { ...theirItem, ...Object.fromEntries(edits) };
  });
  return {
    name: (mine.name === base.name ? theirs : mine).name,
    transition: (mine.transition === base.transition ? theirs : mine).transition,
    items,
  };
}
