import { css, html, type Html } from './html';

const WIDTH = 320;
const TOP = 22;
const BASE = 132;

export const chartStyle = css`
  .chart {
    display: block;
    width: 100%;
    height: 42mm;
  }
  .chart text {
    fill: var(--soft);
    font-size: 9.5px;
    text-anchor: middle;
  }
  .chart .value {
    fill: var(--navy);
    font-weight: 700;
    paint-order: stroke;
    stroke: #fff;
    stroke-width: 3px;
  }
  .chart path {
    stroke: var(--line);
  }
  .chart polygon {
    fill: var(--wash);
  }
  .chart polyline {
    fill: none;
    stroke: var(--navy);
    stroke-width: 2;
  }
  .chart circle {
    fill: var(--amber);
    stroke: var(--navy);
    stroke-width: 1.5;
  }
`;

/** A line from zero up to `top`, or to its highest value. Each point carries its own figure. */
export function trendChart(
  points: { label: string; value: number | null }[],
  format: (value: number) => string,
  top = Math.max(1, ...points.map(({ value }) => value ?? 0)),
): Html {
  const xOf = (index: number) => ((index + 0.5) * WIDTH) / points.length;
  const dots = points.flatMap(({ value }, index) =>
    value === null ? [] : [{ x: xOf(index), y: BASE - (value / top) * (BASE - TOP), value }],
  );
  const line = dots.map(({ x, y }) => `${x},${y}`).join(' ');
  const plot = html`<polygon points="${dots[0]?.x},${BASE} ${line} ${dots.at(-1)?.x},${BASE}" />
    <polyline points="${line}" />
    ${dots.map(
      ({ x, y, value }) =>
        html`<circle cx="${x}" cy="${y}" r="3.5" />
          <text class="value" x="${x}" y="${y - 9}">${format(value)}</text>`,
    )}`;

  return html`<svg class="chart" viewBox="0 0 ${WIDTH} ${BASE + 18}">
    ${dots.length > 0 ? plot : html`<text x="50%" y="50%">No drills in this period.</text>`}
    <path d="M0 ${BASE}H${WIDTH}" />
    ${points.map(({ label }, index) => html`<text x="${xOf(index)}" y="${BASE + 14}">${label}</text>`)}
  </svg>`;
}
