// The frame of an app that shows fetched data: it tells the data's age, or hides what would mislead.
import type { ComponentChildren, VNode } from 'preact';
import type { ViewProps } from '../contract';
import { dataAge } from '../kit/age';
import type { Box } from '../kit/box';
import { Frame } from '../kit/Frame';
import { Notice } from '../kit/Notice';
import type { ThemeName } from '../kit/themes';

type FetchedFrameProps<Data> = {
  view: ViewProps<{ theme: ThemeName }, Data>;
  title?: string;
  aside?: string;
  credit?: string;
  /** When the age is shown even online. An hour by default. */
  staleAfterS?: number;
  /** For data that misleads once it is old. */
  hideAfterS?: number;
  /** Said in place of the children. */
  empty?: string | false;
  children: (box: Box, data: Data) => ComponentChildren;
};

export function FetchedFrame<Data>(props: FetchedFrameProps<Data>): VNode {
  const { view, title, aside, credit, staleAfterS = 3600, hideAfterS = Infinity, empty } = props;
  const { data, fetchedAt, now } = view;
  const footer = [dataAge(view, Math.min(staleAfterS, hideAfterS)), credit].filter(Boolean);
  const tooOld = now - (fetchedAt ?? now) > hideAfterS * 1000;

  return (
    <Frame view={view} title={title} aside={aside} footer={footer.join(' · ')}>
      {(box) => {
        if (data === null) return <Notice box={box}>Waiting for the first update</Notice>;
        if (tooOld) return <Notice box={box}>Live information is unavailable</Notice>;
        return empty ? <Notice box={box}>{empty}</Notice> : props.children(box, data);
      }}
    </Frame>
  );
}
