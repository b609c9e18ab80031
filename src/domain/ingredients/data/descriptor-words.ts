// A descriptor has no allergen or diet flag. A word that implies a food ("breaded", "creamy", "candied") is a catalog
// phrase instead, and a word that can conceal any food ("sauce", "stuffed", "filling") is in neither table.

/** Words that separate the foods of one name. A qualifier does not apply across them. */
export const CONNECTORS: readonly string[] = [
  'and', 'for', 'from', 'in', 'on', 'or', 'plus', 'with',
];

/** Descriptors that make a different product: beetroot powder neither satisfies beetroot nor is satisfied by it. */
export const PRODUCT_DESCRIPTORS: readonly string[] = [
  // Processes
  'air-dried', 'applewood-smoked', 'artificial', 'autolysed', 'beechwood-smoked', 'cold-smoked', 'concentrated',
  'condensed', 'cooked', 'covered', 'crystalline', 'cured', 'de-oiled', 'defatted', 'degermed', 'degerminated',
  'demineralised', 'deoiled', 'dipped', 'distilled', 'dried', 'dry-cured', 'enzymatically', 'esterified', 'evaporated',
  'extruded', 'fermented', 'flavoured', 'fractionated', 'freeze-dried', 'gelatinised', 'germinated', 'hickory-smoked',
  'hot-smoked', 'hydrogenated', 'hydrolysed', 'imitation', 'infused', 'instant', 'interesterified', 'isolated',
  'lacto-fermented', 'micronised', 'micronized', 'modified', 'oak-smoked', 'oven-dried', 'pickled', 'popped',
  'pregelatinised', 'preserved', 'puffed', 'reconstituted', 'rehydrated', 'salt-cured', 'scented', 'semi-dried',
  'smoked', 'spray-dried', 'sprouted', 'sun-dried', 'sundried', 'synthetic', 'textured', 'ultrafiltered', 'wood-smoked',
  // Derived forms
  'alternative', 'anhydrous', 'aroma', 'ash', 'blend', 'brochette', 'concentrate', 'crystal', 'derivative',
  'distillate', 'essence', 'essential oil', 'extract', 'fibre', 'flavour', 'gel', 'germ', 'granule', 'grit', 'hull',
  'husk', 'hydrolysate', 'infusion', 'isolate', 'juice', 'liquid', 'meal', 'mix', 'monohydrate', 'nib', 'oleoresin',
  'paste', 'peel', 'peeling', 'pellet', 'peptide', 'pomace', 'powder', 'preparation', 'product', 'protein', 'pulp',
  'puree', 'replacement', 'replacer', 'resin', 'rind', 'sap', 'scrap', 'shell', 'skewer', 'skin', 'solids',
  'substitute', 'tincture', 'trimming', 'wax', 'zest',
  // Parts of a plant that are used differently from the plant
  'bark', 'blossom', 'bud', 'flower', 'needle', 'petal', 'pip', 'pit', 'shoot', 'stone', 'tops',
];

