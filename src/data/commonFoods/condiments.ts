// The notation is described in ./index.ts.
export const CONDIMENTS = `
Olive oil * | pouring-liquid | extra-virgin olive oil, evoo
  - | 04053 | 1 tbsp=13.5, tsp=4.5, cup=216

Vegetable oil * | pouring-liquid | oil, cooking oil, salad oil, frying oil
  - | 04582 | 1 tbsp=14, tsp=4.5, cup=218

Rapeseed oil | pouring-liquid
  - | ~04582 | 1 tbsp=14, tsp=4.5, cup=218

Sunflower oil | pouring-liquid
  - | 04506 | 1 tbsp=13.6, tsp=4.5, cup=218

Coconut oil | pouring-liquid
  - | 04047 | 1 tbsp=13.6, tsp=4.5, cup=218

Sesame oil | pouring-liquid
  - | 04058 | 1 tbsp=13.6, tsp=4.5, cup=218

Peanut oil | pouring-liquid | groundnut oil
  - | 04042 | 1 tbsp=13.5, tsp=4.5, cup=216

Avocado oil | pouring-liquid
  - | 04581 | 1 tbsp=14, tsp=4.5, cup=218

Corn oil | pouring-liquid
  - | 04518 | 1 tbsp=13.6, tsp=4.5, cup=218

Soybean oil | pouring-liquid
  - | 04044 | 1 tbsp=13.6, tsp=4.5, cup=218

Safflower oil | pouring-liquid
  - | 04511 | 1 tbsp=13.6, tsp=4.5, cup=218

Grapeseed oil | pouring-liquid
  - | 04517 | 1 tbsp=13.6, tsp=4.5, cup=218

Flaxseed oil | pouring-liquid
  - | 42231 | 1 tbsp=13.6, cup=218

Walnut oil | pouring-liquid
  - | 04528 | 1 tbsp=13.6, tsp=4.5, cup=218

Palm oil | pouring-liquid
  - | 04055 | 1 tbsp=13.6, tsp=4.5, cup=216

Cod liver oil | pouring-liquid | fish oil
  - | 04589 | 1 tsp=4.5, tbsp=13.6, cup=218

Cooking spray | pouring-liquid | spray, nonstick spray, oil spray, nonstick cooking spray, non-stick cooking spray, vegetable oil spray, olive oil spray, vegetable cooking spray, vegetable oil cooking spray
  - | 04679 | 1 spray=0.3

Lard | butter
  - | 04002 | 1 tbsp=12.8, cup=205

Vegetable shortening | butter | shortening, crisco
  - | 04615 | 1 tbsp=12.8, cup=205

Beef dripping | butter | tallow, suet, dripping
  - | 04001 | 1 tbsp=12.8, cup=205

Duck fat | butter | goose fat
  - | 04574 | 1 tbsp=12.8, cup=205

Bacon fat | bacon | bacon grease, bacon drippings
  - | 04609 | 1 tsp=4.3

White vinegar | pouring-liquid | vinegar, distilled vinegar, rice vinegar, rice wine vinegar
  - | 02053 | 1 tbsp=14.9, tsp=5, cup=238

Cider vinegar | pouring-liquid | apple cider vinegar
  - | 02048 | 1 tbsp=14.9, tsp=5, cup=239

Balsamic vinegar | pouring-liquid | balsamic
  - | 02069 | 1 tbsp=16, tsp=5.3, cup=255

Wine vinegar | pouring-liquid | red wine vinegar, white wine vinegar, sherry vinegar
  - | 02068 | 1 tbsp=14.9, tsp=5, cup=239

Malt vinegar | pouring-liquid | | gluten
  - | ~02053 | 1 tbsp=14.9, tsp=5, cup=238

Vinaigrette | green-salad | oil and vinegar dressing, vinaigrette dressing, lemon vinaigrette
  - | 04135 | 2 tbsp=16, cup=250

Italian dressing | green-salad | salad dressing, dressing, italian salad dressing, balsamic vinaigrette, balsamic dressing
  - | 04114 | 2 tbsp=14.7, cup=235
  low-fat | 04021 | 2 tbsp=15, cup=240
  fat-free | 04636 | 2 tbsp=14, cup=231

Ranch dressing | green-salad | ranch, ranch dip, ranch salad dressing | milk, egg
  - | 04639 | 2 tbsp=15
  low-fat | 04640 | 2 tbsp=15
  fat-free | 04638 | 2 tbsp=14

Caesar dressing | green-salad | | egg, fish, milk
  - | 43015 | 2 tbsp=14.7, cup=235
  low-fat | 43021 | 2 tbsp=15, cup=240

French dressing | green-salad
  - | 04120 | 2 tbsp=16, cup=250
  low-fat | 04020 | 2 tbsp=16, cup=260

Thousand Island dressing | green-salad | thousand island, burger sauce, marie rose sauce | egg
  - | 04017 | 2 tbsp=16, cup=250

Blue cheese dressing | green-salad | | milk, egg
  - | 04539 | 2 tbsp=15, cup=245

Honey mustard dressing | green-salad | honey mustard | egg
  - | 04703 | 2 tbsp=15

Sesame dressing | green-salad | asian dressing | soy, gluten?
  - | 04016 | 2 tbsp=15, cup=245

Salad cream | green-salad | miracle whip, mayonnaise-type salad dressing | egg
  - | 04018 | 1 tbsp=14.7, cup=235

Mayonnaise * | jar | aioli, garlic mayo | egg
  - | 04025 | 1 tbsp=13.8, packet=10, cup=220
  fat-free | 42193 | 1 tbsp=16, cup=256

Light mayonnaise | jar | low-fat mayonnaise, reduced-fat mayonnaise | egg
  - | 04641 | 1 tbsp=15

Vegan mayonnaise | jar | | soy
  - | 42178 | 1 tbsp=15, cup=240

Ketchup * | tomato | tomato ketchup
  - | 11935 | 1 tbsp=17, packet=9, cup=240

Mustard | jar | yellow mustard, dijon mustard, dijon, wholegrain mustard, english mustard, prepared mustard
  - | 02046 | 1 tsp=5, cup=249

Soy sauce * | jar | shoyu, light soy sauce, dark soy sauce | gluten
  - | 16123 | 1 tbsp=16, tsp=5.3, cup=255
  low-sodium | 16424 | 1 tbsp=14.2, tsp=4.5, cup=255

Tamari | jar | gluten-free soy sauce | soy
  - | 16124 | 1 tbsp=18, tsp=6

Teriyaki sauce | jar | teriyaki, stir-fry sauce | soy, gluten
  - | 06112 | 1 tbsp=18, cup=288

Hoisin sauce | jar | hoisin, black bean sauce | soy, gluten, sesame?
  - | 06175 | 1 tbsp=16

Oyster sauce | jar | | shellfish, soy?, gluten?
  - | 06176 | 1 tbsp=18

Fish sauce | jar | nam pla
  - | 06179 | 1 tbsp=18

Worcestershire sauce | jar | worcestershire, worcester sauce | fish, gluten?
  - | 06971 | 1 tsp=5.7, tbsp=17, cup=275

Barbecue sauce | jar
  - | 06150 | 2 tbsp=17, cup=286

Brown sauce | jar | steak sauce, hp sauce | gluten?
  - | 27048 | 1 tbsp=17

Hot sauce | hot-pepper | tabasco, hot pepper sauce, tabasco sauce, buffalo sauce, peri-peri sauce, pepper sauce
  - | 06168 | 1 tsp=4.7

Sriracha | hot-pepper | sriracha sauce, chilli garlic sauce, sambal, chilli paste, harissa
  - | 06631 | 1 tsp=6.5

Chilli sauce | hot-pepper
  - | 06972 | 1 tbsp=17, packet=6, cup=273

Sweet chilli sauce | hot-pepper | duck sauce
  - | 27046 | 1 tbsp=16.5

Sweet and sour sauce | jar
  - | 27050 | 2 tbsp=17.5

Plum sauce | jar
  - | 06151 | 1 tbsp=19, cup=305

Peanut sauce | peanuts | satay sauce, peanut dressing | peanut, soy, gluten?
  - | 27059 | 2 tbsp=18

Tartare sauce | jar | tartar sauce | egg
  - | 27049 | 1 tbsp=15

Cocktail sauce | jar
  - | 27051 | 1 tbsp=15, cup=240

Horseradish | jar
  - | 02055 | 1 tsp=5, tbsp=15

Horseradish sauce | jar | | egg, milk?
  - | 27066 | 1 tsp=5.6

Wasabi | jar
  - | 27064 | 1 tsp=6.5, tbsp=20

Pesto * | herb | basil pesto, pesto sauce, green pesto | tree_nuts, milk
  - | 06626 | 2 tbsp=16, cup=252

Pasta sauce | tomato | marinara, marinara sauce, spaghetti sauce, tomato pasta sauce, tomato and basil sauce
  - | 06931 | 0.5 cup=257, jar=680
  low-sodium | 06976 | 0.5 cup=257, jar=680

Bolognese sauce | tomato | bolognese, meat sauce, ragu
  - | 23570:35 + 06931:65 | 1 cup=250

Pizza sauce | tomato
  - | 06152 | 0.25 cup=252

Enchilada sauce | tomato | taco sauce
  - | 27063 | 0.25 cup=224, can=283

White sauce | jar | bechamel, bechamel sauce | milk, gluten
  - | 06166 | 0.25 cup=250

Cheese sauce | jar | nacho cheese | milk, gluten?
  - | 06930 | 0.25 cup=252

Alfredo sauce | jar | cream sauce, carbonara sauce | egg?
  - | 01050:75 + 01032:12 + 01077:13 | 0.25 cup=245

Hollandaise sauce | jar | hollandaise, bearnaise sauce
  - | 01001:60 + 01125:28 + 09152:12 | 2 tbsp=15

Curry sauce | jar
  - | 11547:45 + 11283:30 + 01050:18 + 04582:5 + 02015:2 | 0.5 cup=245

Curry paste | jar | thai curry paste, red curry paste, green curry paste | shellfish?, fish?
  - | 11819:35 + 11215:15 + 11677:25 + 02015:10 + 04582:8 + 02047:7 | 1 tbsp=16

Gravy | jar | beef gravy, brown gravy | gluten
  - | 06116 | 0.25 cup=233, can=291

Chicken gravy | jar | turkey gravy | gluten, milk?
  - | 06119 | 0.25 cup=228

Gravy granules | jar | gravy mix | gluten, milk?, soy?
  - | 06118 | 1 tbsp=6

Cranberry sauce | jar
  - | 09081 | 2 tbsp=17, cup=277, slice=57

Salsa * | tomato | tomato salsa, pico de gallo, picante sauce
  - | 06164 | 2 tbsp=18, jar=454, cup=260

Salsa verde | tomato | green salsa
  - | 27047 | 2 tbsp=15

Guacamole | avocado | guac
  - | 09037:82 + 11529:8 + 11282:5 + 09160:4.4 + 02047:0.6 | 2 tbsp=15, cup=233

Tzatziki | cucumber | raita, yogurt sauce, yogurt dip
  - | 01293:70 + 11206:26 + 04053:3 + 11215:1 | 2 tbsp=15, cup=245

Baba ganoush | eggplant | aubergine dip
  - | 11210:76 + 12166:13 + 04053:5 + 09152:6 | 2 tbsp=15, cup=240

Queso dip | jar | cheese dip, queso | milk
  - | 27052 | 2 tbsp=15, cup=250

Bean dip | jar
  - | 27065 | 2 tbsp=18

Sour cream dip | jar | dip, onion dip, spinach dip
  - | 01056:82 + 04025:12 + 11156:5 + 02047:1 | 2 tbsp=15

Olive tapenade | olive | tapenade | fish?
  - | 09193:76 + 02054:9 + 04053:15 | 1 tbsp=15

Chimichurri | herb
  - | 11297:30 + 04053:48 + 02068:17 + 11215:5 | 1 tbsp=14

Pickle relish | jar | relish, sweet relish, sweet pickle relish
  - | 11945 | 1 tbsp=15, packet=10, cup=245

Chutney | jar | mango chutney, branston pickle
  - | 09176:50 + 19335:40 + 02048:10 | 1 tbsp=18

Capers | jar
  - | 02054 | 1 tbsp=8.6

Yeast extract | jar | marmite, vegemite | gluten
  - | 43406 | 1 tsp=6

Honey * | honey-pot | runny honey, manuka honey
  - | 19296 | 1 tbsp=21, tsp=7, packet=14, cup=339

Jam * | jar | strawberry jam, raspberry jam, preserves, fruit spread, apricot jam, apricot spread
  - | 19297 | 1 tbsp=20, cup=320, packet=14
  reduced-sugar | 43344 | 1 tbsp=20, cup=320

Jelly (fruit spread) | jar | jelly, grape jelly
  - | 19300 | 1 tbsp=21, packet=14

Marmalade | jar | orange marmalade
  - | 19303 | 1 tbsp=20, cup=320

Lemon curd | lemon
  - | 19335:42 + 09152:22 + 01123:22 + 01145:14 | 1 tbsp=20

Apple butter | jar
  - | 19294 | 1 tbsp=17, cup=282

Chocolate hazelnut spread | jar | nutella, chocolate spread, hazelnut spread | tree_nuts, milk, soy
  - | 19125 | 1 tbsp=18.5

Maple syrup * | maple-leaf
  - | 19353 | 1 tbsp=20, cup=315

Pancake syrup | honey-pot | syrup
  - | 19129 | 1 tbsp=20, cup=314
  light | 19128 | 1 tbsp=15, cup=240
  sugar-free | 43026 | 1 tbsp=15, cup=240

Golden syrup | honey-pot | corn syrup, light corn syrup, glucose syrup
  - | 19350 | 1 tbsp=22, cup=341

Agave syrup | honey-pot | agave, agave nectar
  - | 19912 | 1 tsp=6.9, cup=220

Molasses | honey-pot | treacle, black treacle
  - | 19304 | 1 tbsp=20, cup=337

Chocolate syrup | chocolate-bar | chocolate sauce
  - | 14181 | 1 tbsp=19.5, cup=300

Caramel sauce | jar | caramel, toffee sauce, butterscotch sauce | milk
  - | 19364 | 1 tbsp=20.5

Dulce de leche | jar | | milk
  - | 01225 | 1 tbsp=19
`;
