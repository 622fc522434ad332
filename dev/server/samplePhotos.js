import sharp from 'sharp';

export const COATS = {
  ginger: { fur: '#e89a4f', marks: '#c4702a', bib: '#fff3e0', eyes: '#9cc45a', wall: '#cfe8e4' },
  silver: { fur: '#aab3bd', marks: '#76818d', bib: '#f5f7fa', eyes: '#7cc0e8', wall: '#fbe3cf' },
  slate: { fur: '#626d7c', marks: '#56606e', bib: '#8792a1', eyes: '#f0a93c', wall: '#dfe5f5' },
};

const picture = (width, background, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="800">
    <rect width="100%" height="100%" fill="${background}"/>${content}
  </svg>`;

const bothSides = (half) => `${half}<g transform="scale(-1 1)">${half}</g>`;

function head({ fur, marks, bib, eyes }) {
  const ear = `
    <path d="M60 -160 Q150 -270 205 -280 Q235 -190 210 -70Z" fill="${fur}"/>
    <path d="M108 -160 Q155 -225 188 -236 Q204 -180 192 -115Z" fill="#f0b9b4"/>`;
  const cheek = `
    <path d="M48 -172 L42 -118 M228 -5 L180 5 M226 42 L182 40" stroke="${marks}" stroke-width="16"/>
    <ellipse cx="46" cy="88" rx="62" ry="48" fill="${bib}"/>
    <ellipse cx="96" cy="-22" rx="46" ry="42" fill="${eyes}" stroke="#33302e" stroke-width="5"/>
    <ellipse cx="94" cy="-22" rx="20" ry="34" fill="#262322"/>
    <path d="M0 66 V86 Q22 116 52 96" fill="none" stroke="#4a3b38" stroke-width="6"/>
    <path d="M90 72 Q200 48 305 62 M92 92 Q200 92 295 128" fill="none" stroke="white" stroke-width="4"/>`;
  return `<g stroke-linecap="round">
    ${bothSides(ear)}
    <ellipse rx="240" ry="192" fill="${fur}"/>
    <path d="M0 -180 V-105" stroke="${marks}" stroke-width="18"/>
    ${bothSides(cheek)}
    <circle cx="-84" cy="-38" r="9" fill="white"/><circle cx="104" cy="-38" r="9" fill="white"/>
    <path d="M-26 40 Q0 30 26 40 Q16 64 0 70 Q-16 64 -26 40Z" fill="#dd8585"/>
  </g>`;
}

function sittingCat(coat) {
  return `
    <path d="M220 690 Q470 680 420 400" fill="none" stroke="${coat.marks}" stroke-width="76" stroke-linecap="round"/>
    <path d="M-160 110 Q-330 420 -280 740 H280 Q330 420 160 110Z" fill="${coat.marks}"/>
    <ellipse cy="350" rx="130" ry="230" fill="${coat.bib}"/>
    ${bothSides(`<rect x="22" y="470" width="116" height="280" rx="56" fill="${coat.fur}"/>`)}
    ${head(coat)}`;
}

export const portrait = (coat) =>
  picture(800, coat.wall, `<g transform="translate(400 440)">${sittingCat(coat)}</g>`);

export const onTheScale = (coat) =>
  picture(
    1066,
    '#e4f1f5',
    `<rect y="640" width="1066" height="160" fill="#b9c9d1"/>
    <rect x="90" y="110" width="170" height="170" rx="24" fill="white"/>
    <path d="M175 145 V245 M125 195 H225" stroke="#43cea2" stroke-width="34"/>
    <rect x="350" y="620" width="400" height="104" rx="22" fill="#f2f6f8"/>
    <rect x="480" y="660" width="140" height="44" rx="8" fill="#35505c"/>
    <g transform="translate(550 205) scale(0.54)">${sittingCat(coat)}</g>
    <path d="M270 596 H830 Q815 644 750 644 H350 Q285 644 270 596Z" fill="white"/>`,
  );

export function recordCard(coat) {
  const row = (y, length) => `
    <path d="M60 ${y} h130 M240 ${y} h${length}" stroke="#9db0ba" stroke-width="14"/>
    <path d="M50 ${y + 46} H710" stroke="#e1e8ec" stroke-width="3"/>
    <circle cx="660" cy="${y}" r="30" stroke="#047f5f" stroke-width="5"/>
    <path d="M646 ${y} l10 12 l19 -24" stroke="#047f5f" stroke-width="7"/>`;
  return picture(
    1066,
    '#d9bd98',
    `<g transform="translate(135 160) rotate(-4)" fill="none" stroke-linecap="round">
      <rect x="10" y="14" width="760" height="540" rx="20" fill="#bfa078"/>
      <rect width="760" height="540" rx="20" fill="#fffdf8"/>
      <path d="M0 170 V20 Q0 0 20 0 H740 Q760 0 760 20 V170Z" fill="#185a9d"/>
      <g transform="translate(110 98) scale(0.24)">${head(coat)}</g>
      <path d="M230 68 h300 M230 112 h170" stroke="#dcecf8" stroke-width="18"/>
      ${row(245, 300)}${row(345, 220)}${row(445, 270)}
    </g>`,
  );
}

export const toJpeg = (svg) => sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
