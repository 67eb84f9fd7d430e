/** The food that each emoji stands for in a typed meal. */
// prettier-ignore
export const FOOD_NAME_BY_EMOJI: Readonly<Record<string, string>> = {
  '🍎': 'apple', '🍏': 'green apple', '🍌': 'banana', '🍊': 'orange', '🍐': 'pear', '🍑': 'peach',
  '🍒': 'cherries', '🍓': 'strawberries', '🫐': 'blueberries', '🍇': 'grapes', '🍉': 'watermelon',
  '🍈': 'melon', '🍍': 'pineapple', '🥭': 'mango', '🥝': 'kiwi', '🥑': 'avocado', '🍅': 'tomato',
  '🥕': 'carrot', '🌽': 'corn on the cob', '🥦': 'broccoli', '🥒': 'cucumber', '🥔': 'potato',
  '🍠': 'sweet potato', '🥜': 'peanuts', '🍞': 'bread', '🥐': 'croissant', '🥖': 'baguette',
  '🥯': 'bagel', '🥞': 'pancakes', '🧇': 'waffle', '🧀': 'cheese', '🧈': 'butter', '🥚': 'egg',
  '🍳': 'fried egg', '🥓': 'bacon', '🥩': 'steak', '🍗': 'chicken drumstick', '🍔': 'burger',
  '🍟': 'fries', '🍕': 'pizza', '🌭': 'hot dog', '🥪': 'sandwich', '🌮': 'taco', '🌯': 'burrito',
  '🥗': 'salad', '🍝': 'spaghetti bolognese', '🍜': 'ramen', '🍛': 'curry', '🍚': 'rice',
  '🍣': 'sushi', '🥟': 'dumplings', '🍿': 'popcorn', '🍦': 'ice cream cone', '🍨': 'ice cream',
  '🍩': 'doughnut', '🍪': 'cookie', '🍰': 'cake', '🧁': 'cupcake', '🍫': 'chocolate', '🍯': 'honey',
  '🥛': 'milk', '☕': 'coffee', '🍵': 'green tea', '🧋': 'bubble tea', '🍺': 'beer', '🍷': 'wine',
};

interface ContextualName {
  /** Matches the whole name of one part of a meal. */
  namePattern: RegExp;
  /** Matches anywhere in the meal. */
  mealPattern: RegExp;
  foodName: string;
}

/** Names whose meaning depends on the rest of the meal. The first rule that matches applies. */
export const CONTEXTUAL_NAMES: readonly ContextualName[] = [
  { namePattern: /^chips$/i, mealPattern: /salsa|guac|queso/i, foodName: 'tortilla chips' },
  {
    namePattern: /^chips$/i,
    mealPattern: /(?:bag|pack|packet)s? (?:of )?chips/i,
    foodName: 'crisps',
  },
  {
    namePattern: /^chips$/i,
    mealPattern:
      /\b(?:plate|portion|medium|large|steak|burger|chicken|fish|cod|haddock|scampi|sausage|egg|pie|gammon|nugget|kebab|schnitzel|parm[ai]|gravy|curry|bean|pea)s?\b/i,
    foodName: 'fries',
  },
  {
    namePattern: /^beans$/i,
    mealPattern: /\b(?:jacket|toast|chips|sausages?|bacon|fish fingers|hash browns?|tin)\b/i,
    foodName: 'baked beans',
  },
  {
    namePattern: /^biscuits?$/i,
    mealPattern: /gravy|fried chicken|grits/i,
    foodName: 'buttermilk biscuit',
  },
  {
    namePattern: /^chilli$/i,
    mealPattern: /bowl|cup|plate|portion|rice|potato|\d{3}/i,
    foodName: 'chilli con carne',
  },
  { namePattern: /^(?:cod|haddock)$/i, mealPattern: /chips/i, foodName: 'battered fish' },
  { namePattern: /^pies?$/i, mealPattern: /sauce|chips|mash|gravy|peas/i, foodName: 'meat pie' },
  { namePattern: /^mince$/i, mealPattern: /mince/i, foodName: 'beef mince' },
  { namePattern: /^jelly$/i, mealPattern: /ice cream|custard|bowl/i, foodName: 'jelly dessert' },
  {
    namePattern: /^tomato sauce$/i,
    mealPattern: /\b(?:pie|chips|snags?|roll)\b/i,
    foodName: 'ketchup',
  },
  { namePattern: /^squash$/i, mealPattern: /glass|pint|\d ?ml\b/i, foodName: 'orange squash' },
  { namePattern: /^(?:ramen|noodles)$/i, mealPattern: /\bpack/i, foodName: 'instant noodles' },
  {
    namePattern: /^chicken$/i,
    mealPattern: /(?:half|quarter|1\/[24]) (?:of )?(?:a )?chicken/i,
    foodName: 'roast chicken',
  },
];
