import { SourceError, type AppSource } from '../contract';
import { withPictures } from '../fetched/stories';
import { fetchFeed } from '../formats/feed';
import type { Config } from './app';

export type Photos = { photos: { picture: string; caption: string }[] };

const MAX_PHOTOS = 12;

export default {
  async load({ url }, context) {
    const items = (await fetchFeed(url, context)).items.filter(({ picture }) => picture);
    if (!items.length) throw new SourceError('This feed has no pictures');
    const fetched = await withPictures(items.slice(0, MAX_PHOTOS), context, 1920);
    const photos = fetched.flatMap(({ picture, title }) =>
      picture ? [{ picture, caption: title }] : [],
    );
    if (!photos.length) throw new SourceError('None of this feed’s pictures could be fetched');
    return { photos };
  },
} satisfies AppSource<Config, Photos>;
