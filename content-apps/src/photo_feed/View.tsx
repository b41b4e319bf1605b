import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FullPicture } from '../fetched/FullPicture';
import { dataAge } from '../kit/age';
import { itemAt, useTurn } from '../kit/paging';
import type { Config } from './app';
import type { Photos } from './source';

export default function PhotoFeedView(view: ViewProps<Config, Photos>): VNode {
  const photo = itemAt(view.data?.photos ?? [], useTurn(view, view.config.seconds));
  if (!photo) return <FetchedFrame view={view}>{() => null}</FetchedFrame>;
  const caption = view.config.captions ? photo.caption : '';
  return (
    <FullPicture view={view} src={photo.picture} caption={caption} note={dataAge(view, 86_400)} />
  );
}
