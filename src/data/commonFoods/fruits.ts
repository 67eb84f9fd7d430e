// The notation is described in ./index.ts.
export const FRUITS = `
Apple * | red-apple | gala apple, fuji apple, red apple
  - | 09003 | 1 medium=182, cup=125, large=223, small=149
  cooked | 09005 | 0.5 cup=171
  dried | 09011 | 0.5 cup=86, ring=6.4

Green apple | green-apple | granny smith, granny smith apple, cooking apple, bramley apple, tart apple
  - | 09502 | 1 medium=167, large=206, small=144, cup=109

Applesauce | red-apple | apple sauce, apple puree
  unsweetened | 09019 | 0.5 cup=244
  sweetened | 09020 | 0.5 cup=246

Banana * | banana
  - | 09040 | 1 medium=118, cup=150, small=101, large=136

Plantain | banana
  cooked | 09278 | 1 cup=154
  raw | 09277 | 1 cup=148, medium=179
  fried | 09447 | 1 cup=169

Orange * | tangerine | navel orange, blood orange
  - | 09200 | 1 medium=131, large=184, small=96, cup=180

Clementine | tangerine | easy peeler
  - | 09433 | 1 medium=74

Mandarin | tangerine | tangerine, satsuma, mandarin orange
  - | 09218 | 1 medium=88, small=76, large=120, cup=195
  canned | 09219 | 0.5 cup=249

Grapefruit | tangerine | pink grapefruit
  - | 09112 | 0.5 medium=246, cup=230
  canned | 09120 | 0.5 cup=249

Pomelo | tangerine
  - | 09295 | 1 cup=190, medium=609

Kumquat | tangerine
  - | 09149 | 5 medium=19

Orange zest | tangerine | orange peel, orange rind
  - | 09216 | 1 tsp=2, tbsp=6

Persimmon | tangerine | sharon fruit, kaki
  - | 09263 | 1 medium=168

Lemon | lemon
  - | 09150 | 1 medium=58, wedge=7, cup=212

Lemon juice | lemon | juice of lemon
  - | 09152 | 1 tbsp=15, lemon=48, cup=244

Lemon zest | lemon | lemon peel, lemon rind, lime zest, lime peel
  - | 09156 | 1 tsp=2, tbsp=6

Lime | lime
  - | 09159 | 1 medium=67

Lime juice | lime
  - | 09160 | 1 tbsp=15, lime=44, cup=242

Strawberries * | strawberry
  - | 09316 | 1 cup=152, large=18, medium=12, small=7
  frozen | 09318 | 1 cup=221, package=567

Raspberries * | strawberry
  - | 09302 | 1 cup=123, raspberry=1.9
  frozen | 09518 | 1 cup=140

Cranberries | strawberry
  - | 09078 | 1 cup=110

Dried cranberries | strawberry | craisins
  - | 09079 | 0.25 cup=160

Goji berries | strawberry
  - | 09110 | 2 tbsp=5.6

Redcurrants | strawberry | red currants
  - | 09084 | 1 cup=112

Pomegranate | strawberry | pomegranate seeds, pomegranate arils
  - | 09286 | 0.5 cup=174, pomegranate=282

Rhubarb | strawberry
  - | 09307 | 1 cup=122, stalk=51
  stewed | 09310 | 1 cup=240

Blueberries * | blueberries
  - | 09050 | 0.5 cup=148, berry=1.4
  frozen | 09054 | 0.5 cup=155, package=567, berry=1.4
  dried | 09163 | 0.5 cup=160, berry=1.4

Blackberries | blueberries
  - | 09042 | 1 cup=144, berry=5
  frozen | 09048 | 1 cup=151, package=510, berry=5

Mixed berries * | blueberries | berries, summer fruits, forest fruits
  - | 09316:40 + 09050:30 + 09302:15 + 09042:15 | 1 cup=145, handful=70

Blackcurrants | blueberries | black currants
  - | 09083 | 1 cup=112

Mulberries | blueberries
  - | 09190 | 1 cup=140, medium=1.5

Boysenberries | blueberries
  - | 09057 | 1 cup=132

Elderberries | blueberries
  - | 09088 | 1 cup=145

Gooseberries | grapes
  - | 09107 | 1 cup=150

Grapes * | grapes | red grapes, green grapes
  - | 09132 | 1 cup=151, grape=4.9, handful=80, bunch=300

Raisins * | grapes
  - | 09298 | 0.25 cup=145, handful=30, small=43, raisin=0.5

Sultanas | grapes | golden raisins
  - | 09297 | 0.25 cup=145, handful=30

Currants | grapes | dried currants, zante currants
  - | 09085 | 0.25 cup=144

Dried fruit | grapes | mixed dried fruit
  - | 09298:40 + 09032:30 + 09291:30 | 0.25 cup=150, handful=30

Dates | grapes
  - | 09087 | 3 date=7.1, cup=147

Medjool dates | grapes
  - | 09421 | 2 date=24

Fig | grapes
  - | 09089 | 2 medium=50, large=64, small=40
  dried | 09094 | 3 fig=8.4, cup=149

Peach | peach
  - | 09236 | 1 medium=150, small=130, large=175, cup=154
  canned | 09238 | 0.5 cup=250
  dried | 09246 | 0.5 cup=160

Peaches in syrup | peach | peaches in light syrup
  - | 09240 | 0.5 cup=251

Nectarine | peach
  - | 09191 | 1 medium=142, small=129, large=156, cup=143

Apricot | peach
  - | 09021 | 2 apricot=35, cup=155
  canned | 09024 | 2 apricot=36, cup=244

Dried apricots | peach
  - | 09032 | 0.25 cup=130, piece=8

Plum | peach | damson
  - | 09279 | 1 medium=66, cup=165

Prunes | peach | dried plums
  - | 09291 | 4 prune=9.5, cup=174

Pear * | pear
  - | 09252 | 1 medium=178, small=148, large=230, cup=140
  canned | 09254 | 0.5 cup=248
  dried | 09259 | 0.5 cup=180

Asian pear | pear | nashi pear
  - | 09340 | 1 medium=122

Quince | pear
  - | 09296 | 1 medium=92

Guava | pear
  - | 09139 | 1 medium=55, cup=165

Prickly pear | pear | cactus fruit
  - | 09287 | 1 medium=103, cup=149

Cherries | cherries | sweet cherries
  - | 09070 | 0.5 cup=154, cherry=8.2
  canned | 09072 | 0.5 cup=250
  dried | 09044 | 0.5 cup=160

Sour cherries | cherries | tart cherries
  - | 09063 | 1 cup=155

Maraschino cherries | cherries | glace cherries
  - | 09328 | 1 cherry=5

Mango * | mango
  - | 09176 | 1 cup=165, medium=336

Dried mango | mango
  - | 09178 | 40 g

Papaya | mango | pawpaw
  - | 09226 | 1 cup=145, small=157, large=781, medium=300

Passion fruit | mango | passionfruit
  - | 09231 | 2 medium=18, cup=236

Lychee | mango | litchi
  - | 09164 | 1 cup=190, medium=9.6

Jackfruit | mango
  - | 09144 | 1 cup=165

Star fruit | mango | starfruit, carambola
  - | 09060 | 1 medium=91, large=124, small=70, cup=132

Durian | mango
  - | 09422 | 1 cup=243, medium=602

Dragon fruit | mango | pitaya
  - | ~09287 | 1 cup=180, medium=200

Tamarind | mango | tamarind paste
  - | 09322 | 1 tbsp=15, cup=240, pod=2

Pineapple | pineapple
  - | 09266 | 1 cup=165, slice=84, medium=905
  canned | 09268 | 1 cup=249, slice=47

Kiwi | kiwi-fruit | kiwifruit, kiwi fruit
  - | 09148 | 1 medium=69, cup=180

Watermelon * | watermelon
  - | 09326 | 1 cup=152, slice=286, medium=4500, wedge=286

Cantaloupe | melon | melon, cantaloupe melon, rockmelon
  - | 09181 | 1 cup=160, slice=69, medium=552, large=814, wedge=102, small=441

Honeydew melon | melon | honeydew, galia melon
  - | 09184 | 1 cup=170, slice=125, melon=1000, wedge=125

Avocado * | avocado | avo
  - | 09037 | 0.5 medium=150, cup=150

Black olives | olive | olives, ripe olives
  - | 09193 | 5 olive=4, cup=135, tbsp=8.4, large=4.4, small=3.2

Green olives | olive | stuffed olives
  - | 09195 | 5 olive=2.7, cup=135

Kalamata olives | olive
  - | ~09195 | 5 olive=4, cup=135

Fruit salad | strawberry | fruit, mixed fruit, fruit cup
  - | 09003:20 + 09040:15 + 09132:15 + 09181:20 + 09316:15 + 09266:15 | 1 cup=165, piece=150

Fruit cocktail | canned-food | canned fruit, canned mixed fruit
  - | 09097 | 0.5 cup=237

Candied fruit | candy | mixed peel, candied peel, crystallised ginger
  - | 09426 | 1 tbsp=12, cup=190
`;
