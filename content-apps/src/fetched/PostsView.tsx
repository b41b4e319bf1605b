// Posts from a social network, one at a time.
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import type { ThemeName } from '../kit/themes';
import { FetchedFrame } from './FetchedFrame';
import type { StoryData } from './stories';
import { StoryCard } from './StoryCard';

export type PostsProps = ViewProps<
  { theme: ThemeName; heading: string; seconds: number },
  StoryData
>;

export function PostsView({ view, network }: { view: PostsProps; network: string }): VNode {
  return (
    <FetchedFrame
      view={view}
      title={view.config.heading}
      credit={`On ${network}`}
      empty={!view.data?.stories.length && 'No posts to show'}>
      {(box, { stories }) => <StoryCard view={view} box={box} stories={stories} />}
    </FetchedFrame>
  );
}
