import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import type { Config } from './app';
import { Plot } from './Plot';
import type { ChartData } from './source';

export default function ChartView(view: ViewProps<Config, ChartData>): VNode {
  return (
    <FetchedFrame view={view} title={view.config.heading}>
      {(box, data) => <Plot box={box} data={data} config={view.config} />}
    </FetchedFrame>
  );
}
