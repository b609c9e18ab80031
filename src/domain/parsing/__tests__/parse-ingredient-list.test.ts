import { parseIngredientList } from '../parse-ingredient-list';

/** Returns the items of `text` as "displayName=quantity unit", joined by " | ". */
function summarizeParsedItems(text: string) {
  return parseIngredientList(text)
    .map(({ displayName, quantity, unit }) =>
      quantity === null ? displayName : `${displayName}=${quantity} ${unit ?? ''}`.trim(),
    )
    .join(' | ');
}

describe('parseIngredientList', () => {
  it('returns the canonical name beside the name as written', () => {
    expect(parseIngredientList('5 Bananas, 1 kg zucchini, hummus, couscous')).toEqual([
      { name: 'banana', displayName: 'Bananas', quantity: 5, unit: null },
      { name: 'courgette', displayName: 'zucchini', quantity: 1, unit: 'kg' },
      { name: 'hummus', displayName: 'hummus', quantity: null, unit: null },
      { name: 'couscous', displayName: 'couscous', quantity: null, unit: null },
    ]);
  });

  it.each([
    ['3 eggs, spinach, feta', 'eggs=3 | spinach | feta'],
    ['toast and butter', 'toast | butter'],
    ['2 lbs apples $1.99/lb, 1kg carrots 80p', 'apples=2 lb | carrots=1 kg'],
    ['i don’t have eggs, we got like three carrots', 'eggs | carrots=3'],
    ['strawberries on sale, peaches 2 for 1', 'strawberries | peaches'],
    ['tin of tuna x3, 1 l milk x2', 'tuna=3 can | milk=2 l'],
    ['500g chicken breasts (use by friday), rice', 'chicken breasts=500 g | rice'],
    ['salt & pepper; rice + lentils', 'salt | pepper | rice | lentils'],
    ['2 eggs,3 onions,, and milk.', 'eggs=2 | onions=3 | milk'],
    ['Milk 2 l. Bread. 2 tbsp. sugar', 'Milk=2 l | Bread | sugar=2 tbsp'],
    ['milk / bread / 2 eggs', 'milk | bread | eggs=2'],
    ['milk, juice, bags', 'milk | juice | bags'],
    ['eggs, red and green peppers', 'eggs | red and green peppers'],
    ['leek and potato, leek and potato soup', 'leek | potato | leek and potato soup'],
    ['milk - bread - eggs', 'milk | bread | eggs'],
  ])('splits "%s" at its delimiters', (text, expectedSummary) => {
    expect(summarizeParsedItems(text)).toBe(expectedSummary);
  });

  it.each([
    ['2 eggs, half an onion', 'eggs=2 | onion=0.5'],
    ['1,5 kg potatoes, 2½ tbsp vinegar', 'potatoes=1.5 kg | vinegar=2.5 tbsp'],
    ['a dozen eggs, a couple of leeks, some rice, a few limes', 'eggs=12 | leeks=2 | rice | limes'],
    ['2 x 400g tins of tomatoes', 'tomatoes=2 can'],
    ['a 1 kg bag of rice', 'rice=1 kg'],
    ['bag of rice, pinch salt', 'rice=1 bag | salt=1 pinch'],
    ['a 12 pack of eggs, 2 packs of butter', 'eggs=12 | butter=2 pack'],
    ['2 medium-sized heads of lettuce', 'lettuce=2 head'],
    ['zest and juice of 2 limes', 'limes=2'],
    ['1 cup + 2 tbsp sugar', 'sugar=1.125 cup'],
    ['a pound cake, a pound of cake', 'pound cake=1 | cake=1 lb'],
    ['2x milk, 3eggs', 'milk=2 | eggs=3'],
    ['2 cloves garlic, 3 cloves, 4 garlic cloves', 'garlic=2 clove | cloves=3 | garlic=4 clove'],
  ])('reads the leading amounts of "%s"', (text, expectedSummary) => {
    expect(summarizeParsedItems(text)).toBe(expectedSummary);
  });

  it.each([
    ['eggs x6; milk 2l', 'eggs=6 | milk=2 l'],
    ['eggs 6 milk 2 l', 'eggs=6 | milk=2 l'],
    ['eggs x6 milk', 'eggs=6 | milk'],
    ['eggs: 6, flour - 500 g, rice (1 kg), limes-2', 'eggs=6 | flour=500 g | rice=1 kg | limes=2'],
    ['garlic, 3 cloves', 'garlic=3 clove'],
    ['eggs6 milk2l', 'eggs=6 | milk=2 l'],
    ['milk £1.20, eggs 6 2,50 €', 'milk | eggs=6'],
    ['flour 1 250 g, 2 250 g steaks', 'flour=1250 g | steaks=500 g'],
    ['pasta 500 g gluten-free, eggs 6 (free range)', 'pasta gluten-free=500 g | eggs (free range)=6'],
    ['garlic: 3 cloves', 'garlic=3 clove'],
  ])('reads the trailing amounts of "%s"', (text, expectedSummary) => {
    expect(summarizeParsedItems(text)).toBe(expectedSummary);
  });

  it.each([
    ['i have two eggs spinach feta and one and a half onions', 'eggs=2 | spinach | feta | onions=1.5'],
    ['I’ve got 2 eggs spinach feta', 'eggs=2 | spinach | feta'],
    ['eggs milk bread', 'eggs | milk | bread'],
    ['chicken eggs juice milk sugar', 'chicken | eggs | juice | milk | sugar'],
    ['eggs noodles oats milk eggs white wine', 'eggs | noodles | oats | milk | eggs | white wine'],
    ['brussels sprouts cos lettuce peanut butter butter', 'brussels sprouts | cos lettuce | peanut butter | butter'],
    ['egg noodles oat milk goats cheese', 'egg noodles | oat milk | goats cheese'],
    ['peanut butter olive oil large red onions', 'peanut butter | olive oil | large red onions'],
    ['cheddar cheese mint leaves fig jam milk jam', 'cheddar cheese | mint leaves | fig jam | milk | jam'],
    ['um there is some rice and uh about three carrots left in the fridge', 'rice | carrots=3'],
    ['can you add a can of chickpeas to my shopping list please', 'chickpeas=1 can'],
    ['two hundred and fifty grams of butter half a litre of milk', 'butter=250 g | milk=0.5 l'],
    ['two salmon potatoes two cloves of garlic', 'salmon=2 | potatoes | garlic=2 clove'],
    ['what should we make for dinner with leeks and ham', 'leeks | ham'],
    ['two eggs and half an onion', 'eggs=2 | onion=0.5'],
  ])('splits the transcript "%s"', (text, expectedSummary) => {
    expect(summarizeParsedItems(text)).toBe(expectedSummary);
  });

  it.each([
    'half and half',
    'mac & cheese',
    '2% milk',
    '7up',
    '00 flour',
    'five spice',
    '80/20 mince',
    'half fat milk',
    'A1 sauce',
    'beef, cut into 2 cm cubes',
    'three-bean salad',
    'vitamin B12',
    'M&Ms',
    'Dr. Pepper',
    'cream of tartar',
    'tuna in olive oil',
    'red and green peppers',
    'onion, peeled and chopped',
    'milk (oat, not soy)',
    'onion, roughly chopped',
    'garlic-infused olive oil',
    'breaded cod',
    'can opener',
    'toilet paper',
    'jalapeño',
    'constructor',
  ])('reads "%s" as one name, with or without an amount', (name) => {
    expect(summarizeParsedItems(name)).toBe(name);
    expect(summarizeParsedItems(`2 packs ${name}`)).toBe(`${name}=2 pack`);
    expect(summarizeParsedItems(`• ${name} 2`)).toBe(`${name}=2`);
  });

  it.each([
    ['200 g lemon ricotta', 'lemon ricotta=200 g'],
    ['lemon ricotta, rice', 'lemon ricotta | rice'],
    ['milk bread, rice', 'milk bread | rice'],
    ['6 lemon ricotta pancakes', 'lemon ricotta pancakes=6'],
    ['lemons ricotta, rice', 'lemons | ricotta | rice'],
    ['lemon ricotta ham, rice', 'lemon | ricotta | ham | rice'],
  ])('joins adjacent foods in the written text "%s" only if they can be a compound', (text, expectedSummary) => {
    expect(summarizeParsedItems(text)).toBe(expectedSummary);
  });

  it.each([
    ['a WhatsApp message', 'Could you get:\n• eggs 6\n• milk 2 l'],
    ['a copied chat message', '[07/01, 18:02] Sam: Could you get:\n• eggs 6\n• milk 2 l'],
    ['CRLF, blank lines and a byte order mark', '\ufeffShopping list\r\n\r\n6 eggs\r\n\r\n2 l milk\r\n'],
    ['a title above bullets', 'Sunday brunch\n- 6 eggs\n* 2 l milk'],
    ['a title above a blank line', 'Corner shop run\n\n6 eggs\n2 l milk'],
    ['list numbers', '1. 6 eggs\n2) 2 l milk'],
    ['list numbers on one line', '1. eggs x6 2. milk 2 l'],
    ['checkboxes', '- [ ] 6 eggs\n☑️ 2 l milk'],
    ['Markdown', '# Dinner\n---\n- **6** eggs\n- _milk_ 2 l'],
    ['a code fence', '```text\n6 eggs\n2 l milk\n```'],
    ['emoji', '🛒\n🥚 6 eggs\n2 l milk 🥛👍🏽'],
    ['section labels', 'Fridge: 6 eggs\nDairy: milk 2 l'],
    ['tab-separated columns', 'Item\tQty\tUnit\neggs\t6\t\nmilk\t2\tl'],
    ['comma-separated columns', 'Item,Qty,Unit\n"eggs",6,\n"milk",2,l'],
    ['non-breaking and zero-width spaces', '6\u00a0eggs\u200b\n2\u00a0l\u00a0milk'],
  ])('returns only the items of a list with %s', (_description, text) => {
    expect(summarizeParsedItems(text)).toBe('eggs=6 | milk=2 l');
  });

  it.each([
    ['2 zorblax, milk', 'zorblax=2 | milk'],
    ['i have eggs zorblax and milk', 'eggs | zorblax | milk'],
    ['豆腐、milk', '豆腐 | milk'],
    ['2 tins tomatoes 400g', 'tomatoes 400g=2 can'],
    ['3 eggs, 500 g', 'eggs=3 | 500 g'],
    ['milk\n- eggs', 'milk | eggs'],
    ['- milk\nzorblax\n- eggs', 'milk | zorblax | eggs'],
  ])('keeps the text of %j that it cannot interpret', (text, expectedSummary) => {
    expect(summarizeParsedItems(text)).toBe(expectedSummary);
  });

  it('leaves range and length validation to the caller', () => {
    const longName = 'z'.repeat(61);

    expect(summarizeParsedItems(`0 eggs, 10000 g rice, ${longName}`)).toBe(`eggs=0 | rice=10000 g | ${longName}`);
  });

  it.each(['', ' \n\t', ', ;', '•', 'i have'])('returns no items for %j', (text) => {
    expect(parseIngredientList(text)).toEqual([]);
  });
});
