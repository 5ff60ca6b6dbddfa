export const colors = {
  page: '#FFF8E7',
  card: '#FFFEFA',
  ink: '#1A1A1D',
  muted: '#5C616B',
  /** Rules inside a card, tracks and skeletons. Never text. */
  rule: '#E6DFCC',
  /** A quiet fill behind a detail. */
  wash: '#F6EFDC',
  scrim: 'rgba(26, 26, 29, 0.5)',
  pressed: 'rgba(120, 110, 80, 0.16)',
} as const;

/** Colour carries meaning only, and always comes with a word or an icon. */
export const tones = {
  plain: { text: colors.ink, fill: colors.card },
  muted: { text: colors.muted, fill: colors.wash },
  inverse: { text: colors.card, fill: colors.ink },
  good: { text: '#1B6B3A', fill: '#E2F2E3' },
  bad: { text: '#B3261E', fill: '#FCE6E1' },
  pending: { text: '#855200', fill: '#FFEDC2' },
} as const;
export type Tone = keyof typeof tones;

/** `inset` is the room within a field, a row or a notice. */
export const space = { none: 0, xs: 4, sm: 8, inset: 12, md: 16, lg: 24 } as const;
export type Space = keyof typeof space;

export const radius = { small: 6, field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  /** The least that a wet thumb can hit. */
  target: 48,
  content: 760,
  sheet: 520,
  rail: 232,
  /** From this width the tabs become a side rail. */
  desk: 900,
} as const;

export const outline = { borderWidth: 1, borderColor: colors.ink } as const;

/** Centres content at a readable width. */
export const readable = { width: '100%', maxWidth: sizes.content, alignSelf: 'center' } as const;
