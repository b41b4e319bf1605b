import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import type { StoryData } from '../fetched/stories';
import { StoryCard } from '../fetched/StoryCard';
import type { Config } from './app';

export default function NewsView(view: ViewProps<Config, StoryData>): VNode {
  return (
    <FetchedFrame
      view={view}
      title={view.config.heading}
      empty={!view.data?.stories.length && 'No stories at the moment'}>
      {(box, { stories }) => <StoryCard view={view} box={box} stories={stories} bold />}
    </FetchedFrame>
  );
}
