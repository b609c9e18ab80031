/**
 * The foods whose row, with its portion weights, also serves varieties that have no row. Cheese, beef and bread are
 * absent because their varieties differ in composition, and tomato and onion because theirs differ in size.
 */
export const REPRESENTATIVE_PARENTS: ReadonlySet<string> = new Set([
  'apple', 'bagel', 'barley', 'blue cheese', 'brown sugar', 'cabbage', 'carrot', 'cauliflower', 'cherry', 'cherry tomato',
  'crab', 'endive', 'flour', 'grape', 'green bean', 'green olive', 'honey', 'hot sauce', 'jam', 'kale', 'lemon', 'lentil',
  'lettuce', 'mandarin', 'miso', 'mushroom', 'orange', 'paprika', 'pasta', 'peach', 'pear', 'pesto', 'potato', 'prawn', 'red wine',
  'rice', 'salami', 'salmon', 'salt', 'soy sauce', 'squash', 'stock', 'stock cube', 'sugar', 'sweet potato', 'trout',
  'vinegar', 'water', 'white bean', 'white wine', 'wine vinegar',
]);
