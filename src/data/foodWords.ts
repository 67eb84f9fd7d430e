function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/**
 * Regional names and alternative spellings, each mapped to the words that SR28 uses, and the
 * plurals that name a different food from their singular.
 */
export const WORD_EQUIVALENTS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    aubergine: 'eggplant',
    barbeque: 'barbecue',
    bbq: 'barbecue',
    beetroot: 'beet',
    bickie: 'biscuit',
    bikkie: 'biscuit',
    breadcrumb: 'bread crumb',
    butty: 'sandwich',
    capsicum: 'bell pepper',
    catsup: 'ketchup',
    chile: 'chili',
    chilli: 'chili',
    chillies: 'chili',
    chook: 'chicken',
    cornflake: 'corn flake',
    cornflour: 'cornstarch',
    courgette: 'zucchini',
    decaf: 'decaffeinated',
    donut: 'doughnut',
    fibre: 'fiber',
    filet: 'fillet',
    filo: 'phyllo',
    flavour: 'flavor',
    flavoured: 'flavored',
    fries: 'fries',
    garbanzo: 'chickpea',
    gelatine: 'gelatin',
    greens: 'greens',
    haricot: 'navy',
    houmous: 'hummus',
    lasagne: 'lasagna',
    linseed: 'flaxseed',
    liquorice: 'licorice',
    lite: 'light',
    lowfat: 'low fat',
    mangetout: 'snow pea',
    mayo: 'mayonnaise',
    milkshake: 'milk shake',
    mince: 'ground',
    non: 'free',
    nonfat: 'fat free',
    omelette: 'omelet',
    pitta: 'pita',
    prawn: 'shrimp',
    rapeseed: 'canola',
    rocket: 'arugula',
    sanga: 'sandwich',
    sarnie: 'sandwich',
    savoury: 'savory',
    skimmed: 'skim',
    snag: 'sausage',
    soya: 'soy',
    spud: 'potato',
    swede: 'rutabaga',
    sweetcorn: 'sweet corn',
    sweets: 'candy',
    tin: 'can',
    tinned: 'canned',
    veg: 'vegetable',
    veggie: 'vegetable',
    whisky: 'whiskey',
    wholegrain: 'whole grain',
    wholemeal: 'whole wheat',
    wholewheat: 'whole wheat',
    yoghurt: 'yogurt',
  }),
);

export const STOP_WORDS = createWordSet('a an and de for in n of on or the to with');

/** Terms for cut, size, quality or packaging, which do not change what the food is. */
export const DESCRIPTOR_TERMS = createWordSet(`
  about additional any assorted baby bag baking beaten big bite blanched boiling bone boneless
  bottle bottled bought bowl box brand brewed bunch chilled chopped chunk chunky classic cleaned
  coarse coarsely cold cooking cooled cored cracked crumbled crushed cube cubed cup cut deep
  defrosted deseeded deveined diced divided drained drizzle eating extra favorite favourite fillet
  fine finely firm flaked floret floury fresh freshly garnish glass good grated ground half halved
  handful head heated homemade hot hulled iced inch jar jarred julienned jumbo kernel large leaf
  leftover lightly lukewarm mashed mature medium melted mild minced mini mixed natural one
  optional organic original oven pack package packaged packed packet pan peeled piece pitted plain
  plate portion prepared pure pureed quality quartered regular rinsed ripe roast roughly scoop
  seasoned section seeded seedless segment serving shaved shelled shredded side sifted size sized
  skinless skinned slice sliced slivered small soaked soft softened spear sprig squeezed stale
  stalk stem store strip strong style taste thawed thick thickly thin thinly toasted torn trimmed
  type unpeeled variety warm warmed washed waxy wedge whisked whole young
`);

/** Terms for a variety of a food. Another variety of the same food is still a close match. */
export const MODIFIER_TERMS = createWordSet(`
  added black brown creamy crispy crunchy dark enriched flavor flavored fortified free full golden
  green instant lean less light low lower no part purple quick red reduced salted sharp skim skin
  smoked smooth sodium spicy sweet sweetened unbleached unflavored unsalted unsweetened virgin
  white wild without yellow
`);

/** Terms that turn a food into a different one: a vegan burger is not a hamburger. */
export const DIET_TERMS = createWordSet(
  'beyond diet impossible keto meatless plant vegan vegetarian zero',
);

/** Foods or nutrients that are modifiers in "low fat", "no salt" and "sugar free". */
export const QUALIFIABLE_TERMS = createWordSet('calorie dairy fat gluten lactose salt sugar');
export const QUALIFIER_TERMS = createWordSet(
  'added free full half less low lower no reduced without',
);

/** The first segments of SR28 descriptions that name a category, as in "Fish, turbot, raw". */
export const SR28_CATEGORY_PATTERN =
  /^(?:alcoholic beverages?|beverages|candies|cereals[a-z -]*|cheese|crustaceans|desserts|fast foods?|fish|game meat|melons|mollusks|nuts|restaurant, [a-z ]+|seaweed|seeds|snacks|spices|squash, [a-z]+), /i;
