export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { chip: 8, note: 12, field: 14, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  screenMargin: spacing.lg,
  touchTarget: 44,
  row: 54,
  button: 54,
  statusCircle: 24,
  /** From a card's edge to the text of a row that starts with an icon or a status circle. */
  rowTextInset: 52,
  /** Extra indentation for each level of nesting. */
  indent: 24,
} as const;

export const shadows = {
  floating: '0 6px 16px rgba(14, 19, 25, 0.22)',
  raised: '0 14px 30px rgba(14, 19, 25, 0.14)',
} as const;
