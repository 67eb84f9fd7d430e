import { resolveTypedMeal } from './typedMeal';

function listNames(text: string) {
  return resolveTypedMeal(text).map(({ item }) => item?.name);
}

function listGrams(text: string) {
  return resolveTypedMeal(text).map(({ item }) => item && Math.round(item.grams));
}

test.each([
  ['number words', 'two hundred grams of chicken', [200]],
  ['number words with "and"', 'one hundred and twenty-five grams of rice', [125]],
  ['number words without separators', 'two eggs two toast', [100, 54]],
  ['a half after the unit', 'a cup and a half of rice', [237]],
  ['a count of eggs in an omelette', '3 egg omelette', [183]],
  ['a plural without a number', 'poached eggs on toast', [100, 27]],
  ['a count of a food whose serving is several sticks', '2 fish fingers', [56]],
  ['a name that ends in a measure', 'a sushi roll', [200]],
  ['a piece of a sliced food', 'a piece of pizza', [107]],
  ['a piece of a large item', 'a piece of roast chicken', [150]],
  ['a slice of a food that is cut in pieces', 'a slice of lasagne', [300]],
  ['another word for the package of the food', 'a bag of m&ms', [48]],
  ['a package of unknown size', 'a box of raisins', [36]],
  ['a fraction of a package', 'half a pack of biscuits', [140]],
  ['a bowl of a food of unknown density', 'a bowl of nuggets', [96]],
  ['a drink without a container', 'a coke', [355]],
  ['a volume of a drink without a volume measure', '500 ml kombucha', [500]],
  ['a pint of beer', 'half a pint of lager', [285]],
  ['a glass of a spirit', 'a glass of whisky', [50]],
  ['a double measure', 'a double rum and coke', [84, 355]],
  ['a coffee shop size', 'grande latte', [480]],
  ['a miniature size', 'fun size snickers', [20]],
  ['milk after sugar in a coffee', 'coffee with sugar and milk', [237, 4, 30]],
])('weighs %s: "%s"', (_, text, expectedGrams) => {
  expect(listGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['steak and chips', 'French fries'],
  ['salsa and chips', 'Tortilla chips'],
  ['chicken sandwich and a bag of chips', 'Crisps'],
  ['jacket potato with beans', 'Baked beans'],
  ['rice and chilli', 'Chilli con carne'],
  ['chips and a pie', 'Steak pie'],
  ['half a chicken', 'Roast chicken'],
])('resolves the ambiguous last name of "%s" to %s', (text, expectedName) => {
  expect(listNames(text).at(-1)).toBe(expectedName);
});

test.each([
  ['emoji', '🍔🍟', ['Hamburger', 'French fries']],
  ['a decorative emoji', 'a banana 🍌', ['Banana']],
  ['dictation fillers', 'um today I had a banana', ['Banana']],
  ['an omission of two words', 'burrito with no sour cream', ['Beef burrito']],
  ['an omission of two foods', 'tea, no milk or sugar', ['Tea']],
  ['an omission that changes the food', 'burger no bun', ['Beef burger patty']],
  ['a sugar-free drink', 'a coke no sugar', ['Diet cola']],
  ['the milk of a latte', 'latte with oat milk', ['Oat latte']],
  ['a spread before the bread', 'peanut butter toast', ['Toast', 'Peanut butter']],
  ['a name that starts with a unit', 'glass noodles', ['Glass noodles, cooked']],
  ['an unknown brand', 'greggs sausage roll', ['Sausage roll']],
  ['regional slang', 'a bacon sarnie', ['Bacon sandwich']],
])('resolves %s: "%s"', (_, text, expectedNames) => {
  expect(listNames(text)).toEqual(expectedNames);
});

test.each(['a mushroom pie', '200 g shrimp marinara', 'a vegan hot dog'])(
  'leaves "%s" unresolved because the nearest food is a different one',
  text => {
    expect(listNames(text)).toEqual([undefined]);
  },
);
