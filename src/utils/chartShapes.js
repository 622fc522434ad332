import { colors, type } from '../theme.js';

const label = (children, x, y, textAnchor) => ({
  shape: 'text',
  x,
  y,
  textAnchor,
  fill: colors.secondary,
  ...type.chart,
  children,
});

/** A laid-out chart as SVG shapes, back to front, for both the screen and the printed page. */
export function chartShapes({ plot, band, rows, columns, line, dots, points }, selected) {
  const { left, right, top, bottom } = plot;
  const ink = { stroke: colors.primary, strokeWidth: 2.5 };
  const marked = points.filter(({ entry }) => entry === selected);
  return [
    ...(band ? [{ shape: 'rect', x: left, width: right - left, ...band, fill: colors.band }] : []),
    ...rows.flatMap(({ y, label: text }) => [
      {
        shape: 'line',
        x1: left,
        x2: right,
        y1: y,
        y2: y,
        stroke: colors.border,
        strokeOpacity: 0.25,
      },
      label(text, left - 8, y + 4, 'end'),
    ]),
    ...columns.map(({ x, label: text }) => label(text, x, bottom + 18, 'middle')),
    ...marked.map(({ x }) => ({
      shape: 'line',
      x1: x,
      x2: x,
      y1: top,
      y2: bottom,
      stroke: colors.border,
      strokeDasharray: '3 4',
    })),
    { shape: 'path', d: line, fill: 'none', strokeLinejoin: 'round', ...ink },
    ...dots.map(({ x, y }) => ({
      shape: 'circle',
      cx: x,
      cy: y,
      r: 4,
      fill: colors.surface,
      ...ink,
    })),
    ...marked.map(({ x, y }) => ({ shape: 'circle', cx: x, cy: y, r: 6.5, fill: colors.primary })),
  ];
}
