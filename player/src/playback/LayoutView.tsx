// A layout, scaled to the screen. A zone that fails is left empty and tried again later.
import { FitText } from '@signage/content-apps/kit/FitText';
import type { LayoutContent } from '@signage/core/content/programme';
import type { JSX } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { useLatest, useVisibleSeconds } from './hooks';
import type { ViewOf } from './host';
import { LeafView } from './LeafView';

const RETRY_S = 30;

type ZoneState = 'loading' | 'ready' | 'failed';

export function LayoutView(props: ViewOf<LayoutContent>): JSX.Element {
  const { content: layout, fit, width, height } = props;
  const latest = useLatest(props);
  const [states, setStates] = useState(() =>
    layout.zones.map(({ content }): ZoneState => (content.kind === 'text' ? 'ready' : 'loading')),
  );
  const settle = (zone: number, state: ZoneState): void =>
    setStates((all) => all.map((each, index) => (index === zone ? state : each)));

  useLayoutEffect(() => {
    const lost = states.length > 0 && states.every((state) => state === 'failed');
    if (lost) latest.current.onFail('has no zone that can play');
    else if (!states.includes('loading')) latest.current.onReady();
  }, [states, latest]);

  useVisibleSeconds(props.active && states.includes('failed'), (seconds) => {
    if (seconds < RETRY_S) return;
    setStates((all) => all.map((state) => (state === 'failed' ? 'loading' : state)));
  });

  const scale = Math[fit === 'fill' ? 'max' : 'min'](width / layout.width, height / layout.height);
  // Edges are rounded, not sizes, so that zones that touch show no seam.
  const across = (x: number): number => Math.round(width / 2 + (x - layout.width / 2) * scale);
  const down = (y: number): number => Math.round(height / 2 + (y - layout.height / 2) * scale);

  return (
    <div class="cover" style={{ background: layout.background }}>
      {layout.zones.map(({ x, y, w, h, background, fit, content }, index) => {
        const size = { width: across(x + w) - across(x), height: down(y + h) - down(y) };
        const box = { left: across(x), top: down(y), ...size };
        return (
          <div key={index} class="zone" style={{ ...box, background: background ?? 'none' }}>
            {content.kind === 'text' && (
              <FitText
                max={content.font_size * scale}
                align={content.align}
                bold={content.bold}
                style={{ ...size, color: content.color }}>
                {content.text}
              </FitText>
            )}
            {content.kind !== 'text' && states[index] !== 'failed' && (
              <LeafView
                {...props}
                {...size}
                content={content}
                fit={fit}
                onReady={() => settle(index, 'ready')}
                onFail={() => settle(index, 'failed')}
              />
            )}
          </div>
        );
      })}
    </div>
  );
}
