import { buildItem } from '../../../dev/sampleData/builders';
import { buildCustomFood } from '../../domain/food/customFood';

import { foodLibraryFormat, selectCustomFoods } from './foodLibrarySlice';

const SOUP = buildCustomFood('soup', buildItem({ name: 'Soup' }));

function parseLibrary(customFoods) {
  return foodLibraryFormat.schema.parse({ customFoods, favourites: [] });
}

test('lists the other custom foods when one stored food is invalid', () => {
  const foodLibrary = parseLibrary([{ id: 'invalid', item: { name: 7 } }, SOUP]);

  expect(selectCustomFoods({ foodLibrary })).toEqual([SOUP]);
});

test.each([null, {}, { id: 7 }])('rejects the file when a custom food is %j', food => {
  expect(() => parseLibrary([food])).toThrow();
});
