// Dishes down the side and allergens along the top, for a zone wide enough to hold them.
import type { VNode } from 'preact';
import type { Box } from '../kit/box';
import { FitText } from '../kit/FitText';
import { Column, Row } from '../kit/Flex';
import type { Showing } from '../kit/paging';
import { RowList } from '../kit/RowList';
import { paint } from '../kit/themes';
import { ALLERGENS, type Allergen } from './allergens';
import type { Config } from './app';

export type Dish = Config['dishes'][number];

export const UNDECLARED = 'No allergen information: please ask';

const KEYS = Object.keys(ALLERGENS) as Allergen[];

function markOf(dish: Dish, allergen: Allergen): string {
  if (dish.contains.includes(allergen)) return '●';
  return dish.may_contain.includes(allergen) ? '○' : '';
}

export function Grid({ view, box, dishes }: { view: Showing; box: Box; dishes: Dish[] }): VNode {
  const cell = (box.width * 0.72) / KEYS.length;
  const head = box.unit * 22;
  const stripe = (index: number) => ({ background: index % 2 ? 'none' : paint('panel') });
  return (
    <Column>
      <Row style={{ position: 'absolute', right: 0, width: cell * KEYS.length, height: '100%' }}>
        {KEYS.map((key, index) => (
          <Column style={{ ...stripe(index), borderRadius: box.unit }}>
            <Row
              size={cell}
              style={{
                width: head,
                padding: `0 ${box.unit}px`,
                transformOrigin: '0 0',
                transform: `translateY(${head}px) rotate(-90deg)`,
              }}>
              <FitText max={box.unit * 3.6} bold line>
                {ALLERGENS[key]}
              </FitText>
            </Row>
          </Column>
        ))}
      </Row>
      <FitText size={head} max={box.unit * 8} bold style={{ width: '26%' }}>
        Allergens
      </FitText>
      <RowList
        view={view}
        box={{ ...box, height: box.height - head }}
        items={dishes}
        rowUnits={8}
        seconds={12}>
        {(dish, { text }) => [
          <FitText max={text} bold>
            {dish.name}
          </FitText>,
          <Row size={cell * KEYS.length}>
            {dish.contains.length + dish.may_contain.length === 0 ? (
              <FitText
                max={text * 0.8}
                tone="warn"
                align="center"
                style={{ background: paint('ground') }}>
                {UNDECLARED}
              </FitText>
            ) : (
              KEYS.map((key) => (
                <FitText max={text * 1.7} line tone="accent" align="center">
                  {markOf(dish, key)}
                </FitText>
              ))
            )}
          </Row>,
        ]}
      </RowList>
    </Column>
  );
}
