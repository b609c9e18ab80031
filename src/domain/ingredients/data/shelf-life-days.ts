// Figures are from USDA FSIS FoodKeeper (public domain); docs/parsing.md says how they are chosen.
// "Estimate" marks a line with a figure that FoodKeeper lacks, which a model chose from similar foods.
import type { IngredientCategory } from '../ingredient';

/** Days per location. Null: shelf-stable there, as an unopened carton or tin. Absent: the source has no figure. */
export interface ShelfLife {
  pantry?: number | null;
  fridge?: number;
  freezer?: number;
}

/** Any food that the user has cooked. */
export const LEFTOVER_SHELF_LIFE: ShelfLife = { fridge: 3, freezer: 60 };

/** Applies to a food that is chilled or frozen by default and has no entry in its lineage. */
export const SHELF_LIFE_BY_CATEGORY: Partial<Record<IngredientCategory, ShelfLife>> = {
  bakery: { fridge: 3, freezer: 60 },
  cheese: { fridge: 21, freezer: 180 },
  condiment: { fridge: 3 }, // Estimate
  dairy: { fridge: 7 }, // Estimate
  drink: { pantry: 21, fridge: 8, freezer: 240 },
  egg: { fridge: 3, freezer: 60 },
  fish: { fridge: 1, freezer: 60 },
  fruit: { fridge: 4, freezer: 60 }, // Estimate
  herb: { fridge: 7, freezer: 30 },
  meat: { fridge: 3, freezer: 120 },
  mushroom: { fridge: 3, freezer: 300 },
  plant_substitute: { fridge: 7 }, // Estimate
  poultry: { fridge: 1, freezer: 90 },
  prepared: { fridge: 3, freezer: 60 },
  shellfish: { fridge: 1, freezer: 60 },
  sweet: { fridge: 2 },
  vegetable: { fridge: 4, freezer: 240 }, // Estimate
};

