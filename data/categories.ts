export const OTHER_CATEGORY_ID = 'other';

export const BUILT_IN_CATEGORIES = [
  { id: 'subscriptions', name: 'Subscriptions', color: '#8B6CF6', builtIn: true },
  { id: 'housing', name: 'Housing', color: '#17936B', builtIn: true },
  { id: 'telecom', name: 'Telecom', color: '#2F86EB', builtIn: true },
  { id: 'insurance', name: 'Insurance', color: '#D6528F', builtIn: true },
  { id: OTHER_CATEGORY_ID, name: 'Other', color: '#83838D', builtIn: true },
] as const;

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORIES)[number]['id'];

/** The Lucide icon on the tile of an expense that has no preset, by category id. */
export const CATEGORY_ICON_NAMES = new Map<string, string>([
  ['subscriptions', 'repeat'],
  ['housing', 'house'],
  ['telecom', 'smartphone'],
  ['insurance', 'shield-plus'],
  [OTHER_CATEGORY_ID, 'receipt-text'],
]);
export const CUSTOM_CATEGORY_ICON_NAME = 'tag';
