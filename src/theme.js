// Every colour, radius, shadow and type size in the app. LOOK.md says how they are used.

export const colors = {
  page: '#f6fdff',
  surface: '#ffffff',
  tint: '#eaf7f7',
  primary: '#185a9d',
  onPrimary: '#ffffff',
  text: '#222222',
  secondary: '#555555',
  placeholder: '#6b6b6b',
  mint: '#43cea2',
  onMint: '#01427e',
  mintText: '#047f5f',
  mintTint: '#ecfaf6',
  band: '#dcf6ec',
  border: '#7d8f99',
  line: '#dcebef',
  // Red is kept for "see a vet today", so anything else that needs attention is amber.
  caution: '#9a5a00',
  cautionTint: '#fff3e2',
  urgent: '#c62835',
  night: '#0d2238',
  scrim: 'rgba(13, 34, 56, 0.55)',
};

export const gradients = {
  header: ['#22c1c3', '#43cea2', '#185a9d'],
  /** Dark enough for white text. */
  deep: ['#027c7d', '#047f5f', '#185a9d'],
};

export const severities = {
  urgent: {
    label: 'Urgent',
    icon: 'alarm-light',
    fill: colors.urgent,
    onFill: colors.onPrimary,
    ink: colors.urgent,
    tint: '#ffefef',
  },
  high: {
    label: 'High',
    icon: 'alert',
    fill: '#f7971e',
    onFill: colors.text,
    ink: colors.caution,
    tint: colors.cautionTint,
  },
  medium: {
    label: 'Medium',
    icon: 'eye',
    fill: '#ffd200',
    onFill: colors.text,
    ink: '#7d6700',
    tint: '#fff9db',
  },
  low: {
    label: 'Low',
    icon: 'information',
    fill: colors.mint,
    onFill: colors.text,
    ink: colors.mintText,
    tint: colors.mintTint,
  },
};

/** The cat mark's colours: the app's own first, then those for cats without a photo. */
export const coats = [
  { fur: colors.mint, ear: '#b4ebda', ground: colors.tint },
  { fur: '#f2a65a', ear: '#fbdcbc', ground: '#fff3e2' },
  { fur: '#9aabba', ear: '#d9e1e8', ground: '#e9f0f8' },
  { fur: '#e3c9a0', ear: '#f6ead6', ground: '#ecfaf6' },
  { fur: '#c9a388', ear: '#ecdacd', ground: '#fbf1ea' },
  { fur: '#b3a9cf', ear: '#e2def0', ground: '#f3f1fb' },
];

export const radii = { pill: 8, card: 12, panel: 18, header: 24, round: 999 };

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const sizes = { touch: 44, control: 50, addButton: 64, content: 640, dialog: 400 };

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(24, 90, 157, 0.13)' },
  raised: { boxShadow: '0 4px 14px rgba(24, 90, 157, 0.25)' },
  bar: { boxShadow: '0 -2px 8px rgba(24, 90, 157, 0.09)' },
};

export const type = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: 0.3 },
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 26, fontWeight: '700', letterSpacing: 0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  lead: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16 },
  input: { fontSize: 17 },
  code: { fontSize: 26, fontWeight: '700', letterSpacing: 4 },
  chart: { fontSize: 12, fontFamily: 'sans-serif' },
};

/** Font sizes on the printed page. */
export const printType = { title: 26, heading: 15, body: 13, small: 11 };
