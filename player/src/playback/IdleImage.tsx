// What a screen shows when nothing is meant to play. Customers see it, so it says little.
import type { JSX } from 'preact';
import './idle.css';

type Props = { caption: string; note?: string };

export function IdleImage({ caption, note }: Props): JSX.Element {
  return (
    <div class="cover idle" data-idle>
      <svg class="idle-mark" viewBox="0 0 96 96" aria-hidden="true">
        <rect x="8" y="16" width="80" height="52" rx="7" />
        <path d="M34 81h28" />
        <path class="idle-play" d="M41 31v22l19-11z" />
      </svg>
      <p class="idle-caption">{caption}</p>
      {note && <p class="idle-note">{note}</p>}
    </div>
  );
}
