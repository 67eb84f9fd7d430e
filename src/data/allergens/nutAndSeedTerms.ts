import { MEAT_SUBSTITUTE_BRANDS, RESTAURANT_FOODS } from './preparedFoodTerms';
import type { TermSet } from './termSet';

const NUT_LOOK_ALIKES = `tiger|kola|cola|corn|soy|soya|grape|dough|coco|ginger nut,
  butter nut squash, nut meg`;
const OTHER_LECITHIN_SOURCES = 'sunflower|rapeseed|canola|egg';
const NUT_EXEMPTIONS = 'nut free, no|without nuts, free from|of nuts';

export const PEANUT_TERMS: TermSet = {
  ingredients: `peanut, groundnut, monkey|beer nut, goober, arachis, penut, peanul, pea nut`,
  products: `satay, sate, pb, pbj, kung pao|po, pad thai, gado gado, kare kare, massaman, maafe,
    bamba, snickers, reeses, nutter butter, butterfinger, baby ruth, oh henry, goodbar,
    avenue candy, whatchamacallit, chunky|payday bar, cracker jack`,
  possibleProducts: `nut, trail|bombay mix, granola, muesli, brittle, nougat, mole, suya,
    protein|energy|cereal|candy bar, dan dan, not nut|peanut free`,
  lookAlikes: `${NUT_LOOK_ALIKES},
    tree|pine|brazil|cashew|macadamia|pecan|pistachio|hazel|hickory|pili|shea nut`,
  exemptions: `peanut free, no|without peanuts, free from|of peanuts, ${NUT_EXEMPTIONS}`,
};

export const TREE_NUT_TERMS: TermSet = {
  ingredients: `nut, tree|pine|brazil nut, treenut, almond, almondmilk, cashew, cashewmilk,
    cashewnut, chestnut, filbert, hazelnut, cobnut, macadamia, pecan, pistachio, walnut, beechnut,
    pine seed|kernel, pinenut, pignoli, pinon, brazilnut, hickorynut, hazlenut, pistacio, aimond,
    al mond, ca shew, pista chio`,
  products: `marzipan, frangipane, praline, gianduja, nutella, nougat, turron, baklava, amaretti,
    macaron, bakewell, pesto, romesco, dukkah, muhammara, waldorf, orgeat, heath bar|bites,
    bit o honey, toblerone, ferrero rocher, financier, friand`,
  possibleProducts: `nutty, granola, muesli, trail mix, protein|energy|cereal|candy bar, brownie,
    biscotti, macaroon, amaretto, fruitcake, fruit|carrot|christmas cake, banana bread, stollen,
    brittle, korma, pasanda, butter chicken, tikka masala, mole, mortadella, vegan cheese,
    not nut free, not tree nut free`,
  lookAlikes: `${NUT_LOOK_ALIKES}, monkey|shea nut, water chestnut, chestnut mushroom`,
  exemptions: `tree nut free, ${NUT_EXEMPTIONS}`,
};

export const SESAME_TERMS: TermSet = {
  ingredients: `sesame, sesamum, benne, gingelly, tahini, tahina, tehina, gomasio, gomashio,
    seasame, sesarne, se same, sesa me`,
  products: `hummus, houmous, hummous, humous, halva, halvah, baba ganoush|ghanoush|ghanouj,
    moutabal, zaatar, zatar, dukkah, furikake, shichimi, simit, everything bagel, big mac, whopper`,
  possibleProducts: `falafel, shawarma, sushi, california roll, poke, bibimbap, bulgogi, japchae,
    teriyaki, hoisin, stir fry, gyoza, prawn toast, seaweed salad, bagel, breadstick,
    burger|hamburger bun, seeded|multigrain bread|roll|bun|cracker, hamburger, cheeseburger, ramen,
    not sesame free`,
  exemptions: 'sesame free, no|without sesame, free from|of sesame',
  lookAlikes: `sushi rice|vinegar|nori|ginger`,
};

export const SOY_TERMS: TermSet = {
  ingredients: `soy, soya, soybean, soyabean, soymilk, soynut, edamame, tofu,
    bean curd, tempeh, natto, okara, yuba, kinako, tvp, textured vegetable protein`,
  products: `miso, tamari, shoyu, teriyaki, hoisin, ponzu, gochujang, doenjang, doubanjiang, kecap,
    black bean sauce, liquid aminos, yakitori, sukiyaki, bulgogi, chow|lo mein, kung pao`,
  possibleProducts: `hydrolysed|hydrolyzed vegetable|plant protein, stir fry, fried rice, ramen,
    sushi, poke, gyoza, potsticker, spring|egg roll, pad thai, satay, oyster sauce, margarine,
    veggie|vegan|vegetarian burger|sausage|mince, meatless, protein bar, marinade, lecithin,
    meat free, general tso, orange|sesame chicken, sweet and sour, hot and sour soup, bibimbap,
    dumpling, wonton, peanut sauce, not soy|soya free, infant|child|toddler formula,
    formulated bar, ${RESTAURANT_FOODS}, ${MEAT_SUBSTITUTE_BRANDS}`,
  lookAlikes: `${OTHER_LECITHIN_SOURCES} lecithin, lecithin (|from|of ${OTHER_LECITHIN_SOURCES},
    hydrolysed|hydrolyzed vegetable|plant protein ( wheat|maize|corn ),
    sushi rice|vinegar|nori|ginger, lecithin ( from ${OTHER_LECITHIN_SOURCES}`,
  exemptions: 'soy|soya free, no|without soy|soya, free from|of soy|soya',
};
