import { GRAIN_LOOK_ALIKES, PASTAS, SWEET_BAKED_GOODS, YEAST_BREADS } from './grainTerms';
import { MEAT_SUBSTITUTE_BRANDS } from './preparedFoodTerms';
import { ANCHOVY_CONDIMENTS, MEATLESS_QUALIFIERS } from './seafoodTerms';
import type { TermSet } from './termSet';

const MEAT_SUBSTITUTES =
  'bean|cauliflower|chickpea|falafel|halloumi|lentil|quinoa|quorn|seitan|soy|soya|tempeh|tofu|veggie';
const MEAT_EXEMPTIONS = `meatless, meat free, no|without meat, ${MEATLESS_QUALIFIERS},
  ${MEAT_SUBSTITUTE_BRANDS}`;
const PORK_INGREDIENTS = 'pig, boar, lard, lardon, gammon, pancetta, prosciutto, guanciale, jamon';
const PORK_PRODUCTS = `pork, ham, bacon, sausage, salami, pepperoni, chorizo, mortadella, bologna,
  bratwurst, liverwurst, kielbasa, andouille, frankfurter, wiener, hot|corn dog, hotdog, banger,
  chipolata, black pudding, carnitas, chicharron, porchetta, sparerib, spare|back rib, spam,
  char siu, tonkatsu, carbonara, quiche lorraine, blt, luncheon meat, chilli|chili dog,
  supreme pizza, frank, corndog, yachtwurst, cold cut|meat, mcmuffin`;

export const PORK_TERMS: TermSet = {
  ingredients: PORK_INGREDIENTS,
  products: PORK_PRODUCTS,
  possibleProducts: 'gelatin, gelatine, meatball, meatloaf, pate',
  lookAlikes: `beef|chicken|lamb|turkey|${MEAT_SUBSTITUTES} bacon|ham|sausage|salami|pepperoni,
    beef|chicken|turkey|veggie hot dog, beef|chicken|turkey frankfurter`,
  exemptions: `pork free, halal, kosher, ${MEAT_EXEMPTIONS}`,
};

export const MEAT_TERMS: TermSet = {
  ingredients: `${PORK_INGREDIENTS}, veal, lamb, mutton, goat, venison, deer, elk, bison, rabbit,
    goose, quail, pheasant, partridge, ostrich, emu, poultry, cornish hen, liver, giblet, tripe,
    oxtail, brisket, sirloin, ribeye, tallow, suet, gelatin, gelatine, bone broth|marrow, squab,
    frog leg, kangaroo, walrus, whale, sea lion, bearded seal`,
  products: `${PORK_PRODUCTS}, meat, beef, chicken, turkey, duck, steak, mince, burger,
    beefburger, hamburger, cheeseburger, cheesesteak, big mac, whopper, meatball, meatloaf, jerky,
    biltong, pastrami, pate, haggis, bolognese, ragu, carne, goulash, stroganoff, moussaka,
    pot roast, shepherds|cottage pie, sloppy joe, doner, gyro, shawarma, kofta, schnitzel,
    bulgogi, barbacoa, buffalo|hot wing, short|prime|bbq|barbecue rib, coq au vin, mcnugget,
    mcchicken, quarter pounder, chick n strip, chili with beans, gravy, jelly dessert|crystals,
    jello, marshmallow, gummy`,
  lookAlikes: `${MEAT_SUBSTITUTES}|vegetable burger|sausage|steak|mince|meatball|bolognese|ragu|pate,
    ${MEAT_SUBSTITUTES}|vegetable kofta|shawarma|goulash|moussaka|suet, tempeh|coconut bacon,
    ${MEAT_SUBSTITUTES}|vegetable shepherds|cottage pie, mushroom stroganoff|ragu|bolognese|pate,
    fish|salmon|tuna|swordfish|cod|halibut burger|steak|pate|meat, crab|lobster|clam|coconut meat,
    burger|hamburger bun|roll|relish|sauce, hot dog bun|roll|relish, steak|duck sauce|fries,
    poultry|steak seasoning, goat cheese|milk|yogurt|yoghurt|butter, chicken|duck|goose|quail egg,
    lamb lettuce, beef tomato, mince pie, cod liver, vegetable|onion|mushroom gravy, steak cut,
    relish ; hamburger, relish ; hot dog`,
  exemptions: MEAT_EXEMPTIONS,
};

/** Brands vary, so these only may contain the allergen, but a diet without fish avoids them. */
export const FISH_CONDIMENT_TERMS: TermSet = {
  ingredients: 'garum',
  products: ANCHOVY_CONDIMENTS,
  exemptions: MEATLESS_QUALIFIERS,
};

export const HONEY_TERMS: TermSet = {
  ingredients: 'honey, honeyed, miel',
  products: 'mead, baklava',
  lookAlikes: 'honey dew',
  exemptions: 'vegan',
};

