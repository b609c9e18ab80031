// A descriptor has no allergen or diet flag. A word that implies a food ("breaded", "creamy", "candied") is a catalog
// phrase instead, and a word that can conceal any food ("sauce", "stuffed", "filling") is in neither table.

/** Words that separate the foods of one name. A qualifier does not apply across them. */
export const CONNECTORS: readonly string[] = [
  'and', 'for', 'from', 'in', 'on', 'or', 'plus', 'with',
];

/** Descriptors that make a different product: beetroot powder neither satisfies beetroot nor is satisfied by it. */
export const PRODUCT_DESCRIPTORS: readonly string[] = [
  // Processes
  'air-dried', 'artificial', 'autolysed', 'concentrated', 'condensed', 'cooked', 'crystalline', 'cured', 'defatted',
  'demineralised', 'distilled', 'dried', 'esterified', 'evaporated', 'extruded', 'fermented', 'flavoured',
  'fractionated', 'freeze-dried', 'gelatinised', 'germinated', 'hydrogenated', 'hydrolysed', 'imitation', 'infused',
  'instant', 'interesterified', 'modified', 'pickled', 'popped', 'pregelatinised', 'preserved', 'puffed',
  'reconstituted', 'rehydrated', 'scented', 'semi-dried', 'smoked', 'spray-dried', 'sprouted', 'sun-dried', 'synthetic',
  'textured',
  // Derived forms
  'alternative', 'aroma', 'ash', 'blend', 'bran', 'concentrate', 'derivative', 'distillate', 'essence', 'essential oil',
  'extract', 'fibre', 'flavour', 'germ', 'grit', 'hull', 'husk', 'hydrolysate', 'infusion', 'isolate', 'juice',
  'liquid', 'meal', 'mix', 'oleoresin', 'paste', 'peel', 'pomace', 'powder', 'preparation', 'product', 'protein',
  'pulp', 'puree', 'replacement', 'replacer', 'resin', 'rind', 'sap', 'shell', 'skin', 'solids', 'substitute', 'wax',
  'zest',
  // Parts of a plant that are used differently from the plant
  'bark', 'blossom', 'bud', 'flower', 'petal', 'pip', 'pit', 'shoot', 'stone', 'tops',
];

