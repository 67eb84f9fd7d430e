import {
  MEAT_SUBSTITUTE_BRANDS,
  MINCED_MEAT_CRUMBLES,
  RESTAURANT_FOODS,
} from './preparedFoodTerms';
import type { TermSet } from './termSet';

const GLUTEN_FREE_BASES = [
  'almond|amaranth|arrowroot|banana|bean|buckwheat|carob|cassava|chestnut|chickpea|coconut|corn',
  'flaxseed|garbanzo|gram|guar|hazelnut|konjac|lentil|linseed|lupin|maize|masa|millet|mustard|nut',
  'pea|peanut|plantain|potato|quinoa|rice|seed|sesame|sorghum|soy|soya|soybean|tapioca|teff',
].join('|');

export const YEAST_BREADS = `bread, toast, toastie, baguette, bagel, brioche, bun, challah,
  ciabatta, focaccia, sourdough, pumpernickel, naan, pita, pitta, crumpet, english muffin,
  dinner|bread|cinnamon|kaiser roll, croissant, breadstick, breadcrumb, crouton, bruschetta,
  crostini, panini, sandwich, pizza, calzone, pretzel, doughnut, donut, cheeseburger`;

export const PASTAS = `pasta, spaghetti, macaroni, mac and|n cheese, mac cheese, penne, fusilli,
  rigatoni, rotini, farfalle, linguine, fettuccine, tagliatelle, pappardelle, bucatini, ziti, orzo,
  orecchiette, lasagne, lasagna, cannelloni, ravioli, tortellini, gnocchi, vermicelli, carbonara,
  noodle, ramen, udon, chow|lo mein, couscous`;

export const SWEET_BAKED_GOODS = `cake, cupcake, cheesecake, fruitcake, shortcake, muffin, brownie,
  cookie, biscotti, shortbread, gingerbread, scone, danish, strudel, eclair, profiterole, churro,
  baklava, tiramisu, crumble, cobbler, wafer, oreo, doughnut, donut`;

export const GRAIN_LOOK_ALIKES = `${GLUTEN_FREE_BASES} flour, flour of ${GLUTEN_FREE_BASES},
  corn|maize|rice semolina, rice|glass|kelp|shirataki|zucchini|courgette noodle|vermicelli,
  chickpea|lentil|pea|rice pasta, rice|corn cake|cracker, corn|maize|spanish tortilla,
  tortilla chip, lettuce wrap, spaghetti squash, pasta|spaghetti|pizza sauce, pancake syrup,
  waffle fries, pie spice, bread and butter pickle, danish blue, cheese|feta|bacon crumble,
  cellophane|thread noodle, corn pasta, acorn|cottonseed flour, winter ; spaghetti, wafer thin,
  danish feta, common ( danish,
  ${MINCED_MEAT_CRUMBLES}`;

export const GLUTEN_TERMS: TermSet = {
  ingredients: `gluten, wheat, wholewheat, wheatgerm, wheatberry, barley, rye, spelt, kamut,
    khorasan, triticale, einkorn, emmer, farro, freekeh, durum, bulgur, bulghur, bulgar, seitan,
    atta, maida, triticum, weat, wheal, whcat, wheaten, glu ten, bar ley`,
  products: `${YEAST_BREADS}, ${PASTAS}, ${SWEET_BAKED_GOODS}, flour, wholemeal, semolina, farina,
    graham, malt, malted, panko, rusk, breaded, breading, battered, tempura, schnitzel, katsu,
    nugget, fish finger|stick, dough, pastry, filo, phyllo, pie, quiche, pasty, biscuit, cracker,
    saltine, crispbread, flatbread, cornbread, matzo, matzah, chapati, roti, paratha, lavash,
    pancake, waffle, crepe, dumpling, wonton, gyoza, potsticker, pierogi, samosa, empanada,
    egg|spring|sausage roll, burrito, quesadilla, wrap, stuffing, roux, bechamel,
    yorkshire pudding, tabbouleh, tabouli, soy|soya sauce, shoyu, teriyaki, hoisin, beer, ale,
    lager, stout, weetabix, bran flakes, scotch egg, eggs benedict, chicken kiev|parmesan|tender,
    hush puppy, crusty|fig|swiss|sweet roll, pain au chocolat, onion ring, sloppy joe, corn dog,
    tuna melt, big mac, whopper, chimichanga, fish and chips, toad in the hole, spanakopita,
    mozzarella stick, digestive, custard cream, ladyfinger, trifle, toffee pudding,
    ice cream cone, coffeecake, popover, cream puff, eggo, grape nuts, kit kat, kitkat, twix,
    hotcake, turnover, corndog, hot|lean pocket, spaghettios, popcorn|crispy chicken,
    chick n strip, mcnugget, mcmuffin, mcgriddle, mcchicken, quarter pounder, filet o fish,
    cheez it, keebler, sugar|waffle cone, shake n bake, lamington, tim tam, speculoos, biscoff`,
  possibleProducts: `oat, oatmeal, oatcake, oatflake, oatmilk, avoine, avena, hafer, porridge,
    granola, muesli, flapjack, cereal, cornflakes, corn flakes, bran, multigrain, tortilla, soba,
    batter, gravy, meatball, meatloaf, sausage, burger, hamburger, hot dog, fried chicken,
    fishcake, fritter, falafel, tart, miso, gochujang, oyster sauce, worcestershire, stir fry,
    fried rice, surimi, imitation crab, liquorice, licorice, marmite, vegemite, oat flour, roll,
    sub, fajita, taco, kebab, shawarma, alfredo, parmigiana, casserole, chowder, bisque, gumbo,
    minestrone, cream of chicken|mushroom|celery, white sauce, souffle, caesar salad, calamari,
    pilaf, poutine, black pudding, sweet and sour, kung pao, general tso, orange|sesame chicken,
    bibimbap, poke, cheerios, not gluten|wheat free, taquito, chicken strip, twizzlers, kashi,
    rice mix, whatchamacallit, ${RESTAURANT_FOODS}, ${MEAT_SUBSTITUTE_BRANDS}`,
  lookAlikes: `${GRAIN_LOOK_ALIKES}, buck wheat, rice|corn bran|malt, ginger|root beer|ale,
    tart cherry|apple, liquorice|licorice root|extract, blade|cube|eye roll`,
  exemptions: 'gluten free, gf, no|without|sans|sin gluten, free from|of gluten, flourless',
};
