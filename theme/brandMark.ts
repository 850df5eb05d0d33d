/** The crescent and its dot, as an SVG path in a 100 × 100 view box. */
export const BRAND_MARK_PATH =
  'M44 12A39 39 0 1 0 85 64A34 34 0 0 1 44 12Z M66 30a9 9 0 1 0 18 0a9 9 0 1 0 -18 0Z';