/** Keys are canonical names. An entry covers the food's descendants up to the next entry; null is not perishable. */
export const SHELF_LIFE_BY_NAME: ReadonlyMap<string, ShelfLife | null> = new Map(Object.entries<ShelfLife | null>({
  // Vegetables
  'aji panca': null,
  ancho: null,
  artichoke: { pantry: 1, fridge: 7 },
  asparagus: { fridge: 3, freezer: 150 },
  aubergine: { pantry: 1, fridge: 4, freezer: 180 },
  'árbol': null,
  'bamboo shoot': { pantry: null, fridge: 5 },
  'bean sprout': { fridge: 5 },
  beetroot: { pantry: 1, fridge: 7, freezer: 180 },
  'bell pepper': { fridge: 4, freezer: 180 },
  'black garlic': null,
  breadfruit: { pantry: 4, fridge: 3, freezer: 300 }, // Estimate
  'broad bean': { fridge: 3, freezer: 240 },
  broccoli: { fridge: 3, freezer: 300 },
  'brussels sprout': { fridge: 3, freezer: 300 },
  cabbage: { fridge: 7, freezer: 300 },
  carrot: { fridge: 14, freezer: 300 },
  cascabel: null,
  cassava: { pantry: 7, fridge: 3, freezer: 30 },
  cauliflower: { fridge: 3, freezer: 300 },
  celeriac: { fridge: 7 },
  celery: { fridge: 7, freezer: 300 },
  chard: { fridge: 7 },
  'cherry tomato': { pantry: 10, fridge: 5, freezer: 60 },
  chilli: { fridge: 7, freezer: 270 },
  chipotle: null,
  'corn husk': null,
  courgette: { fridge: 7, freezer: 300 },
  cucumber: { fridge: 4 },
  edamame: { fridge: 4, freezer: 730 },
  fennel: { fridge: 7 }, // Estimate
  galangal: { pantry: 2, fridge: 14, freezer: 180 }, // Estimate
  garlic: { pantry: 30, fridge: 3, freezer: 30 },
  ginger: { pantry: 2, fridge: 14, freezer: 180 },
  'green bean': { fridge: 3, freezer: 240 },
  guajillo: null,
  horseradish: { pantry: 2, fridge: 14, freezer: 180 }, // Estimate
  'iceberg lettuce': { fridge: 7 },
  'jerusalem artichoke': { fridge: 7 }, // Estimate
  jicama: { pantry: 120, fridge: 14 },
  kohlrabi: { fridge: 7, freezer: 240 },
  konjac: null,
  'leafy green': { fridge: 3, freezer: 240 },
  leek: { fridge: 7, freezer: 300 },
  lettuce: { fridge: 3 },
  maca: null,
  mangetout: { fridge: 3, freezer: 240 },
  mulato: null,
  nagaimo: { pantry: 7, fridge: 14, freezer: 240 }, // Estimate
  'ñora pepper': null,
  oca: { pantry: 7, fridge: 14, freezer: 240 }, // Estimate
  okra: { pantry: 1, fridge: 2, freezer: 300 },
  olive: { pantry: null, fridge: 14 },
  onion: { pantry: 30, fridge: 60, freezer: 300 },
  'pak choi': { fridge: 2, freezer: 300 },
  'parsley root': { pantry: 7, fridge: 14, freezer: 240 }, // Estimate
  parsnip: { fridge: 14, freezer: 300 },
  pasilla: null,
  pea: { fridge: 3, freezer: 240 },
  peppadew: null,
  pepperoncini: null,
  pequin: null,
  pimento: null,
  'piquillo pepper': null,
  plantain: { pantry: 4, fridge: 3, freezer: 300 }, // Estimate
  potato: { pantry: 30, fridge: 7, freezer: 300 },
  pumpkin: { pantry: 60, fridge: 90 },
  radicchio: { fridge: 14 },
  radish: { fridge: 10 },
  'roasted red pepper': null,
  'romaine lettuce': { fridge: 7 },
  'root vegetable': { pantry: 7, fridge: 14, freezer: 240 }, // Estimate
  shallot: { pantry: 30, fridge: 60, freezer: 300 }, // Estimate
  'spring onion': { fridge: 7, freezer: 300 },
  squash: { pantry: 14, fridge: 30, freezer: 300 },
  'sugar beet': { pantry: 7, fridge: 14, freezer: 240 }, // Estimate
  swede: { pantry: 7, fridge: 14, freezer: 240 },
  'sweet potato': { pantry: 14 },
  sweetcorn: { fridge: 1, freezer: 240 },
  taro: { pantry: 7, fridge: 2 },
  tomato: { pantry: 5, fridge: 5, freezer: 60 }, // Estimate
  turnip: { fridge: 14, freezer: 240 },
  ube: { pantry: 14 },
  yacon: { pantry: 7, fridge: 14, freezer: 240 }, // Estimate
  yam: { pantry: 14 },
  // Herbs
  acacia: null,
  ashwagandha: null,
  basil: { pantry: 5, fridge: 10 },
  'butterfly pea flower': null,
  chamomile: null,
  chive: { pantry: 7, fridge: 14 },
  coriander: { pantry: 7, fridge: 14 },
  echinacea: null,
  gentian: null,
  'ginkgo biloba': null,
  ginseng: null,
  guarana: null,
  hibiscus: null,
  hop: null,
  lavender: null,
  lemongrass: { fridge: 7, freezer: 180 },
  'marshmallow root': null,
  'milk thistle': null,
  mint: { pantry: 7, fridge: 14 },
  oregano: { pantry: 7, fridge: 14 },
  parsley: { fridge: 2, freezer: 90 },
  quinine: null,
  rosemary: { pantry: 7, fridge: 14 },
  sarsaparilla: null,
  thyme: { pantry: 7, fridge: 14 },
  valerian: null,
  // Fruit
  apple: { pantry: 21, fridge: 28, freezer: 240 },
  'apple sauce': { pantry: null, fridge: 7, freezer: 240 },
  apricot: { fridge: 2 },
  avocado: { pantry: 3, fridge: 3 }, // Estimate
  banana: { pantry: 4, fridge: 3, freezer: 60 }, // Estimate
  berry: { fridge: 3, freezer: 360 },
  blueberry: { fridge: 7, freezer: 240 },
  cherry: { fridge: 2, freezer: 240 },
  'citrus fruit': { pantry: 10, fridge: 10 },
  coconut: { pantry: 7, fridge: 14 },
  cranberry: { fridge: 60, freezer: 360 },
  date: { pantry: 60, fridge: 360, freezer: 365 },
  'dragon fruit': { pantry: 2, fridge: 14, freezer: 300 },
  feijoa: { pantry: 3, fridge: 7, freezer: 180 },
  fig: { fridge: 2 }, // Estimate
  'fruit salad': { pantry: 0, fridge: 4 },
  'goji berry': null,
  gooseberry: { fridge: 7, freezer: 360 },
  grape: { pantry: 1, fridge: 7, freezer: 30 },
  guava: { fridge: 2 },
  honeydew: { pantry: 2, fridge: 3, freezer: 360 },
  kiwi: { fridge: 3 },
  kumquat: { fridge: 21 },
  'lemon juice': { pantry: null, fridge: 60, freezer: 360 },
  'lime juice': { pantry: null, fridge: 60 },
  lychee: { fridge: 7, freezer: 360 },
  mango: { pantry: 3, fridge: 7, freezer: 180 },
  melon: { pantry: 2, fridge: 5, freezer: 360 },
  nectarine: { fridge: 3, freezer: 60 },
  papaya: { pantry: 3, fridge: 7, freezer: 180 },
  'passion fruit': { pantry: 3, fridge: 7, freezer: 180 },
  peach: { fridge: 3, freezer: 60 },
  pear: { fridge: 3, freezer: 60 },
  pineapple: { fridge: 5, freezer: 300 },
  plum: { fridge: 3, freezer: 60 },
  pomegranate: { pantry: 2, fridge: 30, freezer: 300 },
  'prickly pear': { pantry: 2, fridge: 7, freezer: 300 },
  quince: { pantry: 7, fridge: 21 }, // Estimate
  raspberry: { fridge: 2, freezer: 240 },
  rhubarb: { fridge: 3 },
  'star fruit': { pantry: 7, fridge: 7, freezer: 300 },
  strawberry: { fridge: 2, freezer: 240 },
  watermelon: { pantry: 1, fridge: 3, freezer: 360 },
  yuzu: { fridge: 5 },
  // Dairy, eggs and their substitutes
  'almond milk': { pantry: null, fridge: 7 },
  anthotyros: { fridge: 7 },
  'bean burger': { fridge: 3, freezer: 90 }, // Estimate
  'bel paese': { fridge: 7, freezer: 180 },
  boursin: { fridge: 7, freezer: 180 },
  brie: { fridge: 7, freezer: 180 },
  'brillat-savarin': { fridge: 7, freezer: 180 },
  brocciu: { fridge: 7 },
  burrata: { fridge: 3 }, // Estimate
  butter: { fridge: 30, freezer: 180 },
  buttermilk: { fridge: 7, freezer: 90 },
  cambozola: { fridge: 7, freezer: 180 },
  camembert: { fridge: 7, freezer: 180 },
  'cashew milk': { pantry: null, fridge: 7 }, // Estimate
  'century egg': null,
  chaource: { fridge: 7, freezer: 180 },
  'cheese curd': { fridge: 14, freezer: 120 },
  'coconut cream': { pantry: null, fridge: 4, freezer: 90 },
  'coconut milk': { pantry: null, fridge: 4, freezer: 90 },
  'coffee creamer': { pantry: null, fridge: 21 },
  'cottage cheese': { fridge: 7 },
  coulommiers: { fridge: 7, freezer: 180 },
  cream: { fridge: 7, freezer: 90 },
  'cream cheese': { fridge: 14 },
  'curd cheese': { fridge: 7 },
  custard: { pantry: null, fridge: 2 },
  'dairy spread': { fridge: 30, freezer: 180 }, // Estimate
  dolcelatte: { fridge: 7, freezer: 180 },
  'double cream': { fridge: 10, freezer: 90 },
  egg: { pantry: 7, fridge: 21 }, // Estimate
  'boiled egg': { fridge: 7 },
  'egg wash': { fridge: 1 }, // Estimate
  'egg white': { fridge: 2, freezer: 360 },
  'egg yolk': { fridge: 2, freezer: 360 },
  eggnog: { fridge: 3, freezer: 180 },
  'époisses': { fridge: 7, freezer: 180 },
  'farmer cheese': { fridge: 7 },
  'fermented tofu': null,
  feta: { fridge: 7, freezer: 180 },
  'fromage frais': { fridge: 7 },
  "goat's butter": { fridge: 30, freezer: 180 },
  "goat's cheese": { fridge: 7, freezer: 180 },
  gorgonzola: { fridge: 7, freezer: 180 },
  'half-and-half': { fridge: 3, freezer: 120 },
  'hazelnut milk': { pantry: null, fridge: 7 }, // Estimate
  'hemp milk': { pantry: null, fridge: 7 }, // Estimate
  langres: { fridge: 7, freezer: 180 },
  'liquid egg': { fridge: 3 },
  livarot: { fridge: 7, freezer: 180 },
  margarine: { fridge: 180, freezer: 360 },
  maroilles: { fridge: 7, freezer: 180 },
  mascarpone: { fridge: 7, freezer: 180 },
  'meat substitute': { fridge: 3, freezer: 360 },
  milk: { fridge: 7, freezer: 90 },
  milkshake: { fridge: 1 }, // Estimate
  mozzarella: { fridge: 7, freezer: 180 },
  munster: { fridge: 7, freezer: 180 },
  'neufchâtel': { fridge: 7, freezer: 180 },
  'nut milk': { pantry: null, fridge: 7 }, // Estimate
  'nut roast': { fridge: 3, freezer: 90 }, // Estimate
  'oat cream': { pantry: null, fridge: 7 }, // Estimate
  'oat milk': { pantry: null, fridge: 7 }, // Estimate
  paneer: { fridge: 7, freezer: 180 },
  'pea milk': { pantry: null, fridge: 7 }, // Estimate
  'plant milk': { pantry: null, fridge: 7 }, // Estimate
  "pont-l'évêque": { fridge: 7, freezer: 180 },
  quark: { fridge: 7 },
  'queso fresco': { fridge: 7 },
  'queso panela': { fridge: 7 },
  quorn: { fridge: 3, freezer: 90 }, // Estimate
  reblochon: { fridge: 7, freezer: 180 },
  'rice milk': { pantry: null, fridge: 7 },
  ricotta: { fridge: 7 },
  robiola: { fridge: 7, freezer: 180 },
  'saint-andré': { fridge: 7, freezer: 180 },
  'saint-marcellin': { fridge: 7, freezer: 180 },
  'salted egg': null,
  seitan: { fridge: 3, freezer: 90 }, // Estimate
  'soya cream': { pantry: null, fridge: 7 }, // Estimate
  'soya milk': { pantry: null, fridge: 7 },
  squacquerone: { fridge: 3 }, // Estimate
  stracchino: { fridge: 3 }, // Estimate
  stracciatella: { fridge: 3 }, // Estimate
  'string cheese': { fridge: 150 },
  taleggio: { fridge: 7, freezer: 180 },
  tempeh: { fridge: 3, freezer: 180 },
  tofu: { fridge: 7, freezer: 150 },
  'tofu scramble': { fridge: 3, freezer: 90 }, // Estimate
  'triple cream cheese': { fridge: 7, freezer: 180 },
  urda: { fridge: 7 },
  vacherin: { fridge: 7, freezer: 180 },
  'vegan butter': { fridge: 30, freezer: 180 }, // Estimate
  'vegan cheese': { fridge: 3 },
  'washed rind cheese': { fridge: 7, freezer: 180 },
  'whipped cream': { fridge: 1, freezer: 30 },
  yoghurt: { fridge: 7, freezer: 30 },
  // Meat and poultry
  bacon: { fridge: 7, freezer: 30 },
  'bacon bit': null,
  'bacon fat': { fridge: 180, freezer: 360 },
  'beef hot dog': { fridge: 7, freezer: 30 },
  'beef jerky': null,
  'beef liver': { fridge: 1, freezer: 90 },
  'beef tripe': { fridge: 1, freezer: 90 },
  biltong: null,
  blood: { fridge: 1, freezer: 90 },
  bologna: { fridge: 3, freezer: 30 },
  brain: { fridge: 1, freezer: 90 },
  bratwurst: { fridge: 2, freezer: 60 },
  burger: { fridge: 1, freezer: 90 },
  "calf's liver": { fridge: 1, freezer: 90 },
  chicken: { fridge: 1, freezer: 270 },
  'chicken ham': { fridge: 3, freezer: 30 },
  'chicken hot dog': { fridge: 7, freezer: 30 },
  'chicken liver pâté': { fridge: 1, freezer: 30 },
  chitterling: { fridge: 1, freezer: 90 },
  chorizo: { fridge: 7, freezer: 30 },
  'cooked meat': { fridge: 3, freezer: 30 },
  'corned beef': { pantry: null, fridge: 5, freezer: 30 },
  'cured meat': { fridge: 14, freezer: 30 },
  'duck fat': { fridge: 30 },
  frankfurter: { fridge: 7, freezer: 30 },
  gammon: { fridge: 7, freezer: 30 },
  'goose fat': { fridge: 30 }, // Estimate
  ham: { fridge: 3, freezer: 30 },
  heart: { fridge: 1, freezer: 90 },
  kidney: { fridge: 1, freezer: 90 },
  kielbasa: { fridge: 7, freezer: 30 },
  "lamb's liver": { fridge: 1, freezer: 90 },
  liver: { fridge: 1, freezer: 90 },
  'luncheon meat': { pantry: null, fridge: 3, freezer: 30 },
  lung: { fridge: 1, freezer: 90 },
  meatball: { fridge: 1, freezer: 90 },
  'minced meat': { fridge: 1, freezer: 90 },
  mortadella: { fridge: 3, freezer: 30 },
  offal: { fridge: 1, freezer: 90 },
  'pâté': { fridge: 1, freezer: 30 },
  'pork scratching': null,
  poultry: { fridge: 1, freezer: 180 },
  prosciutto: { fridge: 60, freezer: 30 },
  rabbit: { fridge: 2, freezer: 270 },
  sausage: { fridge: 1, freezer: 30 },
  spleen: { fridge: 1, freezer: 90 },
  sweetbread: { fridge: 1, freezer: 90 },
  tongue: { fridge: 1, freezer: 90 },
  tripe: { fridge: 1, freezer: 90 },
  turkey: { fridge: 1, freezer: 270 },
  'turkey bacon': { fridge: 7, freezer: 60 },
  'turkey ham': { fridge: 3, freezer: 30 },
  'turkey jerky': null,
  // Fish and shellfish
  anchovy: { pantry: null, fridge: 3, freezer: 60 },
  'bonito flake': null,
  bottarga: null,
  caviar: { fridge: 2 },
  'cod roe': { fridge: 2 }, // Estimate
  lobster: { fridge: 1, freezer: 14 },
  'lumpfish roe': { fridge: 2 }, // Estimate
  'maldive fish': null,
  masago: { fridge: 2 }, // Estimate
  niboshi: null,
  prawn: { fridge: 1, freezer: 180 },
  'preserved fish': { fridge: 14, freezer: 180 },
  roe: { fridge: 2 }, // Estimate
  'salmon roe': { fridge: 2 }, // Estimate
  'salt cod': null,
  scallop: { fridge: 1, freezer: 180 },
  'smoked salmon': { fridge: 14, freezer: 270 },
  squid: { fridge: 1, freezer: 180 },
  tobiko: { fridge: 2 }, // Estimate
  'trout roe': { fridge: 2 }, // Estimate
  'white fish': { fridge: 1, freezer: 120 },
  // Bakery
  'apple pie': { pantry: 1, fridge: 7, freezer: 240 },
  arepa: { pantry: 1, fridge: 3, freezer: 60 }, // Estimate
  babka: { pantry: 3, fridge: 7, freezer: 90 }, // Estimate
  bagel: { pantry: 1, freezer: 90 },
  baguette: { pantry: 1, freezer: 90 }, // Estimate
  'bakewell tart': { pantry: 3, fridge: 7, freezer: 90 }, // Estimate
  'bao bun': { pantry: 1, fridge: 3, freezer: 60 }, // Estimate
  batter: { fridge: 1 }, // Estimate
  blini: { pantry: 1, fridge: 3, freezer: 60 }, // Estimate
  bread: { pantry: 3, fridge: 14, freezer: 90 },
  cake: { pantry: 3, fridge: 7, freezer: 180 },
  'cinnamon roll': { pantry: 1, freezer: 90 },
  'cookie dough': { fridge: 3, freezer: 60 },
  'corn tortilla': { pantry: 25, fridge: 60 },
  cornbread: { pantry: 2, freezer: 60 }, // Estimate
  'crescent roll': { fridge: 3, freezer: 60 }, // Estimate
  'crêpe': { pantry: 1, fridge: 3, freezer: 60 }, // Estimate
  croissant: { pantry: 2, freezer: 60 }, // Estimate
  crumpet: { pantry: 3, fridge: 7, freezer: 90 }, // Estimate
  'custard tart': { fridge: 3, freezer: 60 }, // Estimate
  'danish pastry': { pantry: 5 },
  dough: { fridge: 3, freezer: 360 },
  doughnut: { pantry: 1, fridge: 2 },
  'dumpling wrapper': { fridge: 3, freezer: 60 }, // Estimate
  'empanada dough': { fridge: 3, freezer: 60 }, // Estimate
  'éclair': { fridge: 2, freezer: 90 },
  'filo pastry': { fridge: 3, freezer: 60 }, // Estimate
  'french toast': { fridge: 3, freezer: 60 }, // Estimate
  'fruit cake': { pantry: 180, fridge: 360, freezer: 360 },
  'garlic bread': { pantry: 1, fridge: 3, freezer: 60 }, // Estimate
  'hot cross bun': { pantry: 3, fridge: 7, freezer: 90 }, // Estimate
  injera: { pantry: 2, freezer: 60 }, // Estimate
  kataifi: { fridge: 3, freezer: 60 }, // Estimate
  'mince pie': { pantry: 3, fridge: 7, freezer: 90 }, // Estimate
  'pain au chocolat': { pantry: 2, freezer: 60 }, // Estimate
  'pain aux raisins': { pantry: 2, freezer: 60 }, // Estimate
  pancake: { pantry: 1, fridge: 3, freezer: 90 }, // Estimate
  pastry: { fridge: 3, freezer: 60 },
  'pecan pie': { fridge: 3, freezer: 30 },
  'pizza dough': { fridge: 3, freezer: 360 },
  'pumpkin pie': { fridge: 3, freezer: 30 },
  scone: { pantry: 2, freezer: 60 }, // Estimate
  'spring roll wrapper': { fridge: 3, freezer: 60 }, // Estimate
  strudel: { pantry: 2, freezer: 60 }, // Estimate
  tortilla: { pantry: 90, fridge: 90, freezer: 180 },
  waffle: { pantry: 1, fridge: 3, freezer: 60 }, // Estimate
  'wonton wrapper': { fridge: 3, freezer: 60 }, // Estimate
  'yorkshire pudding': { pantry: 1, fridge: 3, freezer: 60 }, // Estimate
  // Prepared foods, sauces and drinks
  'almond milk ice cream': { fridge: 0, freezer: 180 }, // Estimate
  'baked bean': { pantry: null, fridge: 3 },
  'blue cheese dressing': { pantry: null, fridge: 21 },
  'caesar dressing': { pantry: null, fridge: 21 },
  'cashew ice cream': { fridge: 0, freezer: 180 }, // Estimate
  'celery soup': { pantry: null, fridge: 3, freezer: 60 },
  'cheese tortellini': { fridge: 1, freezer: 60 },
  cheesecake: { fridge: 5, freezer: 90 },
  'chicken noodle soup': { pantry: null, fridge: 3, freezer: 60 },
  'chicken soup': { pantry: null, fridge: 3, freezer: 60 },
  'christmas pudding': null,
  'coconut milk ice cream': { fridge: 0, freezer: 180 }, // Estimate
  'coleslaw dressing': { pantry: null, fridge: 21 },
  dijonnaise: { pantry: null, fridge: 60 }, // Estimate
  dressing: { pantry: null, fridge: 21 },
  'frozen yoghurt': { fridge: 0, freezer: 180 }, // Estimate
  gnocchi: { pantry: null, fridge: 3, freezer: 60 }, // Estimate
  gravy: { pantry: null, fridge: 1 },
  guacamole: { fridge: 3, freezer: 90 },
  'honey mustard dressing': { pantry: null, fridge: 21 },
  'horseradish sauce': { pantry: null, fridge: 90 },
  hummus: { fridge: 7 },
  ice: null,
  'ice cream': { fridge: 0, freezer: 180 },
  'ice lolly': { fridge: 0, freezer: 270 },
  kimchi: { fridge: 180 },
  kulfi: { fridge: 0, freezer: 180 }, // Estimate
  'lentil soup': { pantry: null, fridge: 3, freezer: 60 },
  mayonnaise: { pantry: null, fridge: 60 },
  miso: null,
  'mushroom soup': { pantry: null, fridge: 3, freezer: 60 },
  'oat ice cream': { fridge: 0, freezer: 180 }, // Estimate
  'onion soup': { pantry: null, fridge: 3, freezer: 60 },
  'orange juice': { pantry: 21, fridge: 7, freezer: 240 },
  passata: { pantry: null, fridge: 3 },
  'pasta sauce': { pantry: null, fridge: 4 },
  pesto: { pantry: null, fridge: 3, freezer: 30 },
  'pizza sauce': { pantry: null, fridge: 3 },
  'ranch dressing': { pantry: null, fridge: 21 },
  ravioli: { fridge: 1, freezer: 60 },
  'salad cream': { pantry: null, fridge: 60 }, // Estimate
  salsa: { pantry: null, fridge: 4 },
  sauerkraut: null,
  sherbet: { fridge: 0, freezer: 270 },
  smoothie: { fridge: 2 }, // Estimate
  sorbet: { fridge: 0, freezer: 270 },
  soup: { pantry: null, fridge: 3, freezer: 60 },
  'soya ice cream': { fridge: 0, freezer: 180 }, // Estimate
  stock: { pantry: null, fridge: 3, freezer: 60 },
  'tartare sauce': { pantry: null, fridge: 60 }, // Estimate
  'thousand island dressing': { pantry: null, fridge: 21 },
  'tomato purée': { pantry: null, fridge: 5, freezer: 60 },
  'tomato sauce': { pantry: null, fridge: 3 },
  'tomato soup': { pantry: null, fridge: 3, freezer: 60 },
  tortellini: { fridge: 1, freezer: 60 },
  'vegan ice cream': { fridge: 0, freezer: 180 }, // Estimate
  'vegan mayonnaise': { pantry: null, fridge: 60 }, // Estimate
  'vegetable soup': { pantry: null, fridge: 3, freezer: 60 },
}));
