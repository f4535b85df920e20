export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export const radius = {
  tile: 12,
  button: 12,
  list: 14,
  dialog: 16,
  sheet: 20,
  photo: 24,
  pill: 999,
} as const;

export const size = { pageMargin: 16, touch: 44, row: 52, header: 56, button: 56, tabBar: 64 } as const;

/** Milliseconds. */
export const duration = { quick: 160, calm: 280, slow: 600 } as const;
