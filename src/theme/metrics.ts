export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADIUS = {
  cell: 12,
  field: 14,
  button: 16,
  card: 18,
  courtCard: 24,
  sheet: 28,
  pill: 999,
};

export const SIZE = {control: 52, chip: 36, touchTarget: 44, tabBar: 60};

export const MOTION_DURATION_MS = 200;
