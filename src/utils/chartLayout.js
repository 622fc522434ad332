import { formatMonth, formatShortDay } from './dateFormats.js';
import { daysBetween, shiftDays } from './days.js';
import { fromKg } from './weightUnits.js';

const MARGIN = { left: 36, right: 6, top: 10, bottom: 24 };
// Keeps the first and last dots, and their labels, clear of the edges.
const INSET = 22;
const STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10];
const MOST_GAPS = 5;
const LABEL_WIDTH = 75;
const DOT_WIDTH = 10;

function amountTicks(lowest, highest) {
  const pad = Math.max((highest - lowest) * 0.06, highest * 0.02);
  const gapsOf = (size) => Math.ceil((highest + pad) / size) - Math.floor((lowest - pad) / size);
  const step = STEPS.find((size) => gapsOf(size) <= MOST_GAPS);
  const first = Math.floor((lowest - pad) / step);
  return Array.from({ length: gapsOf(step) + 1 }, (_, index) => (first + index) * step).filter(
    (amount) => amount >= 0,
  );
}

function dayTicks(start, span, room) {
  const gaps = Math.min(span, Math.floor(room / LABEL_WIDTH), MOST_GAPS);
  const format = span > 300 ? formatMonth : formatShortDay;
  return Array.from({ length: gaps + 1 }, (_, index) => {
    const day = shiftDays(start, gaps === 0 ? 0 : Math.round((span * index) / gaps));
    return { day, label: format(day) };
  });
}

/**
 * Where everything goes on a weight chart, for the screen and for the printed page. `entries` are
 * one or more, one a day, oldest first; `range` is the ideal band in kg, if there is one.
 */
export function layOutChart({ entries, range, unit, width, height }) {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };

  const kgs = [...entries.map(({ kg }) => kg), ...(range ?? [])];
  const ticks = amountTicks(fromKg(Math.min(...kgs), unit), fromKg(Math.max(...kgs), unit));
  const yOfAmount = (amount) =>
    plot.bottom - ((amount - ticks[0]) / (ticks.at(-1) - ticks[0])) * (plot.bottom - plot.top);
  const yOf = (kg) => Math.round(yOfAmount(fromKg(kg, unit)) * 10) / 10;

  const start = entries[0].measuredOn;
  const span = daysBetween(start, entries.at(-1).measuredOn);
  const room = plot.right - plot.left - 2 * INSET;
  const xOf = (day) =>
    Math.round(plot.left + INSET + room * (span === 0 ? 0.5 : daysBetween(start, day) / span));

  const points = entries.map((entry) => ({ entry, x: xOf(entry.measuredOn), y: yOf(entry.kg) }));
  return {
    plot,
    points,
    dots: points.length * DOT_WIDTH <= room ? points : points.slice(-1),
    line: points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join(''),
    band: range && { y: yOf(range[1]), height: yOf(range[0]) - yOf(range[1]) },
    rows: ticks.map((amount) => ({ y: yOfAmount(amount), label: amount.toLocaleString() })),
    columns: dayTicks(start, span, room).map(({ day, label }) => ({ x: xOf(day), label })),
  };
}
