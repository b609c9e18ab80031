/** Days per location. Null: shelf-stable there, as an unopened carton or tin. Absent: the source has no figure. */
export interface ShelfLife {
  pantry?: number | null;
  fridge?: number;
  freezer?: number;
}

/** Any food that the user has cooked. */
export const LEFTOVER_SHELF_LIFE: ShelfLife = { fridge: 3, freezer: 60 };

/**
 * Shelf life by canonical name, from USDA FSIS FoodKeeper (public domain); docs/parsing.md says how figures are chosen.
 * An entry covers the food's descendants up to the next entry. A null entry is not perishable.
 * "Estimate" marks a line with a figure that FoodKeeper lacks, which a model chose from similar foods.
 */
export const SHELF_LIFE_BY_NAME: ReadonlyMap<string, ShelfLife | null> = new Map(Object.entries<ShelfLife | null>({
  // Vegetables
  vegetable: { fridge: 4, freezer: 240 }, // Estimate
  artichoke: { pantry: 1, fridge: 7 },
  asparagus: { fridge: 3, freezer: 150 },
  aubergine: { pantry: 1, fridge: 4, freezer: 180 },
  'bean sprout': { fridge: 5 },
  beetroot: { pantry: 1, fridge: 7, freezer: 180 },
  'bell pepper': { fridge: 4, freezer: 180 },
  'broad bean': { fridge: 3, freezer: 240 },
  broccoli: { fridge: 3, freezer: 300 },
  'brussels sprout': { fridge: 3, freezer: 300 },
  cabbage: { fridge: 7, freezer: 300 },
  carrot: { fridge: 14, freezer: 300 },
  cauliflower: { fridge: 3, freezer: 300 },
  celeriac: { fridge: 7 },
  celery: { fridge: 7, freezer: 300 },
  'cherry tomato': { pantry: 10, fridge: 5, freezer: 60 },
  chilli: { fridge: 7, freezer: 270 },
  courgette: { fridge: 7, freezer: 300 },
  cucumber: { fridge: 4 },
  garlic: { pantry: 30, fridge: 3, freezer: 30 },
  ginger: { pantry: 2, fridge: 14, freezer: 180 },
  'green bean': { fridge: 3, freezer: 240 },
  'leafy green': { fridge: 3, freezer: 240 },
  chard: { fridge: 7 },
  leek: { fridge: 7, freezer: 300 },
  lettuce: { fridge: 3 },
  mangetout: { fridge: 3, freezer: 240 },
  mushroom: { fridge: 3, freezer: 300 },
  okra: { pantry: 1, fridge: 2, freezer: 300 },
  onion: { pantry: 30, fridge: 60, freezer: 300 },
  'pak choi': { fridge: 2, freezer: 300 },
  parsnip: { fridge: 14, freezer: 300 },
  pea: { fridge: 3, freezer: 240 },
  potato: { pantry: 30, fridge: 7, freezer: 300 },
  pumpkin: { pantry: 60, fridge: 90 },
  radish: { fridge: 10 },
  shallot: { pantry: 30, fridge: 60, freezer: 300 }, // Estimate
  'spring onion': { fridge: 7, freezer: 300 },
  squash: { pantry: 14, fridge: 30, freezer: 300 },
  swede: { pantry: 7, fridge: 14, freezer: 240 },
  'sweet potato': { pantry: 14 },
  sweetcorn: { fridge: 1, freezer: 240 },
  tomato: { pantry: 5, fridge: 5, freezer: 60 }, // Estimate
  turnip: { fridge: 14, freezer: 240 },
  // Herbs
  herb: { fridge: 7, freezer: 30 },
  basil: { pantry: 5, fridge: 10 },
  'bay leaf': null,
  chive: { pantry: 7, fridge: 14 },
  coriander: { pantry: 7, fridge: 14 },
  mint: { pantry: 7, fridge: 14 },
  oregano: { pantry: 7, fridge: 14 },
  parsley: { fridge: 2, freezer: 90 },
  rosemary: { pantry: 7, fridge: 14 },
  thyme: { pantry: 7, fridge: 14 },
  // Fruit
  fruit: { pantry: 2, fridge: 4, freezer: 60 }, // Estimate
  apple: { pantry: 21, fridge: 28, freezer: 240 },
  apricot: { fridge: 2 },
  avocado: { pantry: 3, fridge: 3 }, // Estimate
  banana: { pantry: 4, fridge: 3, freezer: 60 }, // Estimate
  berry: { fridge: 3, freezer: 360 },
  blueberry: { fridge: 7, freezer: 240 },
  cherry: { fridge: 2, freezer: 240 },
  'citrus fruit': { pantry: 10, fridge: 10 },
  coconut: { pantry: 7, fridge: 14 },
  cranberry: { fridge: 60, freezer: 360 },
  'goji berry': null,
  grape: { pantry: 1, fridge: 7, freezer: 30 },
  kiwi: { fridge: 3 },
  mango: { pantry: 3, fridge: 7, freezer: 180 },
  melon: { pantry: 2, fridge: 5, freezer: 360 },
  nectarine: { fridge: 3, freezer: 60 },
  peach: { fridge: 3, freezer: 60 },
  pear: { fridge: 3, freezer: 60 },
  pineapple: { fridge: 5, freezer: 300 },
  plum: { fridge: 3, freezer: 60 },
  pomegranate: { pantry: 2, fridge: 30, freezer: 300 },
  raspberry: { fridge: 2, freezer: 240 },
  rhubarb: { fridge: 3 },
  strawberry: { fridge: 2, freezer: 240 },
  watermelon: { pantry: 1, fridge: 3, freezer: 360 },
  // Dairy, eggs and their substitutes
  'almond milk': { pantry: null, fridge: 7 },
  brie: { fridge: 7, freezer: 180 },
  butter: { fridge: 30, freezer: 180 },
  cheese: { fridge: 21, freezer: 180 },
  'cottage cheese': { fridge: 7 },
  cream: { fridge: 7, freezer: 90 },
  'cream cheese': { fridge: 14 },
  'crème fraîche': { fridge: 7 }, // Estimate
  egg: { pantry: 7, fridge: 21 }, // Estimate
  'egg white': { fridge: 2, freezer: 360 },
  'egg yolk': { fridge: 2, freezer: 360 },
  feta: { fridge: 7, freezer: 180 },
  "goat's cheese": { fridge: 7, freezer: 180 },
  margarine: { fridge: 180, freezer: 360 },
  mascarpone: { fridge: 7, freezer: 180 },
  milk: { fridge: 7, freezer: 90 },
  mozzarella: { fridge: 7, freezer: 180 },
  'oat milk': { pantry: null, fridge: 7 },
  paneer: { fridge: 7, freezer: 180 },
  ricotta: { fridge: 7 },
  'soured cream': { fridge: 7 }, // Estimate
  'soya milk': { pantry: null, fridge: 7 },
  tempeh: { fridge: 3, freezer: 180 },
  tofu: { fridge: 7, freezer: 150 },
  yoghurt: { fridge: 7, freezer: 30 },
  // Meat and poultry
  meat: { fridge: 3, freezer: 120 },
  bacon: { fridge: 7, freezer: 30 },
  burger: { fridge: 1, freezer: 90 },
  'cured meat': { fridge: 14, freezer: 30 },
  ham: { fridge: 3, freezer: 30 },
  meatball: { fridge: 1, freezer: 90 },
  'minced meat': { fridge: 1, freezer: 90 },
  poultry: { fridge: 1, freezer: 180 },
  chicken: { fridge: 1, freezer: 270 },
  turkey: { fridge: 1, freezer: 270 },
  sausage: { fridge: 1, freezer: 30 },
  // Fish and shellfish
  fish: { fridge: 1, freezer: 60 },
  crustacean: { fridge: 1, freezer: 60 },
  mollusc: { fridge: 1, freezer: 60 },
  prawn: { fridge: 1, freezer: 180 },
  'smoked salmon': { fridge: 14, freezer: 270 },
  'white fish': { fridge: 1, freezer: 120 },
  // Bakery
  bread: { pantry: 3, fridge: 14, freezer: 90 },
  cake: { pantry: 3, fridge: 7, freezer: 180 },
  'corn tortilla': { pantry: 25, fridge: 60 },
  croissant: { pantry: 2, freezer: 60 }, // Estimate
  pancake: { fridge: 3, freezer: 90 }, // Estimate
  pastry: { fridge: 3, freezer: 60 },
  tortilla: { pantry: 90, fridge: 90, freezer: 180 },
  // Prepared foods, sauces and drinks
  hummus: { fridge: 7 },
  'ice cream': { fridge: 0, freezer: 180 },
  'orange juice': { fridge: 7, freezer: 240 },
  pizza: { fridge: 3, freezer: 30 },
  soup: { pantry: null, fridge: 3, freezer: 60 },
  stock: { pantry: null, fridge: 3, freezer: 60 },
}));
