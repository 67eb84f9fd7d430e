/** Foods whose recipe is unknown and commonly includes gluten, milk, egg and soy. */
export const RESTAURANT_FOODS = `fast food, restaurant, frozen|canned entree, applebees, arbys,
  burger king, carrabbas, chick fil a, cracker barrel, dennys, kfc, mcdonalds, olive garden, popeyes,
  subway, taco bell, wendys`;

export const MEAT_SUBSTITUTE_BRANDS = 'gardenburger, loma linda, morningstar, worthington';

/** Foods that are made from an allergen without being one, so their own ingredient list decides. */
export const COMPOUND_FOOD_STEMS: ReadonlySet<string> = new Set(
  'biscuit bread cake cracker dough mayonnaise noodle pancake pasta pesto pie teriyaky'.split(' '),
);

/** SR28's phrases for browned mince, which is not the dessert. */
export const MINCED_MEAT_CRUMBLES =
  'fat ; crumbles ; cooked, fat ; cooked ; crumbles, broiled crumbles';