/** Descriptors that a cook keeps apart in the pantry, but that do not change which ingredients a food satisfies. */
export const VARIETY_DESCRIPTORS: readonly string[] = [
  // Colour
  'amber', 'black', 'blond', 'blonde', 'blue', 'bronze', 'brown', 'crimson', 'dark', 'gold', 'golden', 'gray', 'green',
  'grey', 'ivory', 'light', 'multicolored', 'multicoloured', 'pale', 'pink', 'purple', 'rainbow', 'red', 'ruby',
  'scarlet', 'silver', 'speckled', 'spotted', 'striped', 'tricolor', 'tricolour', 'white', 'yellow',
  // Storage and treatment
  'acidified', 'activated', 'aged', 'alkalised', 'alkalized', 'baked', 'barbecued', 'blackened', 'bleached',
  'blistered', 'boiled', 'braised', 'brined', 'broiled', 'carbonated', 'char-grilled', 'chargrilled', 'charred',
  'clarified', 'cultured', 'decaf', 'decaffeinated', 'deli', 'dry', 'dry-aged', 'dry-roasted', 'enriched',
  'fire-roasted', 'flaked', 'flame-grilled', 'fortified', 'fried', 'frozen', 'grilled', 'hard-boiled', 'hard-cooked',
  'iodised', 'iodized', 'iqf', 'jarred', 'leftover', 'mature', 'matured', 'milled', 'oven-roasted', 'pan-fried',
  'parboiled', 'pearled', 'poached', 'polished', 'quick-frozen', 'refined', 'refrigerated', 'rendered', 'ripened',
  'roast', 'roasted', 'rolled', 'salted', 'sauteed', 'seared', 'slow-roasted', 'soft-boiled', 'soured', 'sparkling',
  'steamed', 'stewed', 'stir-fried', 'tinned', 'unbleached', 'uncoated', 'unrefined', 'unsalted', 'unsmoked',
  'unsweetened', 'vintage',
  // Composition
  'diet', 'fat-free', 'fat-reduced', 'full-fat', 'half-fat', 'high-fat', 'high-fibre', 'high-oleic', 'high-protein',
  'lite', 'low-calorie', 'low-fat', 'low-moisture', 'low-salt', 'low-sodium', 'low-sugar', 'lower-fat', 'no added salt',
  'no added sugar', 'no sugar added', 'no-salt-added', 'part-skim', 'reduced-fat', 'reduced-salt', 'reduced-sodium',
  'reduced-sugar', 'salt-free', 'semi-skimmed', 'skimmed', 'sodium-free', 'wholegrain',
  // Taste and texture
  'acidic', 'aquatic', 'autumn', 'baby', 'bitter', 'bittersweet', 'bold', 'botanical', 'briny', 'chunky', 'citrusy',
  'crunchy', 'curly', 'dwarf', 'earthy', 'field', 'fiery', 'firm', 'flat', 'floral', 'floury', 'forest', 'freshwater',
  'fruity', 'full-bodied', 'full-flavored', 'full-flavoured', 'garden', 'giant', 'greenhouse', 'hard', 'hearty',
  'heirloom', 'herbal', 'herbed', 'herby', 'heritage', 'hothouse', 'intense', 'lake', 'light-bodied', 'long-grain',
  'marine', 'medium-bodied', 'medium-dry', 'medium-grain', 'mild', 'mini', 'mountain', 'oaked', 'oaky', 'ocean',
  'off-dry', 'peppered', 'peppery', 'piquant', 'plant', 'pungent', 'river', 'robust', 'saltwater', 'salty', 'savory',
  'savoury', 'sea', 'semi-hard', 'semi-soft', 'semi-sweet', 'semisweet', 'sharp', 'short-grain', 'smokey', 'smoky',
  'smooth', 'sour', 'spiced', 'spicy', 'spring', 'starchy', 'strong', 'summer', 'sweet', 'tangy', 'unoaked', 'vegetal',
  'waxy', 'wild', 'wildflower', 'winter', 'zesty',
  // Origin
  'afghan', 'african', 'agen', 'alaska', 'alaskan', 'alpine', 'alsace', 'amalfi', 'amazonian', 'american', 'andalusian',
  'andean', 'arabic', 'arctic', 'argentine', 'argentinian', 'armenian', 'asian', 'atlantic', 'australian', 'austrian',
  'balkan', 'baltic', 'basque', 'bavarian', 'belgian', 'bengali', 'brazilian', 'breton', 'british', 'brittany',
  'bulgarian', 'burmese', 'calabrian', 'california', 'californian', 'camargue', 'canadian', 'cantonese', 'caribbean',
  'catalan', 'ceylon', 'charentes', 'chilean', 'china', 'chinese', 'colombian', 'continental', 'cornish', 'corsica',
  'corsican', 'cuban', 'cypriot', 'czech', 'dutch', 'eastern', 'ecuador', 'ecuadorian', 'egyptian', 'english',
  'ethiopian', 'eu', 'european', 'exotic', 'filipino', 'finnish', 'florida', 'france', 'french', 'galician', 'georgia',
  'georgian', 'german', 'greece', 'greek', 'guatemalan', 'guerande', 'hawaiian', 'himalayan', 'holland', 'hungarian',
  'iberian', 'icelandic', 'idaho', 'india', 'indian', 'indonesian', 'iranian', 'irish', 'isigny', 'israeli', 'italian',
  'italy', 'jamaican', 'japan', 'japanese', 'jersey', 'kashmiri', 'kenyan', 'korean', 'latin', 'lebanese', 'ligurian',
  'louisiana', 'madagascan', 'madagascar', 'maine', 'malaysian', 'mediterranean', 'mexican', 'mexico', 'middle eastern',
  'modena', 'moroccan', 'morocco', 'neapolitan', 'nepalese', 'new england', 'new zealand', 'nigerian', 'nordic',
  'normandy', 'north', 'northern', 'norwegian', 'oriental', 'pacific', 'pakistani', 'persian', 'peru', 'peruvian',
  'piedmont', 'polish', 'portuguese', 'provencal', 'provence', 'roman', 'romanian', 'russian', 'sardinian', 'savoie',
  'scandinavian', 'scottish', 'sichuan', 'sicilian', 'sicily', 'sorrento', 'south', 'southern', 'southwest',
  'southwestern', 'spain', 'spanish', 'sri lankan', 'swedish', 'syrian', 'szechuan', 'szechwan', 'tahitian',
  'taiwanese', 'tex-mex', 'texas', 'thai', 'tropical', 'tunisian', 'turkish', 'tuscan', 'ukrainian', 'valencia',
  'venetian', 'vermont', 'vietnamese', 'virginia', 'welsh', 'western', 'wisconsin', 'yorkshire',
];

