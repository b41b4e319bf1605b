// A grid of equal tiles, as large as the zone allows, with the rest on further pages.
import type { VNode } from 'preact';
import type { ComponentChildren } from 'preact';
import type { Box } from './box';
import { Column, Row } from './Flex';
import { PageMarks } from './PageMarks';
import { chunk, itemAt, paginate, useTurn } from './paging';
import type { Showing } from './paging';

type TilesProps<Item> = {
  view: Showing;
  box: Box;
  items: readonly Item[];
  /** The least width and height of a tile, in units. Tiles grow to about twice this. */
  least: [number, number];
  children: (item: Item) => ComponentChildren;
};

export function Tiles<Item>({ view, box, items, least, children }: TilesProps<Item>): VNode {
  const turn = useTurn(view);
  const gap = box.unit * 2;
  const [across, down] = [box.width / (least[0] * box.unit), box.height / (least[1] * box.unit)];
  const pages = paginate(items, Math.max(1, Math.floor(across)) * Math.max(1, Math.floor(down)));
  const count = pages[0]?.length ?? 1;
  const scale = (columns: number) => Math.min(across / columns, down / Math.ceil(count / columns));
  let columns = 1;
  for (let more = 2; more <= count; more++) if (scale(more) > scale(columns)) columns = more;
  const rows = Math.ceil(count / columns);
  const width = (box.width - gap * (columns - 1)) / columns;
  const height = Math.min((box.height - gap * (rows - 1)) / rows, least[1] * box.unit * 2.4);

  return (
    <Column>
      <Column gap={gap}>
        {chunk(itemAt(pages, turn) ?? [], columns).map((row) => (
          <Row size={height} gap={gap}>
            {row.map((item) => (
              <Column size={width}>{children(item)}</Column>
            ))}
          </Row>
        ))}
      </Column>
      <PageMarks box={box} turn={turn} count={pages.length} />
    </Column>
  );
}
