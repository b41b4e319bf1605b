// Messages that scroll without end. CSS moves them, so they stay smooth between redraws.
import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { Box } from './box';
import { shareOf } from './Flex';
import { paint } from './themes';

/** In text heights per second. */
const SPEEDS = { slow: 1.5, normal: 2.5, fast: 4 };
const KEYFRAMES = '@keyframes app-ticker{to{transform:translateX(-50%)}}';

type TickerProps = { box: Box; messages: string[]; speed?: keyof typeof SPEEDS };

export function Ticker({ box, messages, speed = 'normal' }: TickerProps): VNode {
  const fontSize = Math.min(box.height * 0.52, box.width / 9);
  const lap = useRef<HTMLDivElement>(null);
  const [lapWidth, setLapWidth] = useState(0);
  useLayoutEffect(() => setLapWidth(lap.current?.offsetWidth ?? 0), [messages, fontSize]);

  const lapStyle = { display: 'flex', flex: 'none', alignItems: 'center', minWidth: box.width };
  const dot = { width: '0.3em', height: '0.3em', margin: '0 0.8em', borderRadius: '50%' };
  const run = messages.map((message) => [
    <span style={{ ...dot, background: paint('accent') }} />,
    <span dir="auto">{message}</span>,
  ]);
  const seconds = lapWidth / (fontSize * SPEEDS[speed]);

  // The second lap follows the first, so the jump back to the start cannot be seen.
  return (
    <div style={{ ...shareOf({}), overflow: 'hidden' }}>
      <style>{KEYFRAMES}</style>
      <div
        style={{
          position: 'absolute',
          display: 'flex',
          height: '100%',
          fontSize,
          fontWeight: 700,
          whiteSpace: 'nowrap',
          animation: `app-ticker ${seconds}s linear infinite`,
        }}>
        <div ref={lap} style={lapStyle}>
          {run}
        </div>
        <div aria-hidden style={lapStyle}>
          {run}
        </div>
      </div>
    </div>
  );
}
