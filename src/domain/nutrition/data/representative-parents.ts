/** The foods whose row also serves their varieties. Cheese and beef are absent: their varieties differ too much. */
export const REPRESENTATIVE_PARENTS: ReadonlySet<string> = new Set([
  'green bean', 'lentil', 'onion', 'paprika', 'pasta', 'rice', 'salt', 'sugar', 'white bean',
]);