export const ADDED_SUGAR_TERMS: TermSet = {
  ingredients: `sugar, sugared, sweetened, syrup, molasses, treacle, agave, dextrose, glucose,
    fructose, sucrose, cane juice, candied, frosted, condensed milk`,
  products: `${SWEET_BAKED_GOODS}, candy, chocolate, caramel, toffee, fudge, nougat, marshmallow,
    marzipan, meringue, lollipop, gummy, jam, jelly, marmalade, nutella, frosting, icing, dessert,
    ice cream, gelato, sorbet, sherbet, sundae, custard, pudding, mousse, trifle, flapjack,
    apple|cherry|pecan|pumpkin|lime pie, milkshake, cola, coke, soda, lemonade, ginger ale|beer,
    soft|energy|sports drink, root beer, sweet tea, ketchup, barbecue|bbq sauce, teriyaki, hoisin,
    boiled sweets, ice lolly, popsicle, fruit punch|snack, tonic water, dr pepper, skittles,
    snickers, kit kat, twix, mars bar, m and m, coffeecake`,
  lookAlikes: `sugar snap|pea|apple, baking|club soda, bicarbonate of soda, soda water|bread,
    rice|corn|oat|fish|crab|salmon|potato cake, english|egg muffin, black|yorkshire|chia pudding,
    custard apple, danish blue, cake flour`,
  exemptions: `sugar free, sugarless, unsweetened, no|without sugar, no added sugar, diet, zero,
    zero sugar`,
};

export const REFINED_GRAIN_TERMS: TermSet = {
  ingredients: 'white rice|flour|bread, all purpose flour, enriched|plain|refined|bleached flour',
  products: `${YEAST_BREADS}, ${PASTAS}, ${SWEET_BAKED_GOODS}, flour, semolina, rice, risotto,
    sushi, paella, biryani, grits, cornflakes, corn flakes, panko, breaded, battered, pastry, pie,
    biscuit, cracker, pancake, waffle, crepe, dumpling, tortilla, wrap, burrito, quesadilla`,
  lookAlikes: `${GRAIN_LOOK_ALIKES}, brown|wild|black|red rice, brown basmati|jasmine rice,
    cauliflower rice, rice vinegar|wine|milk|bran, rice ; brown|wild, oat flour`,
  exemptions: 'whole wheat|grain|meal, wholewheat, wholegrain, wholemeal, sprouted, flourless',
};

export const LEAVENED_BREAD_TERMS: TermSet = {
  ingredients: 'yeast, baking powder',
  products: `${YEAST_BREADS}, cornbread, muffin, scone, pancake, waffle`,
  lookAlikes: `nutritional yeast, yeast extract, pizza sauce, pancake syrup, waffle fries,
    egg muffin, bread and butter pickle`,
  exemptions: 'unleavened, yeast free',
};

export const FRIED_TERMS: TermSet = {
  ingredients: 'deep fried',
  products: `fried, fries, chips, crisps, tempura, battered, fritter, doughnut, donut, churro,
    nugget, schnitzel, katsu, falafel, samosa, pakora, bhaji, hash brown, onion ring, tater tot,
    egg|spring roll, corn dog, nachos`,
  lookAlikes: `stir|air fry|fried, chocolate|choc|carob|butterscotch|coconut chip,
    apple|berry|fruit|peach crisp, crisp bread|lettuce|apple`,
  exemptions: 'baked, oven, air fried|fryer',
};

export const CAFFEINE_TERMS: TermSet = {
  ingredients: 'caffeine, guarana, yerba mate',
  products: `coffee, espresso, americano, latte, cappuccino, macchiato, mocha, cortado, flat white,
    cold brew, frappuccino, tiramisu, tea, chai, matcha, cola, coke, energy drink, red bull`,
  lookAlikes: 'coffee cake|creamer|whitener, tea cake|biscuit, mint|ginger|fruit|herb|rich tea',
  exemptions: `decaf, decaffeinated, caffeine free, herbal, chamomile, camomile, peppermint,
    rooibos, hibiscus`,
};

export const ALCOHOL_TERMS: TermSet = {
  ingredients: 'alcohol, alcoholic',
  products: `beer, ale, lager, stout, ipa, hard cider, wine, champagne, prosecco, cava, sherry,
    vermouth, marsala, merlot, chardonnay, sauvignon, pinot, riesling, sake, mirin, mead, vodka,
    gin, rum, whisky, whiskey, bourbon, brandy, cognac, tequila, liqueur, amaretto, margarita,
    martini, mojito, daiquiri, sangria, mimosa, negroni, pina colada, bloody mary`,
  lookAlikes: `ginger|root beer|ale, wine|sherry|champagne|alcohol vinegar, sugar alcohol,
    bourbon vanilla|biscuit, wine gum, margarita pizza`,
  exemptions: 'alcohol free, non alcoholic, nonalcoholic, virgin',
};
