export const OTHER_CATEGORY_ID = 'other';

export const BUILT_IN_CATEGORIES = [
  { id: 'subscriptions', name: 'Subscriptions', color: '#8B6CF6', builtIn: true },
  { id: 'housing', name: 'Housing', color: '#17936B', builtIn: true },
  { id: 'telecom', name: 'Telecom', color: '#2F86EB', builtIn: true },
  { id: 'insurance', name: 'Insurance', color: '#D6528F', builtIn: true },
  { id: OTHER_CATEGORY_ID, name: 'Other', color: '#83838D', builtIn: true },
] as const;

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORIES)[number]['id'];
