import {
  ALCOHOL_TERMS,
  CAFFEINE_TERMS,
  HONEY_TERMS,
  MEAT_TERMS,
  PORK_TERMS,
} from './categoryTerms';
import { YEAST_BREADS } from './grainTerms';
import type { TermSet } from './termSet';

interface OtherAllergen extends TermSet {
  /** The free-text allergies that select these terms. Each name is also a term. */
  names: string[];
}

/** Synonyms and derivatives of frequent free-text allergies. */
export const OTHER_ALLERGENS: readonly OtherAllergen[] = [
  { names: ['alcohol'], ...ALCOHOL_TERMS },
  { names: ['almond'], ingredients: 'almondmilk', products: 'marzipan, frangipane, macaron' },
  { names: ['apple'], ingredients: 'applesauce, cider' },
  { names: ['aubergine', 'eggplant'], ingredients: 'brinjal, baba ganoush, moussaka, ratatouille' },
  { names: ['avocado'], ingredients: 'guacamole' },
  { names: ['banana'], ingredients: 'banoffee', possibleProducts: 'plantain, smoothie' },
  {
    names: ['beef'],
    ingredients: 'veal, brisket, sirloin, ribeye, oxtail, tallow, pastrami, beefburger',
    possibleProducts: 'steak, burger, hamburger, cheeseburger, meatball, bolognese, gelatin',
  },
  {
    names: ['berry'],
    ingredients: 'blackberry, blueberry, cranberry, elderberry, gooseberry, raspberry, strawberry',
  },
  { names: ['buckwheat'], ingredients: 'soba, kasha' },
  { names: ['caffeine'], ...CAFFEINE_TERMS },
  { names: ['celery'], ingredients: 'celeriac', possibleProducts: 'stock, broth, bouillon' },
  {
    names: ['cheese'],
    ingredients: 'brie, cheddar, feta, gouda, halloumi, mozzarella, paneer, parmesan, ricotta',
    products: 'cheeseburger, cheesecake, lasagne, pesto, pizza, quesadilla',
  },
  { names: ['chickpea', 'garbanzo'], ingredients: 'chick pea, gram flour, hummus, falafel' },
  { names: ['chocolate', 'cocoa'], ingredients: 'cacao, brownie, mocha, nutella, ganache' },
  {
    names: ['citrus', 'citrus fruit'],
    ingredients: 'orange, lemon, lemonade, lime, grapefruit, mandarin, tangerine, clementine',
  },
  { names: ['coriander', 'cilantro'], ingredients: 'dhania', possibleProducts: 'salsa, curry' },
  {
    names: ['corn', 'maize', 'sweetcorn'],
    ingredients: `popcorn, cornmeal, cornflour, cornstarch, cornbread, cornflakes, polenta, grits,
      hominy, masa, tortilla chip, nachos`,
  },
  { names: ['courgette', 'zucchini'], ingredients: 'zoodle, ratatouille' },
  { names: ['garlic'], ingredients: 'aioli', possibleProducts: 'pesto, hummus, tzatziki, curry' },
  { names: ['gelatin', 'gelatine'], ingredients: 'aspic', possibleProducts: 'marshmallow, gummy' },
  { names: ['hazelnut'], ingredients: 'filbert, cobnut', products: 'nutella, gianduja' },
  { names: ['honey'], ...HONEY_TERMS },
  { names: ['kiwi', 'kiwifruit', 'kiwi fruit'], ingredients: 'chinese gooseberry' },
  {
    names: ['legume', 'pulse'],
    ingredients: 'bean, lentil, pea, chickpea, peanut, soy, soya, soybean, tofu, hummus, dal, dhal',
  },
  { names: ['lentil'], ingredients: 'dal, dhal, daal, dahl' },
  { names: ['lupin', 'lupine'], ingredients: 'lupini' },
  { names: ['meat'], ...MEAT_TERMS },
  { names: ['melon'], ingredients: 'watermelon, cantaloupe, honeydew' },
  { names: ['mushroom'], ingredients: 'shiitake, portobello, porcini, cremini, chanterelle' },
  { names: ['mustard'], ingredients: 'dijon', possibleProducts: 'mayonnaise, mayo, vinaigrette' },
  {
    names: ['nightshade'],
    ingredients: `tomato, potato, aubergine, eggplant, bell|sweet|red|green|hot pepper, chilli,
      chili, paprika, cayenne, jalapeno, ketchup, salsa, marinara`,
    lookAlikes: 'sweet potato',
  },
  { names: ['oat'], ingredients: 'oatmeal, oatcake, oatmilk, porridge, granola, muesli, flapjack' },
  { names: ['onion'], ingredients: 'shallot, scallion', possibleProducts: 'stock, broth, salsa' },
  { names: ['pork'], ...PORK_TERMS },
  { names: ['shrimp', 'prawn'], ingredients: 'scampi, gamba' },
  {
    names: ['sulphite', 'sulfite', 'sulphur dioxide', 'sulfur dioxide'],
    ingredients: `metabisulphite, metabisulfite, bisulphite, bisulfite,
      e220|e221|e222|e223|e224|e226|e227|e228`,
    possibleProducts: 'wine, cider, dried apricot|fruit',
  },
  { names: ['tomato'], ingredients: 'ketchup, passata, marinara, salsa, bolognese, gazpacho' },
  { names: ['yeast'], ingredients: 'marmite, vegemite', products: `${YEAST_BREADS}, beer` },
];
