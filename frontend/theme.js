export const colors = {
  ink: '#111111',
  surface: '#FFFFFF',
  page: '#F5F5F5',
  field: '#F9FAFB',
  border: '#E5E7EB',
  outline: '#D1D5DB',
  // One step darker than the usual grey, to keep 4.5:1 on the grey page as well as on white.
  muted: '#636A77',
  onInk: '#FFFFFF',
  mutedOnInk: '#D1D5DB',
  scrim: 'rgba(17, 17, 17, 0.45)',

  pickup: '#22C55E',
  drop: '#3B82F6',
  route: '#2563EB',
  approach: '#111111',
  stale: '#9CA3AF',
  star: '#F59E0B',
  coop: '#B45309',

  mapLand: '#EDEEF0',
  mapRoad: '#FFFFFF',
  mapHighway: '#FBE9C0',
  mapWater: '#CFE0F2',
  mapGreen: '#DFEBDD',
};

/** Text, background and edge for anything tinted: pills, notices, toasts. */
export const tones = {
  neutral: { text: '#374151', background: '#F3F4F6', edge: '#E5E7EB' },
  good: { text: '#065F46', background: '#F0FDF4', edge: '#BBF7D0' },
  info: { text: '#1E40AF', background: '#EFF6FF', edge: '#BFDBFE' },
  warning: { text: '#92400E', background: '#FFFBEB', edge: '#FDE68A' },
  danger: { text: '#B91C1C', background: '#FEF2F2', edge: '#FECACA' },
};

export const type = {
  amount: { fontSize: 32, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 24, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 18, fontWeight: '800', letterSpacing: -0.3 },
  strong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, fontWeight: '400' },
  small: { fontSize: 13, fontWeight: '400', color: colors.muted },
  section: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: colors.muted,
  },
};

/**
 * How far text follows the phone's setting. What is large already grows less, so that the order of
 * sizes holds. From `large` on, screens rearrange themselves.
 */
export const textScale = {
  amount: 1.15,
  title: 1.4,
  heading: 1.7,
  body: 2,
  pinned: 1.4,
  large: 1.3,
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const radius = { small: 10, card: 16, sheet: 28, round: 999 };
export const size = { control: 56, touch: 44, phoneWidth: 430, shortScreen: 700 };
export const shadow = {
  floating: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.12)' },
  sheet: { boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.08)' },
  /** The line that content scrolls under. */
  fold: { boxShadow: `0 -1px 0 ${colors.border}` },
};
