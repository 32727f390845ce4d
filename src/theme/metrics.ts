import { applyOpacity, BLACK } from './ramps';

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radii = {
  tail: 6,
  thumbnail: 12,
  menu: 16,
  card: 20,
  panel: 24,
  sheet: 32,
  pill: 999,
};

export const sizes = { target: 44, control: 54 };

/** Styles to spread into a view's own. */
export const shadows = {
  card: { boxShadow: `0px 2px 8px ${applyOpacity(BLACK, 0.06)}` },
  menu: { boxShadow: `0px 4px 12px ${applyOpacity(BLACK, 0.12)}` },
};
