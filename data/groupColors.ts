/** The colours offered for categories and payment methods, in order of assignment. */
export const GROUP_COLORS = [
  { name: 'teal', hex: '#1B94A3' },
  { name: 'orange', hex: '#C6722A' },
  { name: 'indigo', hex: '#6577E6' },
  { name: 'red', hex: '#E0524D' },
  { name: 'olive', hex: '#6E9127' },
  { name: 'magenta', hex: '#B85BD0' },
  { name: 'gold', hex: '#A6821A' },
  { name: 'blue', hex: '#2F86EB' },
  { name: 'green', hex: '#17936B' },
  { name: 'pink', hex: '#D6528F' },
  { name: 'violet', hex: '#8B6CF6' },
  { name: 'grey', hex: '#83838D' },
] as const;

/** The colour of the group of expenses without a payment method. */
export const UNGROUPED_COLOR = '#83838D';
