/** The names that people give each allergy, by allergen id, in the syntax of TermSet. */
export const ALLERGY_NAMES = {
  milk: 'milk, dairy, diary, lactose, casein, whey, cow milk, milk|dairy protein',
  peanut: 'peanut, penut, pea|ground nut, groundnut, peanut butter',
  tree_nuts: 'tree nut, treenut',
  gluten: 'gluten, glutten, wheat, coeliac, celiac, coeliac|celiac disease',
  soy: 'soy, soya, soja, soybean, soy|soya bean',
  egg: 'egg, egg white|yolk, hen|chicken egg',
  fish: 'fish, finfish',
  shellfish: 'shellfish, shelfish, shell fish, crustacean, mollusc, mollusk',
  sesame: 'sesame, seasame, sesame|seasame seed|oil, tahini',
};

/** The names that denote two allergens each. */
export const GROUP_ALLERGY_NAMES = { nuts: 'nut, nutz', seafood: 'seafood, sea food' };
