// A programme as the run of things to draw on one day: a step for each slot, or each page of one.
import {
  type ItemContent,
  type LayoutZone,
  type Programme,
  type Slot,
  coversDate,
} from '@signage/core/content/programme';

export type Step = {
  /** Survives edits to the programme. */
  id: string;
  slot: Slot;
  /** The slot's content; of a document, one page. */
  content: ItemContent;
  /** Equal for steps that draw the same, whatever they are called and however long they last. */
  look: string;
};

export function lookOf(content: ItemContent | LayoutZone['content']): string {
  switch (content.kind) {
    case 'text':
      return JSON.stringify(content);
    case 'app':
      return JSON.stringify([content.id, content.config]);
    case 'layout':
      return JSON.stringify([
        content.width,
        content.height,
        content.background,
        content.zones.map((zone) => ({ ...zone, content: lookOf(zone.content) })),
      ]);
    default:
      return content.files.map((file) => file.hash).join();
  }
}

function pagesOf(content: ItemContent): ItemContent[] {
  if (content.kind !== 'document') return [content];
  return content.files.map((file) => ({ ...content, files: [file] }));
}

export function stepsOf(programme: Programme, localDate: string): Step[] {
  return programme.slots
    .filter((slot) => coversDate(slot, localDate))
    .flatMap((slot) =>
      pagesOf(slot.content).map((content, page) => ({
        id: `${slot.id}/${page}`,
        slot,
        content,
        look: `${slot.fit} ${slot.sound} ${lookOf(content)}`,
      })),
    );
}

/**
 * Where `place` lies after an edit: on the same step if that is still there, else on whatever now
 * follows the nearest earlier step that is.
 */
export function placeAfterEdit(before: Step[], after: Step[], place: number): number {
  const places = new Map(after.map((step, index) => [step.id, index]));
  for (let earlier = place; earlier >= 0; earlier -= 1) {
    const found = places.get(before[earlier]?.id ?? '');
    if (found !== undefined) return earlier === place ? found : (found + 1) % after.length;
  }
  return 0;
}
