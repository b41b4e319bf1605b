// One file or app, under watch: one that throws, fails or never loads is reported by name.
import type { JSX } from 'preact';
import { useErrorBoundary, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { AppFrame } from './AppFrame';
import { useLatest, useVisibleSeconds } from './hooks';
import type { Leaf, ViewOf } from './host';
import { ImageView } from './ImageView';
import { PagesView } from './PagesView';
import { VideoView } from './VideoView';

/** Something that never leaves the screen counts as sound again after this long. */
const PROVEN_S = 600;

type Props = ViewOf<Leaf> & { duration_s?: number };

export function LeafView(props: Props): JSX.Element | null {
  const { host, content, active } = props;
  const [loaded, setLoaded] = useState(false);
  const outcome = useRef({ settled: false }).current;

  function onFail(problem: string): void {
    if (outcome.settled) return;
    outcome.settled = true;
    host.report(content, problem);
    props.onFail(problem);
  }

  function onReady(): void {
    if (outcome.settled) return;
    setLoaded(true);
    if (content.kind === 'image') host.report(content, null);
    props.onReady();
  }

  const vouch = useLatest(() => {
    if (active && loaded && !outcome.settled) host.report(content, null);
  });
  useLayoutEffect(
    () => () => {
      vouch.current();
      outcome.settled = true;
    },
    [vouch, outcome],
  );

  useVisibleSeconds(true, (seconds) => {
    if (!loaded && seconds >= host.patience_s * 2) onFail('took too long to load');
    if (seconds === PROVEN_S) vouch.current();
  });

  const [thrown] = useErrorBoundary((error) => onFail(`could not be drawn (${error})`));
  if (thrown) return null;

  const view = { ...props, onReady, onFail };
  if (content.kind === 'app') return <AppFrame {...view} content={content} />;
  if (content.kind === 'video') return <VideoView {...view} content={content} />;
  if (content.files.length > 1) return <PagesView {...view} content={content} />;
  return <ImageView {...view} content={content} />;
}
