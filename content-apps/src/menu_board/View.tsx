import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { PageMarks } from '../kit/PageMarks';
import { itemAt, useTurn } from '../kit/paging';
import { paint } from '../kit/themes';
import type { Config } from './app';
import { linesOf, setMenu } from './columns';

type Item = Config['sections'][number]['items'][number];

function MenuItem({ item, height, text }: { item: Item; height: number; text: number }): VNode {
  return (
    <Row size={height} gap={text / 2} style={{ padding: `${height * 0.05}px 0` }}>
      <FitText max={text} tone={item.sold_out ? 'muted' : 'ink'}>
        <span style={{ textDecoration: item.sold_out ? 'line-through' : 'none' }}>{item.name}</span>
        {item.description && (
          <div style={{ fontSize: '0.62em', color: paint('muted') }}>{item.description}</div>
        )}
      </FitText>
      <FitText
        size={text * (item.sold_out ? 3.5 : Math.min(5, 1 + item.price.length * 0.55))}
        max={text}
        bold
        line
        tone={item.sold_out ? 'bad' : 'ink'}
        align="right">
        {item.sold_out ? 'Sold out' : item.price}
      </FitText>
    </Row>
  );
}

export default function MenuBoardView(view: ViewProps<Config>): VNode {
  const { heading, sections, footnote } = view.config;
  const described = sections.some(({ items }) => items.some((item) => item.description));
  const turn = useTurn(view, 12);
  return (
    <Frame view={view} title={heading} footer={footnote}>
      {(box) => {
        const { unit } = box;
        const mostLines = Math.max(2, Math.floor(box.height / (unit * (described ? 9 : 7))));
        const pages = setMenu(
          sections,
          mostLines,
          Math.max(1, Math.floor(box.width / (unit * 52))),
        );
        const columns = itemAt(pages, turn) ?? [];
        const height = Math.min(unit * 15, box.height / Math.max(...columns.map(linesOf)));
        const text = Math.min(height * 0.55, unit * 6.5, box.width / columns.length / 13);
        return (
          <Column>
            <Row gap={unit * 7}>
              {columns.map((column) => (
                <Column>
                  {column.map(({ name, items }) => [
                    <FitText
                      size={height * 0.85}
                      max={text}
                      bold
                      tone="accent"
                      anchor="bottom"
                      style={{
                        marginBottom: height * 0.15,
                        paddingBottom: height * 0.06,
                        borderBottom: `${unit / 4}px solid ${paint('accent')}`,
                      }}>
                      {name}
                    </FitText>,
                    items.map((item) => <MenuItem item={item} height={height} text={text} />),
                  ])}
                </Column>
              ))}
            </Row>
            <PageMarks box={box} turn={turn} count={pages.length} />
          </Column>
        );
      }}
    </Frame>
  );
}
