// News stories and social posts, with their pictures fetched so that screens hold them offline.
import type { SourceContext } from '../contract';

export type Story = {
  by: string;
  text: string;
  detail?: string;
  at: number | null;
  /** An address until `withPictures` makes it a data URL. */
  picture?: string;
};

export type StoryData = { stories: Story[]; warning?: string };

export const MAX_STORIES = 10;

/** A picture that cannot be had is left out, and its words stay. */
export function withPictures<Item extends { picture?: string }>(
  items: Item[],
  context: SourceContext,
  maxSide = 1080,
): Promise<Item[]> {
  const pictureOf = ({ picture }: Item) =>
    picture ? context.fetchImage(picture, maxSide).catch(() => undefined) : undefined;
  return Promise.all(items.map(async (item) => ({ ...item, picture: await pictureOf(item) })));
}