/** Descriptors that a cook keeps apart in the pantry, but that do not change which ingredients a food satisfies. */
export const VARIETY_DESCRIPTORS: readonly string[] = [
  // Colour
  'amber', 'black', 'blond', 'blonde', 'blue', 'bronze', 'brown', 'crimson', 'dark', 'gold', 'golden', 'gray', 'green',
  'grey', 'ivory', 'light', 'multicolored', 'multicoloured', 'pale', 'pink', 'purple', 'rainbow', 'red', 'ruby',
  'scarlet', 'silver', 'speckled', 'spotted', 'striped', 'tricolor', 'tricolour', 'white', 'yellow',
  // Storage and treatment
  'acidified', 'activated', 'aged', 'alkalised', 'alkalized', 'baked', 'barbecued', 'bleached', 'boiled', 'braised',
  'brined', 'carbonated', 'chargrilled', 'charred', 'clarified', 'cultured', 'decaf', 'decaffeinated', 'deep-fried',
  'deli', 'dry', 'dry-roasted', 'enriched', 'fire-roasted', 'flaked', 'fortified', 'fried', 'frozen', 'grilled',
  'hard-boiled', 'hard-cooked', 'iodised', 'iodized', 'jarred', 'leftover', 'mature', 'matured', 'milled', 'pan-fried',
  'parboiled', 'pearled', 'poached', 'polished', 'refined', 'rendered', 'ripened', 'roasted', 'rolled', 'salted',
  'sauteed', 'seared', 'soft-boiled', 'soured', 'sparkling', 'steamed', 'stewed', 'stir-fried', 'tinned', 'unbleached',
  'unrefined', 'unsalted', 'unsmoked', 'unsweetened', 'vintage',
  // Composition
  'diet', 'fat-free', 'fat-reduced', 'full-fat', 'half-fat', 'high-fibre', 'high-oleic', 'high-protein', 'lite',
  'low-calorie', 'low-fat', 'low-moisture', 'low-salt', 'low-sodium', 'low-sugar', 'no added salt', 'no added sugar',
  'no sugar added', 'no-salt-added', 'part-skim', 'reduced-fat', 'reduced-salt', 'reduced-sodium', 'reduced-sugar',
  'salt-free', 'semi-skimmed', 'skimmed', 'sodium-free', 'wholegrain',
  // Taste and texture
  'autumn', 'baby', 'bitter', 'chunky', 'crunchy', 'curly', 'dwarf', 'field', 'firm', 'flat', 'floury', 'forest',
  'freshwater', 'garden', 'giant', 'hard', 'heirloom', 'heritage', 'lake', 'long-grain', 'medium-grain', 'mild', 'mini',
  'mountain', 'ocean', 'river', 'saltwater', 'savory', 'savoury', 'sea', 'semi-hard', 'semi-soft', 'sharp',
  'short-grain', 'smoky', 'smooth', 'sour', 'spicy', 'spring', 'starchy', 'strong', 'summer', 'sweet', 'tangy', 'waxy',
  'wild', 'winter',
  // Origin
  'african', 'alaska', 'alaskan', 'alpine', 'american', 'andalusian', 'arabic', 'argentine', 'argentinian', 'asian',
  'atlantic', 'australian', 'austrian', 'basque', 'bavarian', 'belgian', 'bengali', 'brazilian', 'breton', 'british',
  'bulgarian', 'calabrian', 'california', 'californian', 'canadian', 'cantonese', 'caribbean', 'catalan', 'ceylon',
  'chilean', 'chinese', 'colombian', 'continental', 'cornish', 'corsican', 'cuban', 'cypriot', 'dutch', 'eastern',
  'ecuadorian', 'egyptian', 'english', 'ethiopian', 'eu', 'european', 'exotic', 'filipino', 'finnish', 'florida',
  'france', 'french', 'galician', 'georgia', 'german', 'greek', 'guatemalan', 'hawaiian', 'himalayan', 'holland',
  'hungarian', 'iberian', 'icelandic', 'idaho', 'indian', 'indonesian', 'iranian', 'irish', 'israeli', 'italian',
  'italy', 'jamaican', 'japanese', 'jersey', 'kashmiri', 'kenyan', 'korean', 'latin', 'lebanese', 'louisiana',
  'madagascan', 'madagascar', 'maine', 'malaysian', 'mediterranean', 'mexican', 'middle eastern', 'moroccan',
  'new zealand', 'nordic', 'normandy', 'north', 'northern', 'norwegian', 'oriental', 'pacific', 'pakistani', 'persian',
  'peruvian', 'polish', 'portuguese', 'provencal', 'provence', 'roman', 'russian', 'sardinian', 'scandinavian',
  'scottish', 'sichuan', 'sicilian', 'south', 'southern', 'spain', 'spanish', 'sri lankan', 'swedish', 'swiss',
  'syrian', 'tahitian', 'taiwanese', 'texas', 'thai', 'tropical', 'tunisian', 'turkish', 'tuscan', 'valencia',
  'vietnamese', 'virginia', 'welsh', 'western',
];

