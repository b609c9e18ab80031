import type { FoodKey } from './foods';

const ALIASES_BY_KEY: readonly [FoodKey | null, readonly string[]][] = [
  // The parent's cooking method is unsuitable or unsafe for these. Each vegetable and fruit needs its own row or alias.
  [null, ['vegetable', 'fruit', 'truffle', 'elderberry', 'rowan berry', 'sloe', 'ham hock', 'mung bean', 'silken tofu', 'ice']],
  [null, ['lasagne sheet', 'cannelloni', 'habanero', 'scotch bonnet', 'ghost pepper', 'bhut jolokia', 'carolina reaper']],
  [null, ['fish stock', 'fish stock cube', 'lobster stock', 'prawn stock', 'seafood stock', 'shellfish stock']],
  ['vegetable', ['chayote', 'jerusalem artichoke', 'kohlrabi', 'marrow']],
  ['fruit', ['dragon fruit', 'guava', 'kiwi', 'melon', 'papaya', 'persimmon', 'pineapple', 'watermelon']],
  ['orange', ['grapefruit', 'mandarin', 'pomelo']],
  ['rhubarb', ['cranberry', 'gooseberry']],
  ['raisin', ['currant', 'dried cranberry', 'goji berry']],
  ['rocket', ["lamb's lettuce", 'mizuna', 'pea shoot', 'salad leaf']],
  ['lettuce', ['chicory', 'endive', 'radicchio']],
  ['kale', ['broccoli rabe', 'collard green', 'mustard green', 'spring green']],
  ['pak choi', ['choy sum', 'gai lan']],
  ['mangetout', ['baby corn', 'stir-fry vegetable', 'sugar snap pea']],
  ['edamame', ['broad bean']],
  ['meat', ['beef joint', 'beef shin', 'braising steak', 'brisket', 'ox cheek', 'oxtail', 'short rib']],
  ['meat', ['lamb shank', 'lamb shoulder', 'mutton', 'pork belly', 'pork knuckle', 'pork rib', 'pork shoulder']],
  ['sausage', ['beef sausage', 'chicken sausage', 'lamb sausage', 'merguez', 'vegan sausage', 'vegetarian sausage']],
  ['ham', ['cooked turkey']],
  ['tree nut', ['nut']],
  ['salami', ['pepperoni']],
  ['tempeh', ['quorn', 'seitan']],
  ['tuna', ['tinned salmon']],
  ['smoked salmon', ['smoked mackerel', 'smoked trout']],
  ['cheese', ['vegan cheese']],
  ['parmesan', ['grana padano', 'pecorino']],
  ['mozzarella', ['burrata']],
  ['cream cheese', ['boursin', 'fromage frais', 'quark']],
  ['margarine', ['vegan butter']],
  ['oat milk', ['cashew milk', 'hazelnut milk', 'hemp milk', 'plant milk']],
  ['noodle', ['glass noodle', 'rice noodle']],
  ['tortilla', ['corn tortilla']],
  ['pitta', ['bagel', 'bread roll', 'english muffin']],
  ['naan', ['flatbread']],
  ['curry paste', ['thai curry paste']],
];

/** Catalog names that are cooked like another food, or like none. An alias overrides a row of FOODS. */
export const FOOD_ALIASES: ReadonlyMap<string, FoodKey | null> = new Map(
  ALIASES_BY_KEY.flatMap(([key, names]) => names.map((name) => [name, key])),
);
