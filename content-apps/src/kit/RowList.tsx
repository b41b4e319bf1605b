// Rows sized to the zone: few grow, many flow into columns, and the rest wait on further pages.
import type { ComponentChildren, VNode } from 'preact';
import type { Box } from './box';
import { Column, Row } from './Flex';
import { PageMarks } from './PageMarks';
import { chunk, itemAt, paginate, useTurn, type Showing } from './paging';
import { paint } from './themes';

/** `text` is the size in pixels for the row's main text; `index` counts across pages. */
export type RowBox = { width: number; height: number; text: number; index: number };

type RowListProps<Item> = {
  view: Showing;
  box: Box;
  items: readonly Item[];
  /** The least height of a row, in units. Rows grow to about twice this. */
  rowUnits?: number;
  /** The least width of a column, in units. Without it there is one column. */
  columnUnits?: number;
  seconds?: number;
  /** No rule between rows. */
  plain?: boolean;
  /** The cells of a row, left to right. */
  children: (item: Item, row: RowBox) => ComponentChildren;
};

export function RowList<Item>(props: RowListProps<Item>): VNode {
  const {
    view,
    box,
    items,
    rowUnits = 10,
    columnUnits = Infinity,
    seconds,
    plain,
    children,
  } = props;
  const turn = useTurn(view, seconds);
  const gap = box.unit * (box.shape === 'strip' ? 12 : 7);
  const mostRows = Math.max(1, Math.floor(box.height / (box.unit * rowUnits)));
  const mostColumns = Math.max(1, Math.floor(box.width / (box.unit * columnUnits)));
  const pages = paginate(
    items.map((item, index) => ({ item, index })),
    mostRows * mostColumns,
  );

  // The first page is the fullest; sizing by it keeps rows still as pages turn.
  const fullest = pages[0]?.length ?? 1;
  const columns = Math.ceil(fullest / mostRows);
  const rows = Math.ceil(fullest / columns);
  const width = (box.width - gap * (columns - 1)) / columns;
  const height = Math.min(
    box.height / rows,
    box.unit * rowUnits * (box.shape === 'portrait' ? 2.2 : 1.6),
  );
  const text = Math.min(height * 0.48, box.unit * 7, width / 12);
  const shown = chunk(itemAt(pages, turn) ?? [], rows);
  const rule = `${Math.ceil(box.unit / 4)}px solid ${paint('panel')}`;

  return (
    <Column>
      <Row gap={gap}>
        {shown.map((column) => (
          <Column size={width}>
            {column.map(({ item, index }, place) => (
              <Row
                size={height}
                gap={text * 0.5}
                style={{
                  padding: `${height * 0.07}px 0`,
                  borderTop: place && !plain ? rule : undefined,
                }}>
                {children(item, { width, height, text, index })}
              </Row>
            ))}
          </Column>
        ))}
      </Row>
      <PageMarks box={box} turn={turn} count={pages.length} />
    </Column>
  );
}
