// The notation is described in ./index.ts.
export const DISHES = `
Cheese pizza * | pizza | pizza, margherita pizza, margherita | gluten, milk
  - | 21299 | 2 slice=107, small=440, medium=630, large=853

Pepperoni pizza * | pizza | | gluten, milk
  - | 21302 | 2 slice=111, small=460, medium=660, large=895

Thin-crust pizza | pizza | thin-crust cheese pizza | gluten, milk
  - | 21301 | 2 slice=76, small=300, medium=430, large=590

Deep-pan pizza | pizza | deep dish pizza, thick-crust pizza | gluten, milk
  - | 21300 | 2 slice=115, small=470, medium=680, large=922

Stuffed-crust pizza | pizza | | gluten, milk
  - | 21511 | 2 slice=117, small=480, medium=690, large=937

Sausage pizza | pizza | meat pizza, meat feast pizza | gluten, milk
  - | 21484 | 2 slice=116, small=480, medium=690, large=932

Supreme pizza | pizza | | gluten, milk
  - | 21304 | 2 slice=136, small=550, medium=800, large=1090

Vegetable pizza | pizza | mushroom pizza, vegetarian pizza | gluten, milk
  - | 21299:107 + 11334:10 + 11261:10 + 11283:8 | 2 slice=135, small=550, medium=790, large=1080

Hawaiian pizza | pizza | ham and pineapple pizza | gluten, milk
  - | 21299:107 + 07029:12 + 09354:14 | 2 slice=133, small=540, medium=780, large=1060

Chicken pizza | pizza | barbecue chicken pizza | gluten, milk
  - | 21299:107 + 05064:20 | 2 slice=127, small=520, medium=750, large=1020

Frozen pizza | pizza | | gluten, milk
  - | 21224 | 2 slice=75, pizza=450

Calzone | pizza | | gluten, milk
  - | ~21484 | 1 calzone=300

Hamburger * | hamburger | burger, beef burger, beefburger | gluten, sesame?, milk?, egg?, soy?
  - | 21202 | 1 piece=171

Cheeseburger * | hamburger | cheese burger | gluten, milk, sesame?, egg?, soy?
  - | 21398 | 1 piece=199

Double cheeseburger | hamburger | | gluten, milk, sesame?, egg?, soy?
  - | 21396 | 1 piece=280

Bacon cheeseburger | hamburger | bacon burger | gluten, milk, sesame?, egg?, soy?
  - | 21097 | 1 piece=211

Big Mac burger | hamburger | big mac | gluten, milk, egg, sesame, soy?
  - | 21237 | 1 piece=219

Quarter Pounder cheeseburger | hamburger | quarter pounder, quarter pounder with cheese | gluten, milk, sesame
  - | 21235 | 1 piece=199

Whopper burger | hamburger | whopper | gluten, egg, sesame
  - | 21252 | 1 piece=291

Crispy chicken burger | hamburger | chicken burger, fried chicken sandwich, crispy chicken sandwich | gluten, egg, milk?, sesame?
  - | 21230 | 1 sandwich=152

Grilled chicken burger | hamburger | grilled chicken sandwich | gluten, egg?, sesame?
  - | 21490 | 1 sandwich=230

Fish burger | hamburger | fish sandwich, filet-o-fish | gluten, fish, egg, milk?
  - | 21105 | 1 sandwich=220

Veggie burger | hamburger | vegan burger, vegetarian burger | soy, gluten
  - | 18350:55 + 16147:100 + 11252:15 + 11529:25 + 11935:15 | 1 piece=210

Sloppy joe | hamburger | | gluten, sesame?
  - | 18350:44 + 23570:75 + 11549:45 + 11935:15 | 1 sandwich=179

Pulled pork sandwich | hamburger | | gluten, sesame?
  - | 18350:55 + 22972:125 | 1 sandwich=180

Hot dog * | hot-dog | hotdog | gluten, sesame?, milk?, soy?
  - | 21118 | 1 sandwich=98

Chilli dog | hot-dog | | gluten, sesame?, milk?, soy?
  - | 21119 | 1 sandwich=114

Corn dog | hot-dog | | gluten, egg, milk?
  - | 22973 | 1 piece=78

Ham sandwich * | sandwich
  - | 18069:58 + 07029:56 + 01001:7 | 1 sandwich=121

Ham and cheese sandwich | sandwich | ham and cheese toastie, croque monsieur, ham and cheese panini
  - | 18069:58 + 07029:56 + 01009:21 + 01001:5 | 1 sandwich=140

Cheese sandwich | sandwich | cheese and tomato sandwich, cheese and pickle sandwich
  - | 18069:58 + 01009:42 + 01001:7 | 1 sandwich=107

Grilled cheese sandwich | sandwich | grilled cheese, cheese toastie, toastie, cheese on toast, panini
  - | 18070:54 + 01009:42 + 01001:10 | 1 sandwich=106

Turkey sandwich * | sandwich | sandwich, turkey sub
  - | 18075:64 + 07081:64 + 11253:10 + 11529:30 + 04025:9 | 1 sandwich=177

Chicken sandwich | sandwich | chicken salad sandwich, chicken mayo sandwich
  - | 18069:58 + 05064:70 + 11253:10 + 04025:14 | 1 sandwich=152

Tuna sandwich | sandwich | tuna mayo sandwich, tuna salad sandwich | egg
  - | 18069:58 + 15128:100 | 1 sandwich=158

Tuna melt | sandwich | | egg
  - | 18070:54 + 15128:100 + 01009:28 | 1 sandwich=182

Egg sandwich | sandwich | egg mayo sandwich, egg salad sandwich, egg and cress sandwich
  - | 18069:58 + 01129:75 + 04025:14 | 1 sandwich=147

BLT sandwich | sandwich | blt
  - | 18070:54 + 10862:30 + 11252:15 + 11529:40 + 04025:14 | 1 sandwich=153

Bacon sandwich | sandwich | bacon butty, bacon roll
  - | 18069:70 + 10862:35 + 01001:5 | 1 sandwich=110

Sausage sandwich | sandwich | sausage sizzle
  - | 18069:58 + 07064:90 + 01001:5 | 1 sandwich=153

Club sandwich | sandwich
  - | 18070:80 + 05220:60 + 10862:23 + 11252:15 + 11529:40 + 04025:18 | 1 sandwich=236

Peanut butter and jam sandwich | sandwich | peanut butter and jelly sandwich, peanut butter and jelly, pbj, pb&j
  - | 18069:58 + 16098:32 + 19297:20 | 1 sandwich=110

Peanut butter sandwich | sandwich
  - | 18069:58 + 16098:32 | 1 sandwich=90

Jam sandwich | sandwich
  - | 18069:58 + 19297:20 + 01001:7 | 1 sandwich=85

Reuben sandwich | sandwich | reuben
  - | 18060:64 + 13347:85 + 01040:28 + 11439:35 + 04017:20 | 1 sandwich=232

Roast beef sandwich | sandwich | beef sandwich | gluten
  - | 21121 | 1 sandwich=149

Cheesesteak sandwich | sandwich | philly cheesesteak, cheesesteak, steak sandwich | gluten, milk
  - | 21160 | 1 sandwich=201

Italian sub with cold meats | sandwich | italian sub, sub, submarine sandwich, hoagie | gluten, milk?
  - | 21124 | 1 sandwich=196

Meatball sub | sandwich | meatball sandwich | gluten, milk, egg?
  - | 21158 | 1 sandwich=209

Bacon and egg muffin | sandwich | egg mcmuffin, breakfast sandwich, egg muffin, bacon and egg roll, bacon egg and cheese | gluten, milk
  - | 21021 | 1 sandwich=126

Sausage and egg muffin | sandwich | sausage mcmuffin, sausage muffin | gluten, milk
  - | 21022 | 1 piece=165

Sausage biscuit | sandwich | | milk
  - | 18016:70 + 07064:45 | 1 sandwich=115

Ham and cheese croissant | croissant
  - | 18239:57 + 07029:28 + 01040:21 | 1 piece=106

Avocado toast | avocado | avocado on toast, smashed avocado on toast
  - | 18030:45 + 09037:70 | 1 slice=115

Beans on toast | beans
  - | 18070:54 + 16006:200 + 01001:7 | 1 serving=261

Bruschetta | baguette-bread
  - | 18030:22 + 11529:30 + 04053:4 | 2 piece=56

Chicken wrap | burrito | grilled chicken wrap, chicken caesar wrap | gluten, milk, egg, fish?
  - | 21518 | 1 wrap=190

Falafel wrap | burrito
  - | 18364:64 + 16138:68 + 16158:30 + 11529:30 + 11253:15 | 1 wrap=207

Vegetable wrap | burrito | hummus wrap
  - | 28295:64 + 16158:45 + 11821:40 + 11205:30 + 11457:15 | 1 wrap=194

Beef burrito | burrito | burrito, beef and bean burrito | gluten, milk
  - | 21064 | 1 burrito=240

Bean and cheese burrito | burrito | bean burrito, veggie burrito | gluten, milk
  - | 21061 | 1 burrito=185

Chicken burrito | burrito
  - | 18364:90 + 05098:90 + 20045:90 + 16015:60 + 01009:25 + 06164:35 | 1 burrito=390

Breakfast burrito with sausage | burrito | breakfast burrito | gluten, milk, egg
  - | 21519 | 1 burrito=170

Chicken burrito bowl | burrito | burrito bowl, chipotle bowl, chipotle burrito bowl
  - | 05098:110 + 20045:150 + 16015:90 + 01009:25 + 06164:50 + 11251:25 | 1 bowl=450

Chicken fajitas | burrito | fajitas
  - | 18364:40 + 05064:50 + 11921:30 + 11286:15 | 2 fajita=135

Beef fajitas | burrito | steak fajitas
  - | 18364:40 + 23214:50 + 11921:30 + 11286:15 | 2 fajita=135

Cheese enchilada | burrito | enchilada | milk, gluten?
  - | 36050 | 2 enchilada=120

Chicken enchilada | burrito
  - | 18363:26 + 05013:45 + 27063:45 + 01009:15 | 2 enchilada=131

Beef chimichanga | burrito | chimichanga | gluten, milk
  - | 21064:93 + 04582:7 | 1 piece=180

Chilaquiles | shallow-pan-of-food
  - | 19056:24 + 27047:52 + 01228:9 + 01056:5 + 01132:10 | 1 plate=280, cup=200

Huevos rancheros | cooking
  - | 01128:92 + 18363:48 + 06164:70 + 16103:70 + 01228:15 | 1 plate=295

Beef taco * | taco | taco | milk, gluten?
  - | 21082 | 2 taco=69

Soft beef taco | taco | soft taco | milk, gluten
  - | 21486 | 2 taco=102

Chicken taco | taco | | milk, gluten
  - | 21487 | 2 taco=98

Fish taco | taco
  - | 18363:26 + 36033:55 + 11109:20 + 01056:12 | 2 taco=113

Beef taco salad | taco | taco salad | milk, gluten?
  - | 21083 | 1.5 cup=132

Cheese quesadilla | taco | quesadilla | gluten, milk
  - | 36052 | 1 quesadilla=194

Chicken quesadilla | taco | | gluten, milk
  - | 21488 | 1 quesadilla=180

Nachos with cheese | taco | nachos | milk
  - | 21078 | 1 serving=150, cup=80, plate=300

Loaded beef nachos | taco | loaded nachos | milk
  - | 21080 | 1 serving=222, cup=80, plate=300

Chicken taquitos | taco | taquitos, flautas | gluten, milk
  - | 32006 | 3 piece=42

Pork tamale | tamale | tamale
  - | 36412 | 1 piece=142

Cheese pupusa | flatbread | pupusa
  - | 36409 | 1 piece=117

Beef empanada | dumpling | empanada | gluten, egg?
  - | 36403 | 1 piece=89

Lamb doner kebab | stuffed-flatbread | doner kebab, kebab, gyro, doner
  - | 18041:85 + 17225:140 + 11252:30 + 11529:35 + 01116:30 | 1 kebab=320

Chicken shawarma | stuffed-flatbread | shawarma, chicken kebab, chicken gyro | sesame?, milk?
  - | 18041:85 + 05098:120 + 11252:25 + 11529:35 + 04025:15 | 1 wrap=280

Chicken skewer | stuffed-flatbread | chicken souvlaki, souvlaki, shish kebab
  - | 05747:92 + 04053:4 + 09152:4 | 2 skewer=70

Lamb kofta | stuffed-flatbread | kofta, kofte | gluten?
  - | 17225:90 + 11283:10 | 2 skewer=60

Chicken satay | stuffed-flatbread | satay
  - | 05098:80 + 27059:20 | 4 skewer=35

Spaghetti bolognese * | spaghetti | spaghetti with meat sauce, spag bol, pasta bolognese | gluten
  - | 20121:220 + 23570:70 + 06931:130 | 1 plate=420, cup=250

Spaghetti and meatballs | spaghetti | | gluten, egg?, milk?
  - | 36038 | 1 plate=400, cup=250

Pasta with tomato sauce | spaghetti | tomato pasta, spaghetti marinara, pasta pomodoro, penne arrabbiata | gluten
  - | 36046 | 1 plate=350, cup=250

Spaghetti carbonara | spaghetti | carbonara, pasta carbonara | gluten
  - | 20121:230 + 10862:30 + 01123:45 + 01032:20 | 1 plate=325, cup=200

Fettuccine Alfredo | spaghetti | pasta alfredo | gluten
  - | 20121:220 + 01053:55 + 01032:20 + 01001:10 | 1 plate=305, cup=220

Chicken Alfredo | spaghetti | chicken pasta | gluten
  - | 20121:200 + 05064:85 + 01053:50 + 01032:15 | 1 plate=350, cup=220

Pesto pasta | spaghetti | | gluten
  - | 20121:230 + 06626:45 | 1 plate=275, cup=170

Chicken pesto pasta | spaghetti | | gluten
  - | 20121:200 + 05064:85 + 06626:40 | 1 plate=325, cup=170

Tuna pasta bake | spaghetti | tuna pasta, tuna casserole, tuna noodle casserole | gluten
  - | 20121:170 + 15121:60 + 06166:90 + 01009:25 | 1 plate=345, cup=230

Pasta bake | spaghetti | baked ziti | gluten
  - | 20121:190 + 06931:120 + 01026:40 | 1 plate=350, cup=240

Pasta salad | spaghetti | | gluten
  - | 20121:120 + 11529:25 + 11205:20 + 04114:25 | 1 cup=190

Macaroni salad | spaghetti | | gluten
  - | 20121:130 + 04025:28 + 11143:20 | 1 cup=178

Macaroni cheese * | spaghetti | mac and cheese, macaroni and cheese | gluten, milk
  - | 32005 | 1 cup=189

Beef lasagne * | spaghetti | lasagne, meat lasagne | gluten, milk, egg
  - | 36041 | 1 piece=300

Vegetable lasagne | spaghetti | | gluten, milk, egg
  - | 22956 | 1 piece=280, cup=226

Cheese ravioli | spaghetti | ravioli | gluten, milk, egg
  - | 36055 | 1 plate=280, cup=250

Mushroom risotto | shallow-pan-of-food | risotto
  - | 20053:210 + 11261:60 + 06700:50 + 01032:15 + 01001:12 | 1 plate=347, cup=230

Chicken parmesan | poultry-leg | chicken parmigiana, chicken parm, chicken parmi, chicken parma | gluten, milk, egg
  - | 36059 | 1 piece=250

Aubergine parmigiana | eggplant | eggplant parmesan | egg?
  - | 11210:130 + 06931:70 + 01026:35 + 18079:15 + 04053:12 | 1 piece=262

Fried rice * | takeout-box | egg fried rice, vegetable fried rice | egg, soy, gluten, sesame?
  - | 36602 | 1.5 cup=137

Chicken fried rice | takeout-box | special fried rice | egg, soy, gluten, sesame?
  - | 36602:80 + 05013:20 | 1.5 cup=150

Prawn fried rice | takeout-box | | egg, soy, gluten, sesame?
  - | 36602:80 + 15271:20 | 1.5 cup=150

Chicken chow mein | takeout-box | chow mein, chicken lo mein, chicken noodles | soy, gluten, egg?, sesame?
  - | 36625:80 + 05013:20 | 2 cup=150

Vegetable lo mein | takeout-box | lo mein, stir-fried noodles, vegetable chow mein, yakisoba | soy, gluten, egg?, sesame?
  - | 36625 | 2 cup=136

Chicken stir-fry * | takeout-box | stir-fry, chicken and vegetables | soy, gluten, sesame?
  - | 36626 | 1.5 cup=153

Beef stir-fry | takeout-box | beef and broccoli, beef and vegetables | soy, gluten, sesame?
  - | 36603 | 1.5 cup=160

Prawn stir-fry | takeout-box | shrimp and vegetables | soy, gluten, sesame?
  - | 36620 | 1.5 cup=160

Vegetable stir-fry | takeout-box | stir-fried vegetables | soy, gluten, sesame?
  - | 11091:35 + 11823:25 + 11301:20 + 11125:12 + 16123:4 + 04582:4 | 1.5 cup=160

Tofu stir-fry | takeout-box | | soy, gluten, sesame?
  - | 16426:40 + 11091:30 + 11823:22 + 16123:4 + 04582:4 | 1.5 cup=180

Sweet and sour chicken | takeout-box | | gluten, egg, soy?
  - | 36621 | 250 g, cup=160

Sweet and sour pork | takeout-box | | gluten, egg, soy?
  - | 36622 | 250 g, cup=160

Kung pao chicken | takeout-box | kung po chicken | peanut, soy, gluten
  - | 36619 | 280 g, cup=160

General Tso's chicken | takeout-box | | soy, gluten, egg, sesame?
  - | 36618 | 250 g, cup=160

Orange chicken | takeout-box | | soy, gluten, egg, sesame?
  - | 36629 | 250 g, cup=160

Sesame chicken | takeout-box | | soy, gluten, egg
  - | 36633 | 250 g, cup=160

Lemon chicken | takeout-box | | gluten, egg, soy?
  - | 36617 | 250 g, cup=160

Teriyaki chicken | takeout-box | | soy, gluten, sesame?
  - | 05098:85 + 06112:15 | 180 g, cup=160

Teriyaki salmon | fish | | soy, gluten, sesame?
  - | 15237:85 + 06112:15 | 1 fillet=155

Chicken rice bowl | takeout-box | teriyaki bowl, rice bowl, teriyaki chicken bowl | soy, gluten, sesame?
  - | 22958 | 1 bowl=340

Pad thai | takeout-box | chicken pad thai | shellfish?, soy?
  - | 20134:190 + 05013:60 + 01132:40 + 11043:30 + 16390:14 + 04582:14 + 06179:10 + 19334:12 | 1 plate=370, cup=200

Vegetable spring roll | takeout-box | spring roll | soy, gluten, sesame?, egg?
  - | 22955 | 2 roll=50

Pork egg roll | takeout-box | egg roll | soy, gluten, sesame?
  - | 22953 | 1 roll=85

Pork dumplings | dumpling | dumplings, gyoza, potstickers, wontons, dim sum, dim sim | soy, gluten, sesame?, egg?, shellfish?
  - | 32013 | 6 piece=29

Pierogi | dumpling | potato dumplings | gluten, milk, egg
  - | 32025 | 4 piece=38

Steamed pork bun | dumpling | bao, bao bun, pork bun | soy, gluten, sesame?
  - | 18342:60 + 22972:35 | 1 bun=95

Salmon sushi roll * | sushi | sushi, sushi roll, maki, salmon roll, salmon sushi, salmon avocado roll | soy?, sesame?
  - | 20053:70 + 15236:20 + 09037:6 + 19335:2 + 02053:2 | 8 piece=28, roll=200

California roll | sushi | | sesame?
  - | 20053:66 + 15138:15 + 09037:10 + 11205:5 + 19335:2 + 04025:2 | 8 piece=28, roll=200

Tuna sushi roll | sushi | tuna roll, spicy tuna roll, tuna sushi | sesame?
  - | 20053:72 + 15127:22 + 04025:4 + 19335:2 | 8 piece=26, roll=190

Vegetable sushi roll | sushi | avocado roll, cucumber roll, vegetable sushi | sesame?
  - | 20053:72 + 09037:12 + 11205:14 + 19335:2 | 8 piece=25, roll=180

Salmon nigiri | sushi | nigiri
  - | 20053:22 + 15236:13 | 4 piece=35

Salmon sashimi | sushi | sashimi
  - | ~15236 | 6 piece=18

Salmon poke bowl | sushi | poke bowl, poke
  - | 20053:180 + 15236:100 + 09037:45 + 11212:40 + 11205:40 + 16123:12 + 04058:4 | 1 bowl=421

Bibimbap | steaming-bowl
  - | 20053:220 + 23565:70 + 01128:46 + 11458:45 + 11125:35 + 11043:35 + 04058:7 + 16123:10 | 1 bowl=468

Chicken curry * | curry-rice | curry, chicken madras, chicken jalfrezi, chicken balti, chicken bhuna
  - | 05013:38 + 11531:32 + 11283:18 + 01116:6 + 04582:4.5 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Chicken tikka masala | curry-rice | tikka masala | tree_nuts?
  - | 05064:38 + 11547:28 + 11283:14 + 01053:12 + 01116:4 + 04582:3 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Butter chicken | curry-rice | murgh makhani | tree_nuts?
  - | 05098:40 + 11547:32 + 01053:14 + 11283:9 + 01001:4 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Chicken korma | curry-rice | korma
  - | 05064:38 + 01116:20 + 11283:20 + 01053:12 + 12087:6 + 04582:3 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Chicken katsu curry | curry-rice | katsu curry | soy?, milk?
  - | 20045:220 + 05064:110 + 18079:22 + 01123:8 + 04582:20 + 11283:50 + 06194:80 + 20081:8 + 02015:4 | 1 plate=522

Tandoori chicken | poultry-leg | chicken tikka
  - | 05098:88 + 01116:10 + 02015:1.5 + 02047:0.5 | 180 g

Lamb curry | curry-rice | rogan josh, lamb rogan josh, goat curry, vindaloo, lamb bhuna, lamb madras | milk?
  - | 17060:38 + 11531:34 + 11283:22 + 04582:4.5 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Beef curry | curry-rice | beef madras, beef rendang
  - | 23090:38 + 11531:34 + 11283:22 + 04582:4.5 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Prawn curry | curry-rice
  - | 15271:36 + 11531:28 + 11283:15 + 12118:17 + 04582:3 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Fish curry | curry-rice
  - | 15016:38 + 11531:26 + 11283:15 + 12118:17 + 04582:3 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Thai green curry | curry-rice | thai curry, green curry, red curry, thai red curry, thai chicken curry | shellfish?
  - | 05064:28 + 12118:36 + 11053:18 + 06194:14 + 06179:2 + 04582:2 | 1 bowl=300, cup=240

Vegetable curry | curry-rice
  - | 11584:45 + 11531:30 + 11283:12 + 12118:9 + 04582:3 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Chickpea curry | curry-rice | chana masala, chole
  - | 16057:50 + 11531:30 + 11283:15 + 04582:3.5 + 02015:1 + 02047:0.5 | 1 bowl=300, cup=240

Dal | curry-rice | dhal, daal, lentil curry, tarka dal, lentil dal | milk?
  - | 16070:60 + 14411:20 + 11531:9 + 11283:7 + 04582:3 + 02015:0.5 + 02047:0.5 | 1 bowl=300, cup=240

Saag paneer | curry-rice | palak paneer, paneer curry
  - | 11458:52 + 01229:28 + 11283:10 + 01053:6 + 04582:3 + 02015:1 | 1 bowl=300, cup=240

Aloo gobi | curry-rice | bombay potato, saag aloo, potato curry
  - | 11367:45 + 11136:35 + 11531:14 + 04582:5 + 02015:1 + 02047:0.5 | 1 cup=180

Chicken biryani | curry-rice | biryani | tree_nuts?
  - | 20045:60 + 05098:24 + 11286:7 + 01116:5 + 01003:3 + 02015:0.6 + 02047:0.4 | 1 plate=380, cup=200

Vegetable samosa | dumpling | samosa
  - | 11367:42 + 11305:12 + 20081:28 + 04582:17 + 02015:1 | 2 piece=55

Onion bhaji | falafel | pakora, bhaji | gluten?
  - | 11283:52 + 16157:30 + 04582:17 + 02015:1 | 2 piece=45

Chilli con carne * | shallow-pan-of-food | chili, beef chili, chili with beans
  - | 36037 | 1 bowl=300, cup=250

Vegetarian chilli | shallow-pan-of-food | veggie chilli, bean chilli, three-bean chilli
  - | 16028:25 + 16015:20 + 11531:38 + 11283:8 + 11334:7 + 04053:1.5 + 02009:0.5 | 1 bowl=300, cup=250

Beef stew | pot-of-food | stew, beef casserole, goulash, beef bourguignon | gluten
  - | 22905 | 1 bowl=350, cup=245

Chicken casserole | pot-of-food | chicken stew, casserole | gluten
  - | 05014:30 + 11367:20 + 11125:14 + 11283:8 + 06119:28 | 1 bowl=350, cup=245

Chicken and rice | shallow-pan-of-food | arroz con pollo
  - | 36401 | 2 cup=141

Rice and beans | shallow-pan-of-food | rice and peas, red beans and rice
  - | 36406 | 1.5 cup=157

Paella | shallow-pan-of-food | seafood paella
  - | 20053:58 + 05098:14 + 15271:12 + 11305:6 + 11531:6 + 04053:4 | 1 plate=380, cup=220

Jambalaya | shallow-pan-of-food
  - | 20045:50 + 05098:14 + 07968:12 + 15271:8 + 11531:14 + 04582:2 | 1 plate=380, cup=230

Shepherd's pie | pie | | gluten?
  - | 11934:50 + 17225:25 + 11584:13 + 06116:12 | 1 serving=380, cup=245

Cottage pie | pie | | gluten?
  - | 11934:50 + 23570:25 + 11584:13 + 06116:12 | 1 serving=380, cup=245

Fish pie | pie
  - | 11934:45 + 15016:20 + 15237:10 + 06166:25 | 1 serving=380, cup=245

Chicken pie | pie | chicken pot pie, pot pie, chicken and mushroom pie, chicken and leek pie | gluten, milk
  - | 22906 | 1 pie=302, slice=150

Steak pie | pie | beef pie, meat pie, beef pot pie, steak and kidney pie, steak and ale pie | gluten, milk?
  - | 22529 | 1 pie=268, slice=150

Cornish pasty | pie | pasty
  - | 18336:42 + 23090:20 + 11367:26 + 11436:12 | 1 pasty=220

Sausage roll | croissant
  - | 18211:42 + 07064:48 + 14411:10 | 1 roll=105

Pork pie | pie
  - | 18336:45 + 10220:50 + 06172:5 | 1 pie=140, slice=70

Quiche Lorraine | pie | quiche
  - | 18336:25 + 01123:28 + 01050:27 + 01023:12 + 10862:8 | 1 slice=140

Fish and chips | fish
  - | 36033:180 + 11412:280 + 04582:20 | 1 serving=480

Bangers and mash | shallow-pan-of-food | sausage and mash
  - | 07064:110 + 11934:220 + 06116:70 | 1 plate=400

Full English breakfast | cooking | full english, fry-up, cooked breakfast
  - | 01128:92 + 10998:50 + 07064:90 + 16006:120 + 11530:60 + 11263:50 + 18070:27 | 1 plate=489

Roast dinner | fork-and-knife-with-plate | sunday roast, roast chicken dinner
  - | 05009:140 + 11674:170 + 04582:12 + 11125:70 + 11305:60 + 06119:70 | 1 plate=522

Moussaka | shallow-pan-of-food
  - | 11210:35 + 17225:22 + 11531:16 + 06166:20 + 01009:4 + 04053:3 | 1 serving=330

Stuffed pepper | bell-pepper
  - | 11334:110 + 23570:50 + 20045:55 + 11549:35 | 1 pepper=250

Ratatouille | shallow-pan-of-food
  - | 11210:28 + 11478:25 + 11531:25 + 11823:10 + 11283:8 + 04053:4 | 1 cup=215

Cauliflower cheese | shallow-pan-of-food
  - | 11136:60 + 06166:30 + 01009:10 | 1 cup=230

Corned beef hash | shallow-pan-of-food
  - | 22908 | 1 cup=236

Beef stroganoff | shallow-pan-of-food | stroganoff | gluten?
  - | 13959:38 + 11261:20 + 01056:18 + 11286:9 + 06116:15 | 1 serving=280, cup=250

Lamb tagine | pot-of-food | tagine, lamb stew, irish stew
  - | 17060:32 + 16057:14 + 11531:28 + 11283:12 + 11125:12 + 04053:2 | 1 bowl=350, cup=245

Toad in the hole | shallow-pan-of-food
  - | 07064:42 + 20081:16 + 01077:26 + 01123:14 + 04582:2 | 1 serving=250

Stuffed cabbage rolls | shallow-pan-of-food | cabbage rolls
  - | 11110:40 + 23570:22 + 20045:18 + 11549:20 | 2 roll=130

Stuffed vine leaves | shallow-pan-of-food | dolma, dolmades
  - | 20045:62 + 11975:22 + 11283:9 + 04053:7 | 4 piece=28

Green bean casserole | shallow-pan-of-food | | gluten, milk
  - | 11053:60 + 06043:28 + 01079:6 + 21130:6 | 1 cup=230

Creamed spinach | leafy-green | | gluten, milk
  - | 11458:70 + 06166:30 | 0.5 cup=200

Spinach souffle | shallow-pan-of-food | souffle | egg, milk, gluten
  - | 11658 | 1 cup=136

Spanakopita | pie | spinach pie
  - | 11458:40 + 18338:24 + 01019:20 + 01123:8 + 04053:8 | 1 piece=120

Cheese fondue | fondue | fondue
  - | 01023:62 + 14106:35 + 20027:3 | 0.5 cup=215

Poutine | french-fries | cheesy chips, cheese fries | gluten
  - | 21138:58 + 06116:26 + 01026:16 | 1 serving=320

Pork schnitzel | cut-of-meat | schnitzel, tonkatsu
  - | 10064:72 + 18079:15 + 01123:5 + 04582:8 | 1 piece=150

Vegetable tempura | fried-shrimp | tempura
  - | 11510:30 + 11478:30 + 20081:21 + 01123:4 + 04582:15 | 5 piece=25

Mozzarella sticks | cheese-wedge | | gluten, milk, egg?
  - | 36012 | 4 piece=31

Caesar salad * | green-salad | | egg, fish
  - | 11251:120 + 43015:28 + 18243:14 + 01032:10 | 1 bowl=172, cup=80

Chicken Caesar salad | green-salad | | egg, fish
  - | 11251:120 + 05747:100 + 43015:32 + 18243:14 + 01032:10 | 1 bowl=276, cup=100

Greek salad | green-salad
  - | 11529:90 + 11205:80 + 01019:40 + 09193:20 + 11282:15 + 04053:12 | 1 bowl=257, cup=130

Grilled chicken salad | green-salad
  - | 05747:100 + 11251:100 + 11529:50 + 11205:40 + 04114:25 | 1 bowl=315, cup=100

Chicken salad | green-salad | chicken mayo, coronation chicken
  - | 05064:66 + 04025:19 + 11143:15 | 0.75 cup=220

Cobb salad | green-salad | chef salad
  - | 11251:110 + 05064:70 + 01129:50 + 09037:45 + 11529:45 + 10862:16 + 01004:20 + 04114:25 | 1 bowl=381, cup=110

Caprese salad | green-salad | caprese
  - | 11529:120 + 01026:75 + 04053:9 + 02044:3 | 1 plate=207

Niçoise salad | green-salad | tuna nicoise, nicoise
  - | 15121:80 + 11365:90 + 01129:50 + 11053:50 + 11250:50 + 09193:15 + 04135:22 | 1 bowl=357

Waldorf salad | green-salad
  - | 09003:50 + 11143:18 + 09132:12 + 12155:9 + 04025:11 | 1 cup=140

Tabbouleh | green-salad | tabouli
  - | 20013:48 + 11297:15 + 11529:24 + 09152:5 + 04053:8 | 1 cup=160

Quinoa salad | green-salad | grain bowl, buddha bowl
  - | 20137:55 + 16057:12 + 11205:14 + 11529:14 + 04053:5 | 1 bowl=280, cup=170

Bean salad | green-salad | three-bean salad
  - | 16028:32 + 16057:25 + 11053:28 + 04114:15 | 1 cup=170

Cucumber salad | green-salad
  - | 11205:85 + 11282:7 + 02053:5 + 19335:2 + 04053:1 | 1 cup=140

Kale salad | green-salad
  - | 11233:78 + 04135:12 + 09079:6 + 12036:4 | 1 bowl=150, cup=60

Tomato salad | green-salad
  - | 11529:86 + 11282:10 + 04053:4 | 1 cup=170

Couscous salad | green-salad
  - | 20029:62 + 11529:16 + 11205:16 + 04053:6 | 1 cup=170

Lentil salad | green-salad
  - | 16070:66 + 11529:14 + 11205:14 + 04053:6 | 1 cup=180

Chickpea salad | green-salad
  - | 16057:58 + 11529:18 + 11205:18 + 04053:6 | 1 cup=170

Prawn cocktail | shrimp
  - | 15271:60 + 11252:20 + 04017:20 | 1 serving=140
`;
