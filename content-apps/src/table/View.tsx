import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FitText } from '../kit/FitText';
import { Row } from '../kit/Flex';
import { RowList } from '../kit/RowList';
import type { Config } from './app';
import type { Table } from './source';

export default function TableView(view: ViewProps<Config, Table>): VNode {
  return (
    <FetchedFrame
      view={view}
      title={view.config.heading}
      empty={!view.data?.rows.length && 'Nothing to show at the moment'}>
      {(box, { columns, rows }) => {
        // One size for every cell, at which the widest row fits.
        const characters = columns.reduce((sum, { width }) => sum + width + 2, 0);
        const size = Math.min(
          Math.max(box.width / (characters * 0.56), box.unit * 3.6),
          box.unit * 6,
        );
        const header = Math.min(box.unit * 9, box.height * 0.35);
        const cells = (texts: string[], heading?: boolean) => (
          <Row gap={size} size={heading ? header : undefined}>
            {columns.map(({ width, figures }, place) => (
              <FitText
                grow={width + 1}
                max={heading ? size * 0.85 : size}
                bold={heading || place === 0}
                tone={heading ? 'accent' : 'ink'}
                align={figures && place > 0 ? 'right' : 'left'}>
                {texts[place]}
              </FitText>
            ))}
          </Row>
        );
        return (
          <>
            {cells(
              columns.map(({ name }) => name),
              true,
            )}
            <RowList
              view={view}
              box={{ ...box, height: box.height - header }}
              items={rows}
              seconds={view.config.seconds}>
              {(row) => cells(row)}
            </RowList>
          </>
        );
      }}
    </FetchedFrame>
  );
}
