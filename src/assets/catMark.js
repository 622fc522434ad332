import { colors } from '../theme.js';

const INK = colors.onMint;
const line = (d, strokeWidth) => ({ d, strokeWidth, stroke: INK, fill: 'none' });
const oval = (x, y, rx, ry) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${rx * 2} 0a${rx} ${ry} 0 1 0 ${-rx * 2} 0Z`;

/** The Forewhisker cat, as paths on a 100 by 100 square: the head first, then its features. */
export function catMarkPaths({ fur, ear }) {
  return [
    {
      d: 'M20 12Q21 8 25 10L41 24Q50 22 59 24L75 10Q79 8 80 12L83 42Q87 50 86 59C85 78 69 88 50 88S15 78 14 59Q13 50 17 42Z',
      fill: fur,
    },
    { d: 'M25 18L35 27Q28 30 23.5 35ZM75 18L65 27Q72 30 76.5 35Z', fill: ear },
    { d: oval(36, 51, 4, 5.5) + oval(64, 51, 4, 5.5), fill: INK },
    { d: oval(37.3, 48.8, 1.3, 1.5) + oval(65.3, 48.8, 1.3, 1.5), fill: colors.surface },
    { d: 'M46 61Q50 59.5 54 61Q53 65 50 66Q47 65 46 61Z', fill: INK },
    line('M50 65Q50 72 42.5 70.5M50 65Q50 72 57.5 70.5', 2),
    line('M28 63Q16 59 4 60M28 69Q17 69 7 74M72 63Q84 59 96 60M72 69Q83 69 93 74', 2.2),
  ];
}