/** Descriptors that are left out of a canonical name. */
export const IGNORED_DESCRIPTORS: readonly string[] = [
  // Preparation
  'attached', 'beaten', 'blanched', 'blended', 'boned', 'brewed', 'broken', 'browned', 'bruised', 'butterflied',
  'chilled', 'chopped', 'cleaned', 'cold-pressed', 'cooled', 'cored', 'cracked', 'crumbled', 'crushed', 'cubed', 'cut',
  'debearded', 'deboned', 'defrosted', 'dehulled', 'deodorised', 'deodorized', 'deseeded', 'destemmed', 'destoned',
  'deveined', 'diced', 'diluted', 'discarded', 'dissolved', 'divided', 'drained', 'expeller-pressed', 'extracted',
  'filleted', 'filtered', 'flattened', 'frenched', 'granulated', 'grated', 'ground', 'gutted', 'halved', 'heated',
  'hulled', 'husked', 'intact', 'juiced', 'julienned', 'kept', 'kibbled', 'left', 'made', 'mashed', 'mechanically',
  'melted', 'minced', 'mixed', 'opened', 'packed', 'pared', 'patted', 'peeled', 'picked', 'pitted', 'pounded',
  'prepared', 'presoaked', 'pressed', 'prewashed', 'processed', 'pulverised', 'pulverized', 'pureed', 'purified',
  'quartered', 'removed', 'reserved', 'riced', 'rinsed', 'scalded', 'scaled', 'scored', 'scrubbed', 'seeded',
  'segmented', 'separated', 'shaved', 'shelled', 'shredded', 'shucked', 'sieved', 'sifted', 'skinned', 'sliced',
  'slivered', 'smashed', 'snipped', 'soaked', 'softened', 'sorted', 'spatchcocked', 'spiralised', 'spiralized', 'split',
  'squeezed', 'steeped', 'stemmed', 'stone-ground', 'stoned', 'stoneground', 'strained', 'tenderised', 'tenderized',
  'thawed', 'tied', 'toasted', 'torn', 'trimmed', 'unblanched', 'undrained', 'unfiltered', 'unhulled', 'unpeeled',
  'unpitted', 'unprocessed', 'unroasted', 'unshelled', 'untoasted', 'untrimmed', 'unwashed', 'warmed', 'washed',
  'whipped', 'whisked', 'wilted', 'zested',
  // Size and shape
  'big', 'bite', 'centimeter', 'centimetre', 'cm', 'coarse', 'colossal', 'crosswise', 'diagonal', 'diagonally',
  'double', 'extra', 'fine', 'half', 'inch', 'jumbo', 'large', 'lengthways', 'lengthwise', 'little', 'long', 'medium',
  'miniature', 'mm', 'narrow', 'petite', 'quarter', 'round', 'short', 'single', 'size', 'sized', 'small', 'square',
  'thick', 'thin', 'third', 'tiny', 'triple', 'whole', 'wide',
  // Condition
  'aromatic', 'boiling', 'bone-in', 'boneless', 'clear', 'cloudy', 'cold', 'cool', 'crispy', 'crusty', 'day', 'edible',
  'fatty', 'flaky', 'fragrant', 'fresh', 'head-on', 'headless', 'hot', 'ice-cold', 'iced', 'insoluble', 'juicy',
  'leafy', 'lean', 'live', 'loose', 'lukewarm', 'neutral', 'new', 'old', 'overripe', 'plain', 'raw', 'rindless', 'ripe',
  'room', 'runny', 'seedless', 'shell-on', 'skin-on', 'skinless', 'soft', 'solid', 'soluble', 'stale', 'tail-on',
  'temperature', 'tender', 'tepid', 'uncooked', 'uncured', 'underripe', 'unflavored', 'unflavoured', 'unripe',
  'unseasoned', 'untreated', 'unwaxed', 'warm', 'young',
  // Labels and quality
  'all-purpose', 'aoc', 'aop', 'artisan', 'artisanal', 'assorted', 'authentic', 'baking', 'barn', 'based', 'basic',
  'best', 'bio', 'bought', 'braising', 'brand', 'cage-free', 'caught', 'certified', 'choice', 'classic', 'commercial',
  'common', 'cooking', 'corn-fed', 'country', 'culinary', 'cultivated', 'doc', 'domestic', 'dop', 'eating', 'everyday',
  'fair trade', 'fairtrade', 'fancy', 'farm', 'farmed', 'farmhouse', 'favorite', 'favourite', 'finest', 'food-grade',
  'free-range', 'frying', 'genuine', 'gmo-free', 'good', 'gourmet', 'grade', 'grain-fed', 'grass-fed', 'great', 'grown',
  'high', 'home', 'homegrown', 'homemade', 'homogenised', 'homogenized', 'igp', 'imported', 'line', 'local',
  'long-life', 'natural', 'non-gmo', 'non-hydrogenated', 'normal', 'ordinary', 'organic', 'origin', 'original',
  'outdoor', 'pasteurised', 'pasteurized', 'pasture', 'pastured', 'pdo', 'pgi', 'pre', 'premium', 'prime', 'pure',
  'quality', 'quick', 'raised', 'ready', 'ready-made', 'ready-to-eat', 'readymade', 'real', 'reared', 'regular',
  'roasting', 'rustic', 'seasonal', 'select', 'shop', 'simple', 'sourced', 'standard', 'sterilised', 'sterilized',
  'stewing', 'store', 'storebought', 'style', 'supermarket', 'sustainable', 'sustainably', 'table', 'thermised', 'top',
  'traditional', 'type', 'uht', 'unhydrogenated', 'unpasteurised', 'unpasteurized', 'variety', 'various', 'vine',
  'vine-ripened', 'virgin',
  // Portions and packaging
  'bag', 'bagged', 'ball', 'bar', 'baton', 'bit', 'block', 'bottle', 'bottled', 'box', 'boxed', 'bulb', 'bunch', 'can',
  'carton', 'center', 'centre', 'chunk', 'container', 'cube', 'dash', 'dice', 'dollop', 'drizzle', 'drop', 'ear', 'end',
  'envelope', 'flake', 'floret', 'frond', 'glass', 'grind', 'grinding', 'handful', 'head', 'jar', 'kernel', 'knob',
  'leaf', 'link', 'log', 'matchstick', 'pack', 'package', 'packaged', 'packet', 'part', 'pat', 'piece', 'pinch', 'pod',
  'portion', 'pot', 'pouch', 'punnet', 'rasher', 'ribbon', 'ring', 'root', 'sachet', 'scoop', 'section', 'segment',
  'serving', 'shaving', 'sheet', 'shred', 'side', 'slab', 'slice', 'sliver', 'spear', 'splash', 'sprig', 'sprinkle',
  'sprinkling', 'squeeze', 'stalk', 'stem', 'stick', 'strand', 'strip', 'thread', 'tin', 'tip', 'tray', 'tub', 'tube',
  'twist', 'vacuum', 'wedge',
  // Measures
  'couple', 'cup', 'dozen', 'each', 'eight', 'eleven', 'few', 'five', 'fl', 'fluid', 'four', 'g', 'gallon', 'generous',
  'gram', 'heaped', 'heaping', 'kg', 'kilo', 'kilogram', 'l', 'lb', 'level', 'liter', 'litre', 'milliliter',
  'millilitre', 'ml', 'nine', 'one', 'ounce', 'oz', 'percent', 'pint', 'pound', 'quart', 'rounded', 'scant', 'seven',
  'several', 'six', 'some', 'spoon', 'spoonful', 'tablespoon', 'tbs', 'tbsp', 'teaspoon', 'ten', 'three', 'total',
  'tsp', 'twelve', 'two', 'weight', 'x',
  // Adverbs and function words
  'a', 'about', 'additional', 'an', 'any', 'approximately', 'as', 'at', 'available', 'brushing', 'coarsely',
  'decoration', 'desired', 'dredging', 'drizzling', 'dusting', 'finely', 'firmly', 'freshly', 'fully', 'garnish',
  'garnishing', 'gently', 'greasing', 'ideally', 'if', 'into', 'just', 'lightly', 'like', 'loosely', 'more',
  'naturally', 'necessary', 'needed', 'of', 'only', 'optional', 'optionally', 'other', 'partially', 'partly', 'plenty',
  'preferably', 'required', 'roughly', 'serve', 'slightly', 'such', 'taste', 'the', 'thickly', 'thinly', 'tightly',
  'to', 'totally', 'very', 'well', 'your',
];

