import type { VNode } from 'preact';
import { PostsView, type PostsProps } from '../fetched/PostsView';

export default function BlueskyView(view: PostsProps): VNode {
  return <PostsView view={view} network="Bluesky" />;
}
