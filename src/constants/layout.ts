/** Steps of the 4-point grid. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { hero: 20, card: 16, control: 12, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  field: 52,
  row: 52,
  chip: 36,
  tile: 40,
  compactTile: 32,
  stepper: 48,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const durationsMs = { fast: 150, normal: 250, slow: 600 } as const;
