// All that a TV shows: the pairing page, or the stage and what is laid over it.
import type { JSX } from 'preact';
import { PairingPage } from './pairing/PairingPage';
import { Canvas } from './playback/Canvas';
import { IdleImage } from './playback/IdleImage';
import { Stage } from './playback/Stage';
import type { Player } from './player';
import './screen.css';

type NoticeProps = { caption: string; note?: string };

export function NoticeScreen(props: NoticeProps): JSX.Element {
  return <Canvas rotation={0}>{() => <IdleImage {...props} />}</Canvas>;
}

export function UnreachableScreen(): JSX.Element {
  return (
    <NoticeScreen
      caption={`Cannot reach ${location.host}`}
      note="Check this screen’s network. Its pairing code appears as soon as it connects."
    />
  );
}

type Props = { player: Player };

export function PlayerScreen({ player }: Props): JSX.Element {
  const { director, host, link, stocker, identifying } = player;
  const { manifest } = link;
  if (manifest?.state !== 'paired') {
    // A code that the server cannot confirm may have expired.
    if (link.online === false) return <UnreachableScreen />;
    if (!manifest) return <NoticeScreen caption="Connecting…" />;
    return <Canvas rotation={0}>{() => <PairingPage pairing={manifest} />}</Canvas>;
  }

  const empty = Object.keys(manifest.content).length === 0;
  const note = stocker.progress ? 'Downloading content…' : empty ? 'Ready for content' : undefined;
  const idle = <IdleImage caption={manifest.name} note={note} />;
  return (
    <Canvas rotation={manifest.rotation}>
      {(size) => (
        <div class="cover paired">
          <Stage {...size} director={director} host={host} idle={idle} />
          {identifying && (
            <div class="cover identify" role="alert">
              <p>{manifest.name}</p>
            </div>
          )}
        </div>
      )}
    </Canvas>
  );
}
