// Draws the director's scene. Screens and previews both show content through this component.
import type { ComponentChildren, JSX } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { type Director, FADE_MS, type Layer } from './director';
import type { Host, Size } from './host';
import { LayoutView } from './LayoutView';
import { LeafView } from './LeafView';
import { videosPainted } from './painting';
import './stage.css';

type Props = Size & { director: Director; host: Host; idle: ComponentChildren };

const ROLES = ['leaving', 'shown', 'next'] as const;

export function Stage({ director, host, idle, width, height }: Props): JSX.Element {
  const { shown, fading } = director.scene;
  const stage = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const element = stage.current?.querySelector('[data-role=shown]');
    if (shown && element) void videosPainted(element).then(() => director.painted(shown));
  }, [director, shown]);

  function draw(layer: Layer, active: boolean): ComponentChildren {
    if (!layer.step) return idle;
    const { content, slot } = layer.step;
    const view = {
      host,
      width,
      height,
      active,
      fit: slot.fit,
      sound: slot.sound,
      onReady: () => director.ready(layer),
      onFail: () => director.fail(layer),
    };
    if (content.kind === 'layout') return <LayoutView {...view} content={content} />;
    return <LeafView {...view} content={content} duration_s={slot.duration_s} />;
  }

  // Oldest first, so that no element ever moves: moving one would reload a frame inside it.
  return (
    <div ref={stage} class={fading ? 'cover stage fading' : 'cover stage'}>
      {ROLES.flatMap((role) => {
        const layer = director.scene[role];
        if (!layer) return [];
        return (
          <div
            key={layer.key}
            class="cover layer"
            style={{ animationDuration: `${FADE_MS}ms` }}
            data-role={role}
            data-slot={layer.step?.slot.id}
            aria-hidden={role !== 'shown'}>
            {draw(layer, role !== 'next')}
          </div>
        );
      })}
    </div>
  );
}
