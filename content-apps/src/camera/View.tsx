import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FullPicture } from '../fetched/FullPicture';
import { dataAge } from '../kit/age';
import type { Config } from './app';
import type { Snapshot } from './source';

export default function CameraView(view: ViewProps<Config, Snapshot>): VNode {
  const { config, data } = view;
  if (!data)
    return (
      <FetchedFrame view={view} title={config.caption}>
        {() => null}
      </FetchedFrame>
    );
  return (
    <FullPicture view={view} src={data.picture} caption={config.caption} note={dataAge(view, 60)} />
  );
}
