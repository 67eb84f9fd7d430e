// Invented products in the format of the Open Food Facts export.

export const SAMPLE_RECORDS = {
  peanutButter: {
    code: '0036000291452',
    product_name: 'Crunchy peanut butter',
    brands: 'Harvest Table',
    quantity: '16 oz (454 g)',
    serving_size: '2 tbsp (32 g)',
    categories_tags: ['en:spreads', 'en:peanut-butters'],
    countries_tags: ['en:united-states'],
    ingredients_text: 'Roasted _peanuts_ (97%), peanut oil, sea salt.',
    allergens_tags: ['en:peanuts'],
    traces_tags: ['en:nuts', 'en:sesame-seeds'],
    nutriments: {
      'energy-kcal_100g': 600,
      proteins_100g: 25,
      carbohydrates_100g: 16,
      fat_100g: 50,
      fiber_100g: 7,
      sugars_100g: 5,
      sodium_100g: 0.34,
      'saturated-fat_100g': 8,
      iron_100g: 0.0019,
      magnesium_100g: 0.16,
      potassium_100g: 0.65,
    },
  },
  yogurt: {
    code: '2001000000029',
    product_name: 'Greek yogurt with honey',
    brands: 'Meadow Lane',
    quantity: '4 x 150 g',
    categories_tags: ['en:dairies', 'en:yogurts'],
    countries_tags: ['en:united-kingdom'],
    ingredients_text: 'Strained yogurt (_milk_), honey (8%), live cultures.',
    allergens_tags: ['en:milk'],
    nutrition: {
      aggregated_set: {
        per: '100g',
        preparation: 'as_sold',
        nutrients: {
          'energy-kcal': { value: 96, unit: 'kcal' },
          proteins: { value: 8.5, unit: 'g' },
          carbohydrates: { value: 11, unit: 'g' },
          fat: { value: 2, unit: 'g' },
          calcium: { value: 0.11, unit: 'g' },
        },
      },
    },
  },
  readyMeal: {
    code: '2001000000036',
    product_name:
      'Slow-cooked chicken and king prawn laksa with wholewheat noodles and toasted sesame',
    brands: 'The Long Table Family Kitchen Company',
    quantity: '1,2 kg',
    serving_size: '1/2 tray (600 g)',
    categories_tags: ['en:meals', 'en:noodles'],
    countries_tags: ['en:united-kingdom'],
    ingredients_text:
      'Cooked noodles (water, wholemeal _wheat_ flour, _egg_), coconut milk, chicken thigh (16%), king _prawns_ (8%), bean sprouts, _celery_, red pepper, _soya_ sauce, _fish_ sauce, lemongrass, ginger, garlic, toasted _sesame_ seeds, lime leaf, turmeric, chilli.',
    allergens_tags: ['en:gluten', 'en:eggs', 'en:crustaceans', 'en:celery', 'en:soybeans'],
    traces_tags: ['en:peanuts', 'en:mustard'],
    nutriments: { 'energy-kj_100g': 753, proteins_100g: 9, carbohydrates_100g: 17, fat_100g: 8.4 },
  },
  tonicWater: {
    code: '04252614',
    product_name: 'Tonic water',
    brands: 'Cedar Spring',
    quantity: '330 ml',
    categories_tags: ['en:beverages', 'en:waters'],
    countries_tags: ['en:united-states'],
    ingredients_text: 'Carbonated water, sugar, citric acid, quinine.',
    nutriments: {
      'energy-kcal_100g': 34,
      proteins_100g: 0,
      carbohydrates_100g: 8.5,
      fat_100g: 0,
      sugars_100g: 8.5,
    },
  },
  sparseLabel: {
    code: '20010058',
    product_name: 'Seeded roll',
    nutriments: { 'energy-kcal_serving': 210 },
  },
  waterMultipack: {
    code: '2001000000067',
    product_name: 'Natural spring water',
    brands: 'Cedar Spring',
    quantity: '24 x 16.9 fl oz',
    categories_tags: ['en:beverages', 'en:waters', 'en:spring-waters'],
    countries_tags: ['en:united-states'],
  },
  waterJug: {
    code: '2001000000074',
    product_name: 'Purified drinking water',
    brands: 'Cedar Spring',
    quantity: '1 gal',
    categories_tags: ['en:beverages', 'en:waters'],
    countries_tags: ['en:united-states'],
  },
  waterOfUnknownSize: {
    code: '2001000000081',
    product_name: 'Sparkling mineral water',
    categories_tags: ['en:beverages', 'en:waters', 'en:carbonated-waters'],
    countries_tags: ['en:france'],
  },
};

/** A valid EAN-13 that no sample record has. */
export const UNKNOWN_BARCODE = '2001000000098';
