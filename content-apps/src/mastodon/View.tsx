import type { VNode } from 'preact';
import { PostsView, type PostsProps } from '../fetched/PostsView';

export default function MastodonView(view: PostsProps): VNode {
  return <PostsView view={view} network="Mastodon" />;
}
