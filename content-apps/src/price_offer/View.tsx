import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Stack } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { Notice } from '../kit/Notice';
import { paint } from '../kit/themes';
import { formatDate } from '../kit/time';
import type { Config } from './app';

function formatPrice(value: number, { currency, price_format }: Config): string {
  const digits = { minimumFractionDigits: Number.isInteger(value) ? 0 : 2 };
  return price_format === 'point'
    ? `${currency}${value.toLocaleString('en-GB', digits)}`
    : `${value.toLocaleString('de-DE', digits)} ${currency}`.trim();
}

/** Rounded down, so that the saving is never overstated. */
const percentOff = (price: number, was: number) => Math.floor(((was - price) / was) * 100 + 1e-9);

export default function PriceOfferView(view: ViewProps<Config>): VNode {
  const { config } = view;
  const { price, was, ends_on } = config;
  const today = localDate(view.now, view.timeZone);
  const saving = was ? percentOff(price, was) : 0;

  return (
    <Frame view={view}>
      {(box) =>
        ends_on && ends_on < today ? (
          <Notice box={box}>{config.ended_message}</Notice>
        ) : (
          <Stack box={box}>
            <FitText grow={2} max={box.unit * 11} bold align="center">
              {config.product}
            </FitText>
            <FitText grow={box.shape === 'strip' ? 1.2 : 4} bold line tone="accent" align="center">
              {formatPrice(price, config)}
            </FitText>
            {was !== undefined && (
              <FitText grow={1.6} max={box.unit * 8} line align="center">
                Was <s>{formatPrice(was, config)}</s>
                {saving > 0 && (
                  <b
                    style={{
                      display: 'inline-block',
                      marginLeft: '0.7em',
                      padding: '0.2em 0.6em',
                      borderRadius: '1em',
                      background: paint('ink'),
                      color: paint('ground'),
                    }}>
                    Save {saving}%
                  </b>
                )}
              </FitText>
            )}
            {ends_on && (
              <FitText max={box.unit * 6} tone="muted" align="center">
                Ends {ends_on === today ? 'today' : formatDate(ends_on)}
              </FitText>
            )}
          </Stack>
        )
      }
    </Frame>
  );
}
