import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import type { ViewProps } from '../contract';
import { Drawing } from '../kit/Drawing';
import { FitText } from '../kit/FitText';
import { Frame } from '../kit/Frame';
import { Notice } from '../kit/Notice';
import { itemAt } from '../kit/paging';
import { RowList } from '../kit/RowList';
import { paint } from '../kit/themes';
import { formatDate, formatDay } from '../kit/time';
import type { Config } from './app';
import { weekOf } from './upcoming';

const FLAG_TONES = ['accent', 'good', 'ink', 'bad', 'warn'] as const;

function Bunting({ width, height }: { width: number; height: number }): VNode {
  const flags = Math.round(width / height);
  return (
    <Drawing size={height} viewBox={`0 0 ${flags * 10} 10`}>
      {Array.from({ length: flags }, (_, flag) => (
        <path
          d={`M${flag * 10 + 1} 0h8l-4 8z`}
          style={{ fill: paint(itemAt(FLAG_TONES, flag) ?? 'accent') }}
        />
      ))}
    </Drawing>
  );
}

export default function CelebrationsView(view: ViewProps<Config>): VNode {
  const { heading, celebrations } = view.config;
  const today = localDate(view.now, view.timeZone);
  const { week, next } = useMemo(() => weekOf(celebrations, today), [celebrations, today]);

  return (
    <Frame view={view} title={heading}>
      {(box) => {
        const bunting = box.height > box.unit * 50 ? box.unit * 8 : 0;
        return [
          bunting > 0 && <Bunting width={box.width} height={bunting} />,
          week.length === 0 ? (
            <Notice
              box={
                box
              }>{`Nothing this week${next ? `\nNext: ${next.name}, ${formatDate(next.date)}` : ''}`}</Notice>
          ) : (
            <RowList
              view={view}
              box={{ ...box, height: box.height - bunting }}
              items={week}
              rowUnits={15}
              columnUnits={75}>
              {({ name, label, date }, { text }) => [
                <FitText grow={2.2} max={text * 1.15}>
                  <b>{name}</b>
                  <div style={{ fontSize: '0.65em', color: paint('muted') }}>{label}</div>
                </FitText>,
                <FitText
                  max={text * 0.85}
                  bold={date === today}
                  line
                  tone={date === today ? 'accent' : 'muted'}
                  align="right">
                  {formatDay(date, today, 'weekday')}
                </FitText>,
              ]}
            </RowList>
          ),
        ];
      }}
    </Frame>
  );
}
