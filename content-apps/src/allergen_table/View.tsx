import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { boxOf } from '../kit/box';
import { FitText } from '../kit/FitText';
import { Frame } from '../kit/Frame';
import { RowList } from '../kit/RowList';
import { paint } from '../kit/themes';
import { ALLERGENS, type Allergen } from './allergens';
import type { Config } from './app';
import { Grid, UNDECLARED, type Dish } from './Grid';

const CAUTION = 'Not listed does not mean free from. Please ask our staff.';

function inWords({ contains, may_contain }: Dish): string {
  const line = (label: string, keys: Allergen[]) =>
    keys.length ? [`${label} ${keys.map((key) => ALLERGENS[key].toLowerCase()).join(', ')}`] : [];
  const possible = may_contain.filter((key) => !contains.includes(key));
  return [...line('Contains', contains), ...line('May contain', possible)].join('\n') || UNDECLARED;
}

export default function AllergenTableView(view: ViewProps<Config>): VNode {
  const { dishes } = view.config;
  const { shape, height, unit } = boxOf(view);
  if (shape === 'landscape' && height > unit * 80) {
    return (
      <Frame view={view} footer={`● Contains\u2003○ May contain\u2003${CAUTION}`}>
        {(box) => <Grid view={view} box={box} dishes={dishes} />}
      </Frame>
    );
  }
  return (
    <Frame view={view} title="Allergens" footer={CAUTION}>
      {(box) => (
        <RowList view={view} box={box} items={dishes} rowUnits={17} columnUnits={80} seconds={12}>
          {(dish, { text }) => (
            <FitText max={text}>
              <b>{dish.name}</b>
              <div style={{ fontSize: '0.7em', color: paint('accent') }}>{inWords(dish)}</div>
            </FitText>
          )}
        </RowList>
      )}
    </Frame>
  );
}
