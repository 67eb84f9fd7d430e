// The notation is described in ./index.ts.
export const VEGETABLES = `
Potato * | potato | white potato, russet potato, yukon gold potato, baking potato
  boiled | 11365 | 1 medium=167, cup=156, small=125, large=300
  raw | 11352 | 1 medium=213, cup=150, large=369, small=170
  canned | 11376 | 1 cup=180, potato=35

Baked potato * | potato | jacket potato
  - | 11674 | 1 medium=173, large=299, small=138

Red potato | potato
  cooked | 11358 | 1 medium=173, cup=150, large=299, small=138
  raw | 11355 | 1 medium=213, cup=150, large=369, small=170

New potatoes | potato | baby potatoes, fingerling potatoes, salad potatoes
  cooked | ~11358 | 3 medium=55, small=35, cup=150
  raw | ~11355 | 3 medium=55, small=35, cup=150

Mashed potato * | potato | mash | milk
  - | 11934 | 1 cup=210

Roast potatoes | potato | roasted potatoes, home fries, fried potatoes, sauteed potatoes, breakfast potatoes
  - | 11674:94 + 04582:6 + 02047:0.5 | 1 cup=155, piece=50

French fries * | french-fries | fries, chips (fries), chip shop chips, hot chips, fry
  - | 21138 | 1 medium=117, small=71, large=154, cup=60, bowl=150, plate=200

Oven chips | french-fries | oven fries, frozen french fries
  - | 11403 | 130 g, cup=60, bowl=150, plate=200

Potato wedges | french-fries | wedges, steak fries
  - | 11412 | 130 g, strip=13.3, cup=60, bowl=150, plate=200

Hash browns | potato | hash brown potatoes
  cooked | 21026 | 1 patty=55, cup=156
  frozen | 11390 | 1 patty=55, cup=156, package=340

Tater tots | potato | potato puffs, potato croquettes, croquettes
  - | 11399 | 1 cup=128

Potato gratin | potato | dauphinoise potatoes, au gratin potatoes | milk, gluten?
  - | 11373 | 0.5 cup=245

Scalloped potatoes | potato | | milk, gluten?
  - | 11372 | 0.5 cup=245

Potato pancake | potato | latke, rosti | egg, gluten
  - | 11672 | 2 medium=37, small=22

Potato salad | potato | | egg
  - | 11414 | 0.5 cup=250

Potato skins | potato
  - | 11364 | 2 piece=29, skin=58

Instant potato flakes | potato | potato flakes, instant mashed potato flakes
  - | 11378 | 0.33 cup=60

Sweet potato * | roasted-sweet-potato | kumara
  baked | 11508 | 1 medium=114, large=180, small=60, cup=200
  boiled | 11510 | 1 medium=151, large=180, small=60, cup=328
  raw | 11507 | 1 medium=130, large=180, small=60, cup=133
  canned | 11512 | 1 medium=130, large=180, small=60, cup=200

Sweet potato fries | french-fries | sweet potato wedges
  - | 31023 | 100 g, cup=60, bowl=150, plate=200

Yam | roasted-sweet-potato
  cooked | 11602 | 1 cup=136, medium=200
  raw | 11601 | 1 cup=150, medium=200

Cassava | roasted-sweet-potato | yuca
  - | 11134 | 0.5 cup=206

Taro | roasted-sweet-potato
  cooked | 11519 | 1 cup=132
  raw | 11518 | 1 cup=104

Fufu | roasted-sweet-potato | pounded yam
  - | 11134:70 + 14411:30 | 1 cup=240

Carrot * | carrot
  - | 11124 | 1 medium=61, cup=128, large=72, small=50, strip=7, slice=3
  cooked | 11125 | 0.5 cup=156, tbsp=9.7, carrot=46
  canned | 11128 | 0.5 cup=146, can=284, slice=2.8
  frozen | 11130 | 0.5 cup=128, package=284

Baby carrots | carrot | carrot sticks, carrot batons
  - | 11960 | 8 medium=10, cup=135, large=15

Parsnip | carrot
  cooked | 11299 | 0.5 cup=156, medium=110, parsnip=160
  raw | 11298 | 0.5 cup=133, medium=110

Beetroot | carrot | red beet, golden beet
  cooked | 11081 | 0.5 cup=170, medium=82
  raw | 11080 | 0.5 cup=136, medium=82
  canned | 11084 | 0.5 cup=157, medium=82, can=294, slice=8
  pickled | 11609 | 0.5 cup=227, medium=82

Turnip | carrot
  cooked | 11565 | 0.5 cup=156
  raw | 11564 | 0.5 cup=130, large=183, medium=122, small=61, slice=15

Swede | carrot
  cooked | 11436 | 0.5 cup=170
  raw | 11435 | 0.5 cup=140, large=772, medium=386, small=192

Radish | carrot
  - | 11429 | 0.5 cup=116, large=9, medium=4.5, small=2, slice=1

Daikon | carrot | mooli, daikon radish
  - | 11430 | 100 g, cup=116, medium=338

Celeriac | carrot | celery root
  cooked | 11142 | 0.5 cup=155, medium=500
  raw | 11141 | 0.5 cup=156, medium=500

Jicama | carrot
  - | 11603 | 0.5 cup=120, large=1200, medium=659, small=365, slice=6

Kohlrabi | carrot
  cooked | 11242 | 0.5 cup=165, medium=200
  raw | 11241 | 0.5 cup=135, medium=200, slice=16

Jerusalem artichoke | carrot | sunchoke
  - | 11226 | 0.5 cup=150

Lotus root | carrot
  cooked | 11255 | 0.5 cup=120, slice=8.9
  raw | 11254 | 0.5 cup=120, root=115, slice=8.1

Broccoli * | broccoli | calabrese
  cooked | 11091 | 1 cup=156, head=450, stalk=180, medium=180, large=280, small=140, spear=37
  raw | 11090 | 1 cup=91, head=450, bunch=608, spear=31, stalk=151
  frozen | 11092 | 1 cup=156, head=450, package=284

Tenderstem broccoli | broccoli | broccolini, purple sprouting broccoli
  cooked | ~11091 | 1 cup=156, spear=15
  raw | ~11090 | 1 cup=91, bunch=200, spear=15

Broccoli rabe | broccoli | rapini, broccoli raab
  cooked | 11097 | 85 g, bunch=437
  raw | 11096 | 85 g, cup=40, stalk=19

Chinese broccoli | broccoli | gai lan
  cooked | 11969 | 1 cup=88
  raw | 11994 | 1 cup=88

Cauliflower | broccoli | cauliflower rice, riced cauliflower
  cooked | 11136 | 1 cup=124, head=588, floret=18
  raw | 11135 | 1 cup=107, head=588, floret=13, medium=588, large=840, small=265
  frozen | 11137 | 1 cup=132, head=588, package=284

Brussels sprouts | broccoli | sprouts, brussel sprouts
  cooked | 11099 | 1 cup=156, sprout=21
  raw | 11098 | 1 cup=88, sprout=19

Asparagus | broccoli
  cooked | 11012 | 6 spear=15, bunch=300, cup=180
  raw | 11011 | 6 spear=16, bunch=300, cup=134
  canned | 11015 | 6 spear=18, bunch=300, can=248, cup=242

Artichoke | broccoli | artichoke hearts, globe artichoke
  cooked | 11008 | 1 medium=120, cup=168, artichoke=120
  raw | 11007 | 1 medium=120, cup=168, artichoke=128, large=162

Mixed vegetables * | broccoli | vegetables, vegetable medley
  cooked | 11584 | 1 cup=182
  frozen | 11583 | 1 cup=140, package=288
  canned | 11581 | 1 cup=163

Wok vegetable mix | broccoli | stir-fry vegetables, stir-fry vegetable mix
  - | 11090:35 + 11821:25 + 11300:20 + 11124:20 | 1 cup=110, bag=400

Roasted vegetables | broccoli | grilled vegetables, mediterranean vegetables
  - | 11478:30 + 11823:25 + 11283:20 + 11125:20 + 04053:5 | 1 cup=160

Spinach * | leafy-green
  cooked | 11458 | 1 cup=180
  raw | 11457 | 1 cup=30, bunch=340, leaf=10
  frozen | 11463 | 1 cup=156, package=284
  canned | 11461 | 1 cup=214

Baby spinach | leafy-green | spinach salad
  - | ~11457 | 1 cup=30, handful=30, bunch=340, leaf=10

Kale | leafy-green | cavolo nero, curly kale
  cooked | 11234 | 1 cup=130, bunch=200
  raw | 11233 | 1 cup=35, bunch=200

Lettuce * | leafy-green | green leaf lettuce, leaf lettuce
  - | 11253 | 1 cup=36, leaf=4.8, head=360

Romaine lettuce | leafy-green | romaine, cos lettuce, little gem, romaine hearts
  - | 11251 | 1 cup=47, leaf=6, head=626

Iceberg lettuce | leafy-green | iceberg
  - | 11252 | 1 cup=57, head=539, medium=539, leaf=15, large=755, small=324

Butterhead lettuce | leafy-green | butter lettuce, bibb lettuce, boston lettuce
  - | 11250 | 1 cup=55, leaf=15, head=163

Red leaf lettuce | leafy-green
  - | 11257 | 1 cup=28, leaf=2.6, head=309

Rocket | leafy-green | baby arugula
  - | 11959 | 1 cup=20, handful=20, leaf=2

Watercress | leafy-green
  - | 11591 | 1 cup=34, sprig=2.5

Cress | leafy-green | garden cress, microgreens
  - | 11203 | 0.25 cup=50, sprig=1

Lamb's lettuce | leafy-green | mache
  - | 11190 | 1 cup=56

Cabbage | leafy-green | green cabbage, white cabbage
  cooked | 11110 | 1 cup=150, head=908
  raw | 11109 | 1 cup=89, head=908, leaf=33, medium=908, large=1248, small=714

Red cabbage | leafy-green | purple cabbage
  - | 11112 | 1 cup=89, head=839, leaf=23, medium=839, large=1134, small=567
  cooked | 11113 | 1 cup=150, head=839, leaf=22

Savoy cabbage | leafy-green
  cooked | 11115 | 1 cup=145, head=700
  raw | 11114 | 1 cup=70, head=700

Napa cabbage | leafy-green | chinese cabbage, chinese leaf
  cooked | 11120 | 1 cup=119, head=800, leaf=14
  raw | 11119 | 1 cup=76, head=800

Pak choi | leafy-green | bok choy, bok choi, tatsoi, choy sum, baby bok choy
  cooked | 11117 | 1 cup=170
  raw | 11116 | 1 cup=70, leaf=14, head=840

Swiss chard | leafy-green | chard, silverbeet, rainbow chard
  cooked | 11148 | 1 cup=175, bunch=300
  raw | 11147 | 1 cup=36, bunch=300, leaf=48

Collard greens | leafy-green | collards, spring greens, greens, leafy greens
  cooked | 11162 | 1 cup=190, bunch=300
  raw | 11161 | 1 cup=36, bunch=300

Mustard greens | leafy-green | mizuna
  cooked | 11271 | 1 cup=140
  raw | 11270 | 1 cup=56

Turnip greens | leafy-green
  cooked | 11569 | 1 cup=144
  raw | 11568 | 1 cup=55

Beet greens | leafy-green
  cooked | 11087 | 1 cup=144
  raw | 11086 | 1 cup=38, leaf=32

Dandelion greens | leafy-green
  - | 11207 | 1 cup=55

Endive | leafy-green | escarole, frisee
  - | 11213 | 1 cup=50, head=513

Chicory | leafy-green | belgian endive
  - | 11151 | 1 cup=90, head=53

Radicchio | leafy-green
  - | 11952 | 1 cup=40, leaf=8

Celery | leafy-green | celery stalk, celery rib, celery stick
  - | 11143 | 1 stalk=40, rib=40, stick=40, bunch=450, cup=101, tbsp=7.5, medium=40, strip=4, large=64, small=17
  cooked | 11144 | 1 stalk=40, rib=40, stick=40, bunch=450, cup=150

Fennel | leafy-green | fennel bulb
  - | 11957 | 1 cup=87, bulb=234

Sauerkraut | jar
  - | 11439 | 0.25 cup=142

Kimchi | jar | | fish?, shellfish?
  - | 11118 | 0.25 cup=150

Seaweed | leafy-green | wakame, kelp
  - | 11669 | 2 tbsp=5

Nori | leafy-green | dried seaweed, nori sheet, seaweed snack
  - | ~11667 | 1 sheet=2.5

Grape leaves | leafy-green | vine leaves
  - | 11975 | 3 leaf=4

Nopales | leafy-green | cactus
  cooked | 11964 | 1 cup=149
  raw | 11963 | 1 cup=86

Mixed salad leaves * | green-salad | mixed greens, salad greens, spring mix, mesclun, mesclun mix, baby greens, salad leaves, salad mix, mixed salad greens
  - | 11251:35 + 11257:30 + 11457:20 + 11959:15 | 2 cup=36, handful=25, bag=140

Garden salad * | green-salad | salad, side salad, green salad, mixed salad, tossed salad, house salad
  - | 11251:55 + 11529:35 + 11205:30 + 11124:10 | 1 bowl=130, cup=75

Coleslaw | green-salad | slaw, cole slaw | egg
  - | 21127 | 0.5 cup=191

Coleslaw mix | green-salad | slaw mix, broccoli slaw
  - | 11109:85 + 11124:15 | 1 cup=70, bag=400

Tomato * | tomato | vine tomato, beef tomato, heirloom tomato
  - | 11529 | 1 medium=123, cup=180, large=182, small=91, wedge=31, slice=20
  cooked | 11530 | 1 medium=123, cup=180

Cherry tomatoes | tomato | grape tomatoes, baby tomatoes
  - | ~11529 | 1 cup=149, tomato=17, pint=298

Plum tomato | tomato | roma tomato
  - | ~11529 | 1 medium=62, cup=180

Green tomato | tomato
  - | 11527 | 1 medium=123, large=182, small=91, cup=180, slice=20

Tinned tomatoes | canned-food | can tomatoes, tomatoes in juice, canned plum tomatoes
  - | 11531 | 0.5 cup=240, can=411, tbsp=15, large=164, medium=111, small=82

Crushed tomatoes | canned-food
  - | 11693 | 0.5 cup=242, can=794

Stewed tomatoes | canned-food
  - | 11533 | 0.5 cup=255, can=411

Tomatoes with green chillies | canned-food | rotel
  - | 11537 | 0.5 cup=241, can=283

Tomato paste | canned-food | tomato concentrate
  - | 11546 | 1 tbsp=16, can=170, cup=262

Passata | canned-food | tomato puree
  - | 11547 | 0.5 cup=250, can=822

Tomato sauce | canned-food
  - | 11549 | 0.5 cup=245, can=227

Sun-dried tomatoes | tomato | sundried tomatoes, dried tomatoes
  - | 11955 | 0.25 cup=54, piece=2
  in oil | 11956 | 0.25 cup=110, piece=3

Tomatillo | tomato
  - | 11954 | 1 medium=34, cup=132

Onion * | onion | yellow onion, white onion, brown onion
  - | 11282 | 0.5 medium=110, cup=160, tbsp=10, large=150, small=70, ring=6, slice=14
  cooked | 11283 | 0.5 medium=94, tbsp=15, large=128, small=60, cup=210, slice=12
  fried | 11286 | 0.25 cup=87

Red onion | onion | purple onion
  - | ~11282 | 0.25 medium=110, cup=160, tbsp=10, large=150, small=70, ring=6, slice=14

Sweet onion | onion | vidalia onion
  - | 11294 | 0.25 onion=331, cup=160

Caramelised onions | onion | caramelized onions, sauteed onions
  - | ~11286 | 2 tbsp=15, cup=210

Spring onion | onion | scallion, green onion, salad onion
  - | 11291 | 1 medium=15, bunch=100, stalk=15, cup=100, tbsp=6, large=25, small=5

Shallot | onion
  - | 11677 | 1 medium=30, cup=160, tbsp=10

Leek | onion
  cooked | 11247 | 1 leek=124, cup=104
  raw | 11246 | 1 leek=89, cup=89, slice=6

Onion rings | onion | | gluten, milk?, egg?
  - | 21130 | 6 ring=15

Garlic * | garlic | garlic clove
  - | 11215 | 1 clove=3, head=40, bulb=40, tsp=2.8, cup=136

Ginger | ginger-root | ginger root, root ginger, gingerroot
  - | 11216 | 1 tsp=2, inch=10, piece=15, cup=96, slice=2.2

Red pepper * | bell-pepper | red bell pepper, sweet red pepper, orange bell pepper, orange pepper, sweet pepper
  - | 11821 | 1 medium=119, cup=149, tbsp=9.3, large=164, small=74, ring=10
  cooked | 11823 | 0.5 cup=136, tbsp=11.6

Green pepper | bell-pepper | bell pepper, green bell pepper, peppers, sweet green pepper
  - | 11333 | 1 medium=119, cup=149, tbsp=9.3, large=164, small=74, strip=2.7, ring=10
  cooked | 11334 | 0.5 cup=135, tbsp=11.6

Yellow pepper | bell-pepper | yellow bell pepper
  - | 11951 | 1 medium=119, cup=149, large=186, strip=5.2

Roasted red peppers | bell-pepper | jarred peppers
  - | 11916 | 0.25 cup=140

Pimento | bell-pepper | pimiento
  - | 11943 | 1 tbsp=12, cup=192, slice=1

Red chilli | hot-pepper | chilli, chilli pepper, hot pepper, red chilli pepper, habanero, habanero pepper, scotch bonnet, scotch bonnet pepper, bird's eye chilli
  raw | 11819 | 1 pepper=15, cup=150

Green chilli | hot-pepper | green chilli pepper, poblano, poblano pepper, anaheim pepper
  - | 11670 | 1 pepper=45, cup=150
  canned | 11980 | 2 tbsp=9, cup=139

Jalapeño | hot-pepper | jalapeno pepper, jalapeno chilli
  - | 11979 | 1 pepper=14, cup=90
  pickled | 11632 | 1 pepper=22, cup=136

Serrano pepper | hot-pepper | serrano, serrano chilli
  - | 11977 | 1 pepper=6.1, cup=105

Banana pepper | hot-pepper | pepperoncini
  - | 11976 | 1 medium=46, small=33, large=75, cup=124

Ancho chilli | hot-pepper | guajillo chilli, ancho, dried ancho chilli
  - | 11978 | 1 pepper=17

Dried chilli | hot-pepper | dried red chilli, dried chilli pepper
  - | 11962 | 1 pepper=0.5, cup=37

Chipotle in adobo | hot-pepper | chipotle, chipotle pepper, chipotle chilli, chipotle paste
  - | ~11632 | 1 tbsp=15, cup=240, pepper=15

Cucumber * | cucumber | english cucumber
  - | 11205 | 1 cup=104, medium=201, large=300, small=158, slice=7

Courgette | cucumber | marrow, zucchini squash, zucchini noodles
  cooked | 11478 | 1 cup=180
  raw | 11477 | 1 cup=124, large=323, medium=196, small=118, slice=9.9

Yellow squash | cucumber | summer squash, squash, crookneck squash
  cooked | 11642 | 1 cup=180
  raw | 11641 | 1 cup=113, large=323, medium=196, small=118, slice=9.9

Dill pickle | cucumber | pickle, gherkin, cornichon, pickled cucumber
  - | 11937 | 1 spear=35, medium=65, large=135, cup=143, slice=7

Sweet pickle | cucumber | bread and butter pickles
  - | 11940 | 30 g, cup=160, large=35, small=15, spear=20

Chayote | cucumber
  cooked | 11150 | 1 cup=160
  raw | 11149 | 1 cup=132, chayote=203

Bitter melon | cucumber | bitter gourd, karela
  cooked | 11025 | 1 cup=124
  raw | 11024 | 1 cup=93

Okra | cucumber | bhindi
  cooked | 11279 | 1 cup=160, pod=12
  raw | 11278 | 1 cup=100, pod=12

Aubergine | eggplant | brinjal
  cooked | 11210 | 1 cup=99, medium=458
  raw | 11209 | 1 cup=82, medium=458

Butternut squash | jack-o-lantern | butternut
  cooked | 11486 | 1 cup=205, medium=900
  raw | 11485 | 1 cup=140, medium=900

Acorn squash | jack-o-lantern
  cooked | 11483 | 1 cup=205
  raw | 11482 | 1 cup=140, squash=431

Spaghetti squash | jack-o-lantern
  cooked | 11493 | 1 cup=155, medium=1000
  raw | 11492 | 1 cup=101, medium=1000

Winter squash | jack-o-lantern | kabocha, kabocha squash, delicata squash
  cooked | 11644 | 1 cup=205, medium=800
  raw | 11643 | 1 cup=116, medium=800

Pumpkin | jack-o-lantern
  cooked | 11423 | 1 cup=245, medium=1500
  raw | 11422 | 1 cup=116, medium=1500

Pumpkin purée | jack-o-lantern | canned pumpkin, can pumpkin, solid pack pumpkin
  - | 11424 | 0.5 cup=245, can=425

Sweetcorn * | ear-of-corn | corn, corn kernels, whole kernel corn, maize
  cooked | 11168 | 0.5 cup=149, ear=103, medium=103, small=89, large=118
  raw | 11167 | 0.5 cup=145, ear=102, medium=102, large=143, small=73
  canned | 11172 | 0.5 cup=164, can=298
  frozen | 11178 | 0.5 cup=136, package=284

Corn on the cob | ear-of-corn | corn cob, ear of corn
  - | ~11168 | 1 ear=103, medium=103, small=89, large=118, cup=149

Creamed corn | ear-of-corn | cream-style corn
  - | 11174 | 0.5 cup=256, can=482

Hominy | ear-of-corn
  - | 20030 | 0.5 cup=165

Succotash | ear-of-corn
  - | 11496 | 0.5 cup=192

Peas * | pea-pod | green peas, garden peas, petits pois, sweet peas
  cooked | 11305 | 0.5 cup=160
  raw | 11304 | 0.5 cup=145
  frozen | 11312 | 0.5 cup=134, package=284
  canned | 11308 | 0.5 cup=175, can=313

Mangetout | pea-pod | sugar snap peas, snap peas, pea pods
  - | 11300 | 0.5 cup=98
  cooked | 11301 | 0.5 cup=160

Green beans * | pea-pod | string beans, french beans, runner beans, snap beans, haricots verts
  cooked | 11053 | 1 cup=125
  raw | 11052 | 1 cup=100, bean=5.5
  canned | 11056 | 1 cup=135, bean=6.2, can=262
  frozen | 11060 | 1 cup=121, package=284

Wax beans | pea-pod | yellow beans
  cooked | 11724 | 0.5 cup=125
  raw | 11722 | 0.5 cup=100, bean=5.5

Peas and carrots | pea-pod
  - | 11322 | 0.5 cup=140

Edamame | pea-pod | edamame beans, green soybeans
  - | 11212 | 0.5 cup=155

Bean sprouts | seedling | beansprouts, mung bean sprouts
  - | 11043 | 0.5 cup=104

Alfalfa sprouts | seedling | alfalfa
  - | 11001 | 0.5 cup=33, tbsp=3

Bamboo shoots | seedling
  - | 11028 | 0.5 cup=131, can=262

Water chestnuts | chestnut
  - | 11590 | 0.5 cup=140

Hearts of palm | canned-food
  - | 11961 | 0.5 cup=146

Mushrooms * | brown-mushroom | button mushrooms, white mushrooms
  cooked | 11261 | 0.5 cup=156, tbsp=9.8, mushroom=12
  raw | 11260 | 0.5 cup=70, large=23, medium=18, small=10, slice=6
  canned | 11264 | 0.5 cup=156, can=132, large=16, medium=12, small=7, slice=4

Chestnut mushrooms | brown-mushroom | cremini mushrooms, crimini mushrooms, baby bella mushrooms
  - | 11266 | 0.5 cup=87, medium=20

Portobello mushroom | brown-mushroom | portobello, portabella mushroom
  grilled | 11243 | 1 piece=84, cup=121
  raw | 11265 | 1 piece=84, cup=86

Shiitake mushrooms | brown-mushroom | shiitake
  cooked | 11269 | 0.5 cup=145, mushroom=18
  raw | 11238 | 4 piece=19
  dried | 11268 | 4 mushroom=3.6

Oyster mushrooms | brown-mushroom
  - | 11987 | 0.5 cup=86, large=148, small=15

Enoki mushrooms | brown-mushroom | enoki
  - | 11950 | 0.5 cup=64, large=5, medium=3

Wild mushrooms | brown-mushroom | chanterelle, porcini, morel
  - | 11239 | 0.5 cup=54
`;
