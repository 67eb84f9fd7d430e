import fc from 'fast-check';

import { ingredientTextArbitrary } from '../../../test/support/ingredientText';

import { parseRecipeText } from './recipeText';

const INGREDIENT_LINES = ['2 eggs', '200 g flour'];

test.each([
  [
    'headings',
    'Pancakes\nServes 4\n\nIngredients\n2 eggs\n200 g flour\n\nMethod\n1. Whisk 2 eggs into the flour.\n2. Fry in a pan.',
  ],
  [
    'no headings',
    'Pancakes (serves 4)\n2 eggs\n200 g flour\nWhisk 2 eggs into the flour.\nFry in a pan.',
  ],
  [
    'Markdown',
    '# Pancakes\n**4 servings**\n## Ingredients\n- 2 eggs\n- 200 g flour\n## Directions\nWhisk 2 eggs into the flour.\n\nFry in a pan.',
  ],
  [
    'the controls of a recipe site',
    'Jump to Recipe\r\nPancakes\r\nOur favourite breakfast!\r\nPrep Time:\r\n10 mins\r\nServings:\r\n4\r\nIngredients\r\n1x 2x 3x\r\n▢\r\n2 eggs\r\n▢\r\n200 g flour\r\nInstructions\r\nStep 1\r\nWhisk 2 eggs into the flour.\r\nStep 2\r\nFry in a pan.\r\nNutrition Facts\r\n9 g protein',
  ],
])('reads the title, servings, ingredients and method of a page with %s', (_variant, text) => {
  expect(parseRecipeText(text)).toEqual({
    title: 'Pancakes',
    servings: 4,
    ingredientLines: INGREDIENT_LINES,
    instructions: 'Whisk 2 eggs into the flour.\nFry in a pan.',
  });
});

test('leaves the title and servings undefined for a bare list', () => {
  expect(parseRecipeText(INGREDIENT_LINES.join('\n'))).toEqual({
    ingredientLines: INGREDIENT_LINES,
    instructions: '',
  });
});

test.each(['olive oil\n2 eggs\n200 g flour', 'olive oil\n\n2 eggs\n\n200 g flour'])(
  'keeps a first ingredient without an amount in %j',
  text => {
    expect(parseRecipeText(text).ingredientLines).toEqual(['olive oil', ...INGREDIENT_LINES]);
  },
);

test.each([
  'nutritional yeast',
  '2 portions of rice',
  '4 minute steaks',
  'stir fry vegetables, 300 g',
])('keeps the ingredient %j, which resembles other parts of a page', line => {
  expect(parseRecipeText(`2 eggs\n${line}`).ingredientLines).toEqual(['2 eggs', line]);
});

test('omits a list of equipment from the ingredients', () => {
  expect(parseRecipeText('2 eggs\n200 g flour\nEquipment\n1 pan').ingredientLines).toEqual(
    INGREDIENT_LINES,
  );
});

test('returns no empty ingredient line for arbitrary text', () => {
  fc.assert(
    fc.property(
      ingredientTextArbitrary,
      text => !parseRecipeText(text).ingredientLines.includes(''),
    ),
    { seed: 1, numRuns: 500 },
  );
});