/** Other spellings of variety and product descriptors. */
export const DESCRIPTOR_SYNONYMS: ReadonlyMap<string, readonly string[]> = new Map([
  ['autolysed', ['autolyzed']],
  ['cooked', ['precooked', 'pre cooked']],
  ['demineralised', ['demineralized']],
  ['dried', ['dehydrated', 'desiccated']],
  ['fibre', ['fiber', 'dietary fibre', 'dietary fiber']],
  ['flavour', ['flavor']],
  ['flavoured', ['flavored']],
  ['fat-free', ['nonfat', 'non fat', 'no fat']],
  ['freeze-dried', ['lyophilised', 'lyophilized']],
  ['frozen', ['deep frozen']],
  ['gelatinised', ['gelatinized']],
  ['hydrolysed', ['hydrolyzed']],
  ['leftover', ['left over']],
  ['low-fat', ['lowfat']],
  ['powder', ['powdered']],
  ['pregelatinised', ['pregelatinized']],
  ['skimmed', ['skim']],
  ['tinned', ['canned']],
  ['wholegrain', ['whole grain']],
]);

/** Foods that are variety descriptors beside the name of an animal: "tuna steak", "leg of lamb". */
export const ANIMAL_CUT_WORDS: ReadonlySet<string> = new Set([
  'belly', 'breast', 'cheek', 'chop', 'cutlet', 'drumstick', 'escalope', 'filet', 'fillet', 'joint', 'leg', 'loin',
  'meat', 'medallion', 'mince', 'neck', 'rack', 'rib', 'saddle', 'shank', 'shoulder', 'steak', 'tenderloin', 'thigh',
  'wing',
]);

/** Foods that are product descriptors beside the name of an animal: "cod liver". */
export const ANIMAL_PRODUCT_WORDS: ReadonlySet<string> = new Set([
  'bone', 'carcass', 'collagen', 'fat', 'gizzard', 'heart', 'kidney', 'liver', 'offal', 'tongue',
]);
