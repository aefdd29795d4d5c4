export const colors = {
  ground: '#0B0E1E',
  bar: '#0B1224',
  barTop: '#1A2744',
  card: '#151D36',
  cardAlt: '#121B33',
  raised: '#202A48',
  hairline: 'rgba(255,255,255,0.06)',
  outline: 'rgba(255,255,255,0.18)',
  leadBorder: 'rgba(123,97,255,0.28)',
  backdrop: 'rgba(3,5,14,0.74)',

  text: '#FFFFFF',
  muted: '#B8C5D9',
  dim: '#8B9BB5',
  onBright: '#0B0E1E',

  violet: '#7B61FF',
  selected: '#5B39A8',
  teal: '#4FD1C5',
  gold: '#FBBF24',
  silver: '#C3CEDF',
  bronze: '#E09A52',
  link: '#FF6B00',
  up: '#22C55E',

  // Shades of the violet and the red that keep a contrast of 4.5, as text or under white text.
  down: '#F87171',
  accent: '#A898FF',
  violetFill: '#7052F5',
  downFill: '#DC2626',
};

/** A see-through wash of one of the colours above. */
export const tint = (color, opacity = 0.14) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** The name of the colour for a gain, a loss or neither. */
export const toneOf = (change) => (change > 0 ? 'up' : change < 0 ? 'down' : 'muted');

/** Props take a colour's name, or any colour as it is. */
export const colorOf = (tone) => colors[tone] ?? tone;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, side: 16 };
export const radius = { sm: 10, md: 14, lg: 18, xl: 22, pill: 999 };
export const sizes = { touch: 44, button: 56, column: 480 };

export const fonts = {
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  heavy: 'DMSans_800ExtraBold',
  thaiMedium: 'NotoSansThai_500Medium',
  thaiBold: 'NotoSansThai_700Bold',
};

export const type = {
  display: { size: 26, weight: 'heavy' },
  headline: { size: 24, weight: 'heavy' },
  title: { size: 20, weight: 'heavy' },
  heading: { size: 17, weight: 'bold' },
  strong: { size: 15, weight: 'bold' },
  body: { size: 14, weight: 'medium' },
  label: { size: 13, weight: 'bold' },
  caption: { size: 13, weight: 'medium' },
  tiny: { size: 11, weight: 'bold' },
};

export const cardSurface = {
  backgroundColor: colors.card,
  borderColor: colors.hairline,
  borderRadius: radius.md,
  borderWidth: 1,
};
