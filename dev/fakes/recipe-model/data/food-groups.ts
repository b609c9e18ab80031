import type { FoodKey } from './foods';

type FoodGroup = readonly FoodKey[];

export const ONIONS: FoodGroup = ['onion', 'shallot', 'leek', 'spring onion'];
export const FRESH_TOMATOES: FoodGroup = ['tomato', 'cherry tomato'];
export const LEAFY_GREENS: FoodGroup = ['spinach', 'kale', 'chard'];
export const SALAD_LEAVES: FoodGroup = ['lettuce', 'rocket', 'watercress', 'spinach'];
export const SALAD_VEGETABLES: FoodGroup = ['avocado', ...FRESH_TOMATOES, 'cucumber', 'bell pepper', 'radish', 'fennel', 'carrot', 'celery'];
export const TENDER_VEGETABLES: FoodGroup = ['courgette', 'mushroom', 'asparagus', 'bell pepper', 'broccoli', ...FRESH_TOMATOES];
export const SAUCE_VEGETABLES: FoodGroup = ['aubergine', 'courgette', 'mushroom', 'bell pepper'];
export const WOK_VEGETABLES: FoodGroup = ['broccoli', 'pak choi', 'mushroom', 'bell pepper', 'green bean', 'mangetout', 'asparagus', 'cabbage', 'courgette', 'carrot'];
export const SIDE_VEGETABLES: FoodGroup = [...TENDER_VEGETABLES, 'green bean', 'mangetout', 'brussels sprout', 'cabbage', 'pak choi', 'leek', 'fennel'];
export const ROOT_VEGETABLES: FoodGroup = ['squash', 'sweet potato', 'carrot', 'parsnip', 'celeriac', 'swede', 'turnip'];
export const ROASTING_VEGETABLES: FoodGroup = [...SAUCE_VEGETABLES, 'cauliflower', 'broccoli', 'brussels sprout', 'fennel'];

export const BAKING_FRUITS: FoodGroup = ['apple', 'pear', 'peach', 'nectarine', 'plum', 'apricot', 'cherry', 'fig'];
export const BERRIES: FoodGroup = ['strawberry', 'berry'];
export const TOPPING_FRUITS: FoodGroup = [...BAKING_FRUITS, ...BERRIES, 'banana', 'mango'];
export const DESSERT_FRUITS: FoodGroup = [...TOPPING_FRUITS, 'orange', 'grape', 'pomegranate', 'fruit'];
export const DRIED_FRUITS: FoodGroup = ['raisin', 'date', 'dried fruit'];
export const NUTS_AND_SEEDS: FoodGroup = ['tree nut', 'cashew', 'peanut', 'seed'];
export const NUT_BUTTERS: FoodGroup = ['peanut butter', 'almond butter'];
export const SYRUPS: FoodGroup = ['honey', 'maple syrup', 'golden syrup'];

export const MEATS: FoodGroup = ['chicken', 'turkey', 'beef', 'pork', 'lamb'];
export const MINCES: FoodGroup = ['minced meat', 'minced beef', 'minced pork', 'minced lamb', 'minced turkey', 'minced chicken'];
export const CURED_MEATS: FoodGroup = ['bacon', 'chorizo', 'ham', 'salami'];
export const WOK_PROTEINS: FoodGroup = ['chicken', 'cooked chicken', 'turkey', 'beef', 'pork', 'prawn', 'tofu', 'tempeh'];
export const CANNED_PULSES: FoodGroup = ['chickpea', 'bean'];
export const MELTING_CHEESES: FoodGroup = ['cheese', 'mozzarella', 'brie', 'camembert', 'blue cheese', "goat's cheese"];
export const TOPPING_CHEESES: FoodGroup = ['feta', "goat's cheese", 'cheese', 'parmesan', 'mozzarella'];
export const SALAD_CHEESES: FoodGroup = ['feta', "goat's cheese", 'mozzarella', 'blue cheese'];
export const SOFT_CHEESES: FoodGroup = ['cream cheese', 'ricotta', 'cottage cheese', 'mascarpone'];
export const RICES: FoodGroup = ['rice', 'brown rice'];
export const GRAINS: FoodGroup = [...RICES, 'quinoa', 'couscous', 'bulgur', 'barley'];
export const YOGHURTS: FoodGroup = ['yoghurt', 'soya yoghurt', 'coconut yoghurt'];
