// Draws the series with Chart.js, with type large enough to read across a room.
import {
  BarController,
  BarElement,
  CategoryScale,
  Chart,
  Legend,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
} from 'chart.js';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { Box } from '../kit/box';
import { SANS, THEMES } from '../kit/themes';
import type { Config } from './app';
import type { ChartData } from './source';

Chart.register(
  BarController,
  BarElement,
  CategoryScale,
  Legend,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
);

type PlotProps = { box: Box; data: ChartData; config: Config };

export function Plot({ box: { width, height, unit }, data, config }: PlotProps): VNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { kind, theme } = config;

  useLayoutEffect(() => {
    if (!canvas.current) return;
    const { accent, ink, good, bad, muted, panel } = THEMES[theme];
    const colours = [accent, ink, good, bad];
    const font = { family: SANS, size: unit * 4 };
    const axis = (grid: boolean, maxTicksLimit: number) => ({
      ticks: { color: muted, font, maxRotation: 0, maxTicksLimit, autoSkipPadding: unit * 2 },
      grid: { display: grid, color: panel, lineWidth: unit / 4 },
    });
    const sideways = kind === 'bar' && height > width * 1.2;
    const datasets = data.series.map(({ name, values }, index) => ({
      label: name,
      // Chart.js adds its own methods to an array that it is given.
      data: [...values],
      backgroundColor: colours[index],
      borderColor: colours[index],
      borderWidth: kind === 'line' ? unit * 0.8 : 0,
      borderRadius: unit * 0.6,
      pointRadius: values.length > 40 ? 0 : unit * 0.7,
    }));
    const chart = new Chart(canvas.current, {
      type: kind,
      data: { labels: [...data.labels], datasets },
      options: {
        responsive: false,
        animation: false,
        events: [],
        locale: 'en-GB',
        indexAxis: sideways ? 'y' : 'x',
        scales: { x: axis(sideways, sideways ? 5 : 16), y: axis(!sideways, sideways ? 24 : 6) },
        plugins: {
          legend: {
            display: height > unit * 30,
            align: 'end',
            labels: { color: ink, font, boxWidth: font.size, padding: unit * 2.5 },
          },
        },
      },
    });
    return () => chart.destroy();
  }, [data, kind, theme, width, height, unit]);

  return (
    <canvas
      key={`${width}x${height}`}
      ref={canvas}
      width={Math.floor(width)}
      height={Math.floor(height)}
    />
  );
}
