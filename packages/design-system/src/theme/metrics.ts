export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radii = { sm: 10, md: 14, lg: 20, pill: 999 } as const;

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  control: 50,
  tabBar: 56,
  floatingButton: 56,
} as const;

export const durationsMs = { fast: 150, medium: 220, slow: 320 } as const;