/** Descriptors that are left out of a canonical name. */
export const IGNORED_DESCRIPTORS: readonly string[] = [
  // Preparation
  'attached', 'beaten', 'blanched', 'blended', 'boiling hot', 'boned', 'brewed', 'broken', 'browned', 'bruised',
  'butterflied', 'calibrated', 'chiffonade', 'chilled', 'chopped', 'churned', 'cleaned', 'cold-pressed', 'cooled',
  'cored', 'cracked', 'crinkle', 'crinkle-cut', 'crumbled', 'crushed', 'cubed', 'cut', 'debearded', 'deboned',
  'decorticated', 'defrosted', 'dehulled', 'dehusked', 'deodorised', 'deodorized', 'depitted', 'deseeded', 'deshelled',
  'deskinned', 'destemmed', 'destoned', 'deveined', 'diced', 'diluted', 'dipping', 'discarded', 'dissolved', 'divided',
  'drained', 'drawn', 'dressed weight', 'drinking', 'expeller-pressed', 'extracted', 'filleted', 'filtered',
  'finishing', 'flattened', 'frenched', 'graded', 'granulated', 'grated', 'grilling', 'ground', 'gutted', 'halved',
  'hand', 'handpicked', 'harvested', 'heat-treated', 'heated', 'hulled', 'husked', 'intact', 'juiced', 'julienned',
  'kept', 'kibbled', 'left', 'leveled', 'levelled', 'made', 'mashed', 'measured', 'mechanically', 'melted',
  'microwavable', 'microwave', 'microwaved', 'minced', 'mixed', 'molded', 'moulded', 'opened', 'packed', 'pared',
  'patted', 'peeled', 'picked', 'pickling', 'pitted', 'pounded', 'pouring', 'prepared', 'presoaked', 'pressed',
  'prewashed', 'processed', 'pulled', 'pulverised', 'pulverized', 'pureed', 'purified', 'quartered', 'reheated',
  'removed', 'reserved', 'riced', 'rinsed', 'rubbed', 'scalded', 'scaled', 'scored', 'scrubbed', 'seeded', 'segmented',
  'selected', 'separated', 'shaved', 'shelled', 'shredded', 'shucked', 'sieved', 'sifted', 'simmering', 'skinned',
  'sliced', 'slivered', 'smashed', 'snacking', 'snipped', 'soaked', 'softened', 'sorted', 'spatchcocked', 'spiralised',
  'spiralized', 'split', 'spooned', 'squeezed', 'steeped', 'stemmed', 'stone-ground', 'stoned', 'stoneground',
  'strained', 'tenderised', 'tenderized', 'thawed', 'tied', 'toasted', 'topped and tailed', 'torn', 'treated',
  'trimmed', 'unblanched', 'undrained', 'unfiltered', 'unhulled', 'unpeeled', 'unpitted', 'unprocessed', 'unroasted',
  'unshelled', 'untoasted', 'untrimmed', 'unwashed', 'warmed', 'washed', 'whipped', 'whisked', 'wilted', 'zested',
  // Size and shape
  'big', 'bite-size', 'bite-sized', 'bitesize', 'centimeter', 'centimetre', 'cm', 'coarse', 'colossal', 'crosswise',
  'diagonal', 'diagonally', 'double', 'egg-sized', 'extra', 'family', 'fine', 'full', 'half', 'inch', 'individual',
  'inner', 'jumbo', 'large', 'larger', 'lengthways', 'lengthwise', 'little', 'long', 'medium', 'mid', 'miniature', 'mm',
  'narrow', 'outer', 'oval', 'paper-thin', 'pea-sized', 'petite', 'quarter', 'round', 'semi', 'shaped', 'short',
  'single', 'size', 'sized', 'small', 'smaller', 'square', 'super', 'superfine', 'thick', 'thicker', 'thin', 'thinner',
  'third', 'thumb', 'thumb-sized', 'tiny', 'triple', 'ultra', 'ultrafine', 'wafer-thin', 'walnut-sized', 'whole',
  'wide',
  // Condition
  'active', 'aromatic', 'boiling', 'bone-in', 'boneless', 'chewy', 'clean', 'clear', 'cloudy', 'cold', 'cool', 'crispy',
  'crusty', 'day', 'delicate', 'dry weight', 'edible', 'fatty', 'flaky', 'flavorful', 'flavorless', 'flavourful',
  'flavourless', 'flesh', 'fleshed', 'fluffy', 'fragrant', 'fresh', 'grainy', 'head-on', 'headless', 'heavy', 'hot',
  'ice-cold', 'iced', 'insoluble', 'juicy', 'leafy', 'lean', 'live', 'loose', 'lukewarm', 'mellow', 'moist', 'native',
  'neutral', 'new', 'old', 'overripe', 'perfect', 'pitless', 'plain', 'pourable', 'raw', 'rich', 'rindless', 'ripe',
  'room', 'runny', 'sashimi-grade', 'seedless', 'set', 'shell-on', 'silky', 'skin-on', 'skinless', 'soft', 'solid',
  'soluble', 'spreadable', 'squeezy', 'stale', 'sticky', 'still', 'stoneless', 'stringless', 'sushi-grade', 'tail-on',
  'temperature', 'tender', 'tepid', 'unblemished', 'uncooked', 'uncured', 'underripe', 'unflavored', 'unflavoured',
  'unripe', 'unscented', 'unseasoned', 'untreated', 'unwaxed', 'warm', 'weak', 'wet', 'young',
  // Labels and quality
  'agriculture', 'all-purpose', 'aoc', 'aop', 'artisan', 'artisanal', 'asc', 'assorted', 'authentic', 'baking', 'barn',
  'based', 'basic', 'best', 'bio', 'bought', 'braising', 'brand', 'budget', 'cage-free', 'caught', 'certified',
  'choice', 'classic', 'commercial', 'common', 'content', 'conventional', 'cooking', 'corn-fed', 'country', 'culinary',
  'cultivated', 'designation', 'doc', 'domestic', 'dop', 'easy', 'eating', 'equivalent', 'everyday', 'fair',
  'fair trade', 'fairtrade', 'fancy', 'farm', 'farmed', 'farmhouse', 'farming', 'fast', 'favorite', 'favourite',
  'finest', 'food-grade', 'free-range', 'frying', 'general-purpose', 'genuine', 'gmo-free', 'good', 'good-quality',
  'gourmet', 'grade', 'grain-fed', 'grass-fed', 'great', 'grown', 'handmade', 'high', 'high-quality', 'home',
  'homegrown', 'homemade', 'homogenised', 'homogenized', 'house-made', 'igp', 'imported', 'ingredient', 'label rouge',
  'line', 'local', 'long-life', 'melty', 'msc', 'multipurpose', 'natural', 'natural state', 'no-stir', 'non-gmo',
  'non-hydrogenated', 'normal', 'old-fashioned', 'ordinary', 'organic', 'organically', 'origin', 'original', 'outdoor',
  'pasteurised', 'pasteurized', 'pasture', 'pastured', 'pdo', 'pgi', 'possible', 'pre', 'preferred', 'premium', 'prime',
  'protected', 'pure', 'quality', 'quick', 'rainforest alliance', 'raised', 'ready', 'ready-made', 'ready-to-eat',
  'readymade', 'real', 'reared', 'recommended', 'regular', 'roasting', 'rspo', 'rustic', 'seasonal', 'select',
  'shelf-stable', 'shop', 'simple', 'source', 'sourced', 'standard', 'sterilised', 'sterilized', 'stewing', 'store',
  'storebought', 'style', 'supermarket', 'sustainable', 'sustainably', 'table', 'tasting', 'thermised', 'top',
  'traditional', 'type', 'uht', 'unhydrogenated', 'unpasteurised', 'unpasteurized', 'usually', 'utz', 'value',
  'variety', 'various', 'vine', 'vine-ripened', 'virgin',
  // Portions and packaging
  'bag', 'bagged', 'ball of', 'bar of', 'basket', 'baton', 'bit', 'blade of', 'block', 'bottle', 'bottled', 'bowl',
  'bowlful', 'box', 'boxed', 'branch', 'brick', 'bulb', 'bunch', 'bundle', 'can', 'cap', 'capsule', 'carton', 'center',
  'centre', 'chunk', 'claw', 'cluster', 'coin', 'container', 'count', 'crown', 'cube', 'dash', 'dice', 'disc', 'disk',
  'dollop', 'drizzle', 'drop', 'ear', 'end', 'envelope', 'filament', 'flake', 'floret', 'fragment', 'frond', 'glass',
  'glug', 'grind', 'grinding', 'half-moon', 'handful', 'head', 'hint', 'hunk', 'jar', 'kernel', 'knob', 'ladle',
  'ladleful', 'leaf', 'leaves', 'link', 'lobe', 'log of', 'matchstick', 'morsel', 'mug', 'pack', 'package', 'packaged',
  'packet', 'part', 'pat', 'piece', 'pinch', 'pistil', 'pod', 'portion', 'pot', 'pouch', 'punnet', 'rhizome', 'ribbon',
  'ring', 'root', 'sachet', 'scoop', 'section', 'segment', 'serving', 'shaving', 'sheet', 'shot', 'shred', 'side',
  'slab', 'sleeve', 'slice', 'sliver', 'spear', 'splash', 'splinter', 'sprig', 'sprinkle', 'sprinkling', 'spritz',
  'squeeze', 'squirt', 'stalk', 'stem', 'stick', 'strand', 'strip', 'tablet', 'tail', 'tentacle', 'thread', 'tin',
  'tip', 'touch', 'tray', 'tub', 'tube', 'tuber', 'twig', 'twist', 'unit', 'vacuum', 'wedge', 'wheel',
  // Measures
  'cl', 'couple', 'cup', 'dl', 'dozen', 'each', 'eight', 'eleven', 'few', 'five', 'fl', 'fluid', 'four', 'g', 'gallon',
  'generous', 'gm', 'gr', 'gram', 'heaped', 'heaping', 'kg', 'kilo', 'kilogram', 'l', 'lb', 'level', 'liter', 'litre',
  'mg', 'milliliter', 'millilitre', 'ml', 'nine', 'one', 'ounce', 'oz', 'percent', 'pint', 'pkg', 'pound', 'pt', 'qt',
  'quart', 'rounded', 'scant', 'seven', 'several', 'six', 'some', 'spoon', 'spoonful', 'tablespoon', 'tb', 'tbl', 'tbs',
  'tbsp', 'teaspoon', 'ten', 'three', 'total', 'tsp', 'twelve', 'two', 'weighing', 'weight', 'x',
  // Adverbs and function words
  'a', 'about', 'additional', 'all', 'almost', 'also', 'amount', 'an', 'any', 'approx', 'approximately', 'around', 'as',
  'at', 'available', 'barely', 'both', 'brushing', 'coarsely', 'completely', 'decoration', 'desired', 'dredging',
  'drizzling', 'dusting', 'either', 'enough', 'evenly', 'extremely', 'finely', 'firmly', 'freshly', 'freshly made',
  'fully', 'garnish', 'garnishing', 'gently', 'greasing', 'ideally', 'if', 'into', 'its', 'just', 'least', 'less',
  'lightly', 'like', 'little bit', 'loosely', 'lot', 'max', 'maximum', 'mildly', 'min', 'minimum', 'moderately', 'more',
  'naturally', 'nearly', 'necessary', 'needed', 'of', 'only', 'optional', 'optionally', 'other', 'overnight',
  'partially', 'partly', 'per', 'plenty', 'preferably', 'previously', 'quantity', 'really', 'required', 'roughly',
  'serve', 'slightly', 'such', 'taste', 'the', 'their', 'them', 'then', 'thickly', 'thinly', 'thoroughly', 'tightly',
  'to', 'totally', 'up', 'very', 'well', 'your',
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
