import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { Frame } from '../kit/Frame';
import { Notice } from '../kit/Notice';
import type { Config } from './app';
import type { Framing } from './source';

export default function WebPageView(view: ViewProps<Config, Framing>): VNode {
  const { config, data, online } = view;
  if (!online || data?.refused) {
    const reason = online
      ? 'This page cannot be shown on a screen'
      : 'This page will be back when the screen is online';
    return <Frame view={view}>{(box) => <Notice box={box}>{reason}</Notice>}</Frame>;
  }
  const scale = config.zoom / 100;
  // Sites need their own storage to work, but a page of ours would share the player's.
  const ours = new URL(config.url).origin === globalThis.location?.origin;
  return (
    <Frame view={view} bleed>
      {({ width, height }) => (
        <iframe
          key={Math.floor((view.now - view.shownAt) / (config.reload_min * 60_000))}
          title="Web page"
          sandbox={ours ? 'allow-scripts' : 'allow-scripts allow-same-origin'}
          referrerpolicy="no-referrer"
          src={config.url}
          style={{
            position: 'absolute',
            width: width / scale,
            height: height / scale,
            border: 0,
            background: 'white',
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </Frame>
  );
}
