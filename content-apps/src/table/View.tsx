import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import type { Box } from '../kit/box';
import { FitText } from '../kit/FitText';
import { Row } from '../kit/Flex';
import { RowList } from '../kit/RowList';
import { paint } from '../kit/themes';
import type { Config } from './app';
import type { Table } from './source';

type ShapeProps = Table & { view: ViewProps<Config, Table>; box: Box };

function Grid({ view, box, columns, rows, size }: ShapeProps & { size: number }): VNode {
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
}

/** Where the columns would be too narrow to read: the first cell, and the rest labelled below it. */
function Records({ view, box, columns, rows }: ShapeProps): VNode {
  return (
    <RowList view={view} box={box} items={rows} rowUnits={22} seconds={view.config.seconds}>
      {([first, ...rest]) => (
        <FitText max={box.unit * 6.5} bold>
          {first}
          <div style={{ fontSize: '0.75em', fontWeight: 400 }}>
            {rest.map(
              (cell, place) =>
                cell && (
                  <span style={{ display: 'inline-block', marginRight: '0.9em' }}>
                    <span style={{ color: paint('accent') }}>{columns[place + 1]?.name}</span>{' '}
                    {cell}
                  </span>
                ),
            )}
          </div>
        </FitText>
      )}
    </RowList>
  );
}

export default function TableView(view: ViewProps<Config, Table>): VNode {
  return (
    <FetchedFrame
      view={view}
      title={view.config.heading}
      empty={!view.data?.rows.length && 'Nothing to show at the moment'}>
      {(box, table) => {
        // One size for every cell, at which the widest row fits.
        const characters = table.columns.reduce((sum, { width }) => sum + width + 2, 0);
        const size = Math.min(box.width / (characters * 0.56), box.unit * 6);
        const shape = { ...table, view, box };
        return size < box.unit * 4 ? <Records {...shape} /> : <Grid {...shape} size={size} />;
      }}
    </FetchedFrame>
  );
}
