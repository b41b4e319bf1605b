// Text drawn as large as its share of a row or column allows, up to `max` pixels.
import type { ComponentChildren, VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { shareOf, type Share } from './Flex';
import { paint, type Tone } from './themes';

type FitTextProps = Share & {
  max?: number;
  tone?: Tone;
  bold?: boolean;
  /** Keeps to one line. */
  line?: boolean;
  align?: 'left' | 'center' | 'right';
  anchor?: 'top' | 'middle' | 'bottom';
  children: ComponentChildren;
};

const ANCHORS = { top: 'flex-start', middle: 'center', bottom: 'flex-end' };
const UNBROKEN_RUN = /\S{28}/;

function fit(room: HTMLElement, text: HTMLElement, max: number): void {
  // Words stay whole, but an address or a code may break rather than shrink everything.
  text.style.overflowWrap = UNBROKEN_RUN.test(text.textContent) ? 'break-word' : 'normal';
  const fitsAt = (size: number) => {
    text.style.fontSize = `${size}px`;
    return text.offsetHeight <= room.clientHeight && text.scrollWidth <= room.clientWidth;
  };
  let low = 1;
  let high = Math.min(max, room.clientHeight);
  if (fitsAt(high)) return;
  while (high - low > low * 0.02) {
    const middle = Math.sqrt(low * high);
    if (fitsAt(middle)) low = middle;
    else high = middle;
  }
  fitsAt(low);
}

export function FitText(props: FitTextProps): VNode {
  const { max = Infinity, tone, bold, line, align = 'left', anchor = 'middle' } = props;
  const room = useRef<HTMLDivElement>(null);
  const text = useRef<HTMLDivElement>(null);
  const fitted = useRef('');

  useLayoutEffect(() => {
    if (!room.current || !text.current) return;
    // Digits are equally wide, so a ticking clock is not measured again each second.
    const words = text.current.textContent.replace(/\d/g, '0');
    const state = [
      room.current.clientWidth,
      room.current.clientHeight,
      max,
      bold,
      line,
      words,
    ].join();
    if (state !== fitted.current) fit(room.current, text.current, max);
    fitted.current = state;
  });

  return (
    <div style={{ ...shareOf(props), display: 'flex', lineHeight: 1.15, ...props.style }}>
      {/* Inside any padding, which a positioned child would ignore. */}
      <div style={shareOf({})}>
        <div
          ref={room}
          style={{
            position: 'absolute',
            width: '100%',
            height: '100%',
            display: 'flex',
            alignItems: ANCHORS[anchor],
          }}>
          <div
            ref={text}
            dir="auto"
            style={{
              width: '100%',
              textAlign: align,
              whiteSpace: line ? 'pre' : 'pre-line',
              fontWeight: bold ? 700 : 400,
              color: tone && paint(tone),
            }}>
            {props.children}
          </div>
        </div>
      </div>
    </div>
  );
}
