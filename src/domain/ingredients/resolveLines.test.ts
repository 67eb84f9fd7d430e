import fc from 'fast-check';

import { ingredientTextArbitrary } from '../../../test/support/ingredientText';
import { textAnalysisResponseSchema } from '../api/analyseMeal';
import { getFood } from '../catalog/catalog';

import { applyLineAmount, resolveIngredientLines, resolveLine } from './resolveLines';

function resolveItem(line: string) {
  return resolveLine(line, 'recipe').item!;
}

function resolveItems(text: string) {
  return resolveIngredientLines([text], 'recipe').map(({ item }) => item);
}

function getDescription(line: string) {
  return getFood(resolveItem(line).foodId!)?.description;
}

describe('weights', () => {
  test('reads "2 eggs" as two eggs, not 2 g', () => {
    expect(resolveItem('2 eggs')).toMatchObject({ grams: 100, portion: { quantity: 2 } });
  });

  test.each(['milk 0,5 l', '1/2 l milk', '½ litre milk'])('reads %j as 500 ml', line => {
    expect(resolveItem(line).portion).toEqual({ quantity: 500, label: 'ml' });
  });

  test.each([
    ['1 cup flour', 125],
    ['1 cup (140 g) flour', 140],
    ['1 cup plus 2 tbsp sugar', 225],
    ['1 lb 4 oz ground beef', 567],
    ['1 large onion', 150],
    ['1 onion (small)', 70],
    ['3 garlic cloves', 9],
    ['2 celery stalks', 80],
    ['2 (6 inch) flour tortillas', 54],
    ['1 cup peas (about 1 lb)', 145],
    ['6 white bread', 174],
    ['1 stick butter', 113],
    ['1 lemon, juiced', 48],
    ['2 x 400g tins chopped tomatoes', 800],
    ['4 salmon fillets (6 oz)', 680],
    ['4 salmon fillets (1 1/2 lb)', 680],
    ['1 (5 oz) can tuna, drained', 113],
    ['1 kg peeled potatoes', 1000],
    ['1 kg potatoes, peeled', 750],
  ])('weighs %j at %d g', (line, expectedGrams) => {
    expect(Math.round(resolveItem(line).grams)).toBe(expectedGrams);
  });

  test('subtracts the bones from the weight of a bone-in cut', () => {
    expect(resolveItem('1 kg bone-in chicken thighs').grams).toBeLessThan(850);
  });

  test('assumes a small amount of a seasoning that has none', () => {
    expect(resolveItem('salt, to taste').grams).toBeLessThan(2);
  });

  test('applies the amount of an unresolved line to the food that the user picks', () => {
    expect(applyLineAmount('2 cups xqzzy', resolveItem('10 g flour')).grams).toBe(250);
  });
});

describe('matches', () => {
  test.each([
    ['1 cup rice', /raw/],
    ['2 cups rice, cooked', /cooked/],
    ['200 g rice, cooked according to the packet', /raw/],
    ['1 can black beans', /canned/],
    ['1 cup milk, non-fat', /nonfat/],
    ['2 cups vegetable or chicken broth', /vegetable broth/i],
    ['2 tbsp butter or olive oil', /^Butter/],
    ['2 boneless, skinless chicken breasts', /breast/],
    ['1 cup basil (or 1 tbsp dried)', /fresh/],
  ])('matches %j to %s', (line, expectedDescription) => {
    expect(getDescription(line)).toMatch(expectedDescription);
  });

  test.each([
    '2 cups xqzzy',
    '0 g flour',
    '900 kg flour',
    '200 chicken',
    '1/0 cup flour',
    '1 200 g flour',
    '250 g',
  ])('reports %j as unresolved', line => {
    expect(resolveItems(line)).toEqual([undefined]);
  });
});

describe('pasted text', () => {
  test.each([
    ['a heading and empty lines', 'For the sauce:\n\n2 eggs\n\n200 g flour\n1.5 cups milk\n'],
    ['CRLF and a byte order mark', '\uFEFF2 eggs\r\n200 g flour\r\n1.5 cups milk'],
    ['bullets', '• 2 eggs\n- 200 g flour\n* 1.5 cups milk'],
    ['bullets on one line', '• 2 eggs • 200 g flour • 1.5 cups milk'],
    ['checkboxes', '▢ 2 eggs\n☐200 g flour\n- [ ] 1.5 cups milk'],
    ['numbering', '1. 2 eggs\n2) 200 g flour\n(3) 1.5 cups milk'],
    ['non-breaking spaces', '2\u00a0eggs\n200\u202fg flour\n1\u2009½ cups\u00a0milk'],
    ['a decimal comma', '2 eggs\n200g flour\n1,5 cups milk'],
    ['capitals', 'INGREDIENTS\n2 EGGS\n200 G FLOUR\n1.5 CUPS MILK'],
    ['amounts after the names', 'eggs 2\nflour: 200 g\nmilk - 1.5 cups'],
    ['amounts above the names', '2\neggs\n200 g\nflour\n1.5\ncups\nmilk'],
    ['amounts below the names', 'eggs\n2\nflour\n200 g\nmilk\n1.5 cups'],
    ['tab-separated columns', 'Amount\tUnit\tName\n2\t\teggs\n200\tg\tflour\n1.5\tcups\tmilk'],
    [
      'a Markdown table',
      '| Item | Amount |\n|---|---|\n| eggs | 2 |\n| **flour** | 200 g |\n| milk | 1.5 cups |',
    ],
    ['a code fence', '```csv\neggs, 2,\nflour, 200, g\nmilk, 1.5, cups\n```'],
    ['one line', '2 eggs, 200 g flour and 1.5 cups milk'],
  ])('resolves text with %s like clean text', (_variant, text) => {
    expect(resolveItems(text)).toEqual(['2 eggs', '200 g flour', '1.5 cups milk'].map(resolveItem));
  });

  test('returns schema-valid lines for arbitrary text', () => {
    fc.assert(
      fc.property(ingredientTextArbitrary, text => {
        const lines = resolveIngredientLines([text], 'recipe');
        return textAnalysisResponseSchema.shape.lines.safeParse(lines).success;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  ['1 lb hamburger', 'Beef mince, raw'],
  ['1 tbsp curry', 'Curry powder'],
  ['250 g lasagne', 'Lasagne sheets, dry'],
])('resolves the dish name in the recipe line "%s" to an ingredient', (line, expectedName) => {
  expect(resolveIngredientLines([line], 'recipe')[0]?.item?.name).toBe(expectedName);
});
