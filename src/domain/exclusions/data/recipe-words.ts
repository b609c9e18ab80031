/** Forms of dish that can be made from many different ingredients. In a title, they name the recipe's output. */
export const DISH_WORDS: ReadonlySet<string> = new Set([
  'bhaji', 'biryani', 'biscuit', 'bisque', 'blondie', 'bolognese', 'broth', 'brownie', 'burger', 'cake', 'casserole',
  'cheesecake', 'chowder', 'chutney', 'cobbler', 'coleslaw', 'compote', 'cookie', 'crepe', 'crisp', 'croquette',
  'crumble', 'cupcake', 'curry', 'dahl', 'dal', 'dhal', 'dip', 'falafel', 'flapjack', 'fries', 'frittata', 'fritter',
  'fudge', 'goulash', 'granola', 'gratin', 'hotcake', 'jam', 'kebab', 'kofta', 'korma', 'latte', 'loaf', 'mash',
  'milkshake', 'mousse', 'muffin', 'nugget', 'omelet', 'omelette', 'paella', 'pakora', 'pancake', 'patty', 'pilaf',
  'porridge', 'pudding', 'ragu', 'risotto', 'salad', 'slaw', 'smoothie', 'sorbet', 'soup', 'stew', 'sushi',
  'tiramisu', 'trifle', 'waffle',
]);

/** Dishes that are the recipe's output only if it lists a flour, bread or pastry. Otherwise they are bought. */
export const FLOUR_DISH_WORDS: ReadonlySet<string> = new Set([
  'bagel', 'bread', 'bun', 'burrito', 'chapati', 'cornbread', 'cracker', 'donut', 'doughnut', 'dumpling', 'enchilada',
  'fajita', 'flatbread', 'focaccia', 'gnocchi', 'naan', 'pie', 'pizza', 'quesadilla', 'roll', 'roti', 'sandwich',
  'scone', 'shortbread', 'strudel', 'taco', 'tart', 'tortilla', 'wrap',
]);

/** Intermediate products of any recipe that lists a flour. */
export const FLOUR_MIXTURE_WORDS: readonly string[] = ['batter', 'crust', 'dough'];

/** Catalog phrases that do not name an ingredient when they occur in a title or step. */
export const NON_INGREDIENT_WORDS: ReadonlySet<string> = new Set([
  // The recipe's own mixture
  'batter', 'brine', 'casserole', 'coating', 'crumb', 'crust', 'curd', 'curry', 'dessert', 'dough', 'dressing', 'dripping',
  'glaze', 'loaf', 'marinade', 'mash', 'patty', 'salad', 'seasoning', 'soup', 'spice', 'sponge', 'stew',
  // A part or property of a food
  'acid', 'bone', 'color', 'colour', 'fat', 'grain', 'heart', 'rib', 'shells', 'starch', 'tissue', 'whites',
  // Adjectives
  'buffalo', 'buttery', 'caramelised', 'caramelized', 'cheesy', 'coated', 'creamy', 'crisp', 'crusted', 'glazed',
  'eggy', 'marinated', 'meaty', 'milky', 'nutty', 'seasoned',
  // Equipment and hygiene
  'cleaner', 'soap', 'stock pot',
]);

/** Words that turn a listed food into a catalog dish, although the recipe only cooked it: "the mashed potatoes". */
export const COOKING_PARTICIPLES: ReadonlySet<string> = new Set([
  'fried', 'mashed', 'pickled', 'scrambled', 'whipped',
]);

/** Foods that are usually verbs in a step: "toast the seeds". */
export const USUAL_VERBS: ReadonlySet<string> = new Set([
  'chop', 'crumble', 'dip', 'fillet', 'mince', 'pickle', 'preserve', 'roll', 'rub', 'sandwich', 'toast', 'wrap',
]);

/** Foods that are occasionally verbs that do not add the food: "cream the margarine". */
export const OCCASIONAL_VERBS: ReadonlySet<string> = new Set(['bread', 'cream']);

/** Words after which a member of USUAL_VERBS is a noun: "serve on toast". */
export const NOUN_MARKERS: ReadonlySet<string> = new Set([
  'a', 'add', 'each', 'in', 'of', 'on', 'onto', 'over', 'some', 'the', 'with',
]);
