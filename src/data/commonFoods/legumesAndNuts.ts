// The notation is described in ./index.ts.
export const LEGUMES_AND_NUTS = `
Black beans * | beans | turtle beans
  cooked | 16015 | 0.5 cup=172
  canned | 16018 | 0.5 cup=240
  dried | 16014 | 0.5 cup=194, tbsp=12.1

Kidney beans | beans | red kidney beans, red beans
  cooked | 16028 | 0.5 cup=177, tbsp=11
  canned | 16029 | 0.5 cup=256
  dried | 16027 | 0.5 cup=184

Pinto beans | beans | beans
  cooked | 16043 | 0.5 cup=171, tbsp=10.6
  canned | 16044 | 0.5 cup=240, can=442
  dried | 16042 | 0.5 cup=193, tbsp=12

Cannellini beans | beans | white beans, cannellini, white kidney beans
  cooked | 16050 | 0.5 cup=179, tbsp=11.2
  canned | 16051 | 0.5 cup=262
  dried | 16049 | 0.5 cup=202, tbsp=12.6

Haricot beans | beans
  cooked | 16038 | 0.5 cup=182
  canned | 16039 | 0.5 cup=262
  dried | 16037 | 0.5 cup=208

Great Northern beans | beans
  cooked | 16025 | 0.5 cup=177
  canned | 16026 | 0.5 cup=262
  dried | 16024 | 0.5 cup=183

Butter beans | beans | lima beans
  cooked | 16072 | 0.5 cup=188, tbsp=11.7
  canned | 16073 | 0.5 cup=241
  frozen | 11039 | 0.5 cup=164, package=284
  dried | 16071 | 0.5 cup=178, tbsp=11.1

Borlotti beans | beans | cranberry beans
  cooked | 16020 | 0.5 cup=177
  canned | 16021 | 0.5 cup=260
  dried | 16019 | 0.5 cup=195

Broad beans | beans | fava beans
  cooked | 16053 | 0.5 cup=170
  canned | 16054 | 0.5 cup=256
  dried | 16052 | 0.5 cup=150, tbsp=9.4

Black-eyed peas | beans | black-eyed beans, cowpeas, blackeye peas
  cooked | 16063 | 0.5 cup=171
  canned | 16064 | 0.5 cup=240
  dried | 16062 | 0.5 cup=167, tbsp=10.5

Adzuki beans | beans | aduki beans
  cooked | 16002 | 0.5 cup=230
  dried | 16001 | 0.5 cup=197

Mung beans | beans | moong dal
  cooked | 16081 | 0.5 cup=202
  dried | 16080 | 0.5 cup=207, tbsp=13

Soybeans | beans | soy beans
  cooked | 16109 | 0.5 cup=172, tbsp=10.7
  dried | 16108 | 0.5 cup=186

Soy nuts | beans | roasted soybeans
  - | 16111 | 0.25 cup=93

Pigeon peas | beans | toor dal, gandules
  cooked | 16102 | 0.5 cup=168
  dried | 16101 | 0.5 cup=205

Chickpeas * | beans | garbanzo beans, chick peas, chana
  cooked | 16057 | 0.5 cup=164
  canned | 16058 | 0.5 cup=240, can=448
  dried | 16056 | 0.5 cup=200, tbsp=12.5

Lentils * | beans | green lentils, brown lentils, puy lentils
  cooked | 16070 | 0.5 cup=198, tbsp=12.3
  dry | 16069 | 0.5 cup=192, tbsp=12

Red lentils | beans | split red lentils
  cooked | ~16070 | 0.5 cup=198, tbsp=12.3
  dry | 16144 | 0.5 cup=192

Split peas | beans | yellow split peas, green split peas
  cooked | 16086 | 0.5 cup=196, tbsp=12.2
  dry | 16085 | 0.5 cup=197

Mushy peas | pea-pod
  - | 16086:70 + 14411:30 + 02047:0.5 | 0.5 cup=240

Baked beans * | canned-food | vegetarian baked beans
  - | 16006 | 0.5 cup=254, can=415

Pork and beans | canned-food
  - | 16009 | 0.5 cup=253

Refried beans | beans
  - | 16103 | 0.5 cup=238, can=442
  fat-free | 16172 | 0.5 cup=231, can=445

Chilli beans | beans | ranch-style beans
  - | 43112 | 0.5 cup=253

Hummus * | bowl-with-spoon | hommus, humous | sesame
  - | 16158 | 2 tbsp=15, cup=246

Falafel | falafel | | sesame?, gluten?
  - | 16138 | 4 piece=17, patty=17

Tofu * | oden | firm tofu, bean curd | soy
  - | 16126 | 100 g, block=397, cup=252
  fried | 16129 | 100 g, block=397

Extra-firm tofu | oden | | soy
  - | 16159 | 100 g, block=397, cup=252

Silken tofu | oden | soft tofu | soy
  - | 16127 | 100 g, block=350, cup=248

Tempeh | oden | | soy
  cooked | 16174 | 100 g, cup=166
  raw | 16114 | 100 g, cup=166

Natto | oden | | soy
  - | 16113 | 50 g, cup=175

Miso | jar | miso paste | soy, gluten?
  - | 16112 | 1 tbsp=17, cup=275

Veggie burger patty | hamburger | bean burger, plant-based burger, black bean burger | soy, gluten, egg?
  - | 16147 | 1 patty=70

Vegetarian sausage | hot-dog | veggie sausage, vegan sausage | soy, gluten, egg?
  - | 16107 | 2 link=25, patty=38, slice=28

Soya mince | oden | veggie mince, meatless crumbles, plant-based mince | soy, gluten?
  - | ~43137 | 85 g, cup=110, slice=56

Quorn | oden | quorn mince, quorn pieces, mycoprotein | egg, gluten?, milk?
  - | ~16159 | 100 g, cup=130

Textured vegetable protein | oden | tvp | soy
  - | 16106 | 0.25 cup=88

Meat-free chicken | oden | vegetarian chicken, vegan chicken | soy, gluten?
  - | 43128 | 85 g, cup=168

Seitan | oden | | gluten, soy?
  - | 48052:35 + 14411:62 + 16123:3 | 85 g

Peanut butter * | peanuts | smooth peanut butter, creamy peanut butter, pb
  - | 16098 | 2 tbsp=16, cup=258
  reduced-fat | 16150 | 2 tbsp=18, cup=258

Crunchy peanut butter | peanuts | chunky peanut butter
  - | 16097 | 2 tbsp=16, cup=258

Powdered peanut butter | peanuts | peanut flour, peanut butter powder
  - | 16100 | 2 tbsp=6, cup=96

Peanuts * | peanuts | groundnuts, monkey nuts, dry-roasted peanuts
  - | 16390 | 1 handful=28, peanut=1, cup=146
  salted | 16090 | 1 handful=28, peanut=1

Mixed nuts | peanuts | nuts | tree_nuts, peanut
  - | 12135 | 1 handful=28, cup=131

Trail mix | peanuts | fruit and nut mix | tree_nuts, peanut
  - | 19059 | 0.25 cup=150

Flaked almonds | chestnut | sliced almonds, slivered almonds
  - | ~12061 | 2 tbsp=6, cup=92

Almonds * | chestnut
  - | 12061 | 1 handful=28, almond=1.2, cup=143
  roasted | 12063 | 1 handful=28, almond=1.2, cup=138

Walnuts * | chestnut
  - | 12155 | 1 handful=28, walnut=4, half=2, cup=117

Cashews | chestnut | cashew nuts
  - | 12087 | 1 handful=28, cup=137, cashew=1.6
  roasted | 12085 | 1 handful=28, cup=137, cashew=1.6, tbsp=8.6

Pecans | chestnut | pecan nuts
  - | 12142 | 1 handful=28, half=1.5, cup=109

Pistachios | chestnut | pistachio nuts
  - | 12152 | 1 handful=28, cup=123, nut=0.7

Hazelnuts | chestnut | filberts
  - | 12120 | 1 handful=28, cup=115, nut=1.4

Macadamia nuts | chestnut | macadamias
  - | 12131 | 1 handful=28, nut=2.6, cup=134

Brazil nuts | chestnut
  - | 12078 | 3 nut=5, cup=133

Pine nuts | chestnut | pignoli
  - | 12147 | 1 tbsp=8.5, nut=0.17, cup=135

Chestnuts | chestnut
  - | 12167 | 5 nut=8.4, cup=143

Almond butter | jar
  - | 12195 | 2 tbsp=16, cup=250

Mixed nut butter | jar | nut butter | peanut, tree_nuts
  - | ~12195 | 2 tbsp=16, cup=250

Cashew butter | jar
  - | 12088 | 2 tbsp=16

Ground almonds | chestnut | almond flour, almond meal
  - | 12062 | 0.25 cup=100, tbsp=6.3

Marzipan | chestnut | almond paste | egg?
  - | 12071 | 30 g, cup=227

Coconut | coconut | coconut meat
  - | 12104 | 1 piece=45, medium=397, cup=80

Desiccated coconut | coconut | unsweetened coconut, dried coconut
  - | 12108 | 2 tbsp=5, cup=80

Sweetened coconut flakes | coconut | shredded coconut, coconut flakes, flaked coconut
  - | 12109 | 2 tbsp=5.3, cup=85

Coconut milk | coconut
  - | 12118 | 0.25 cup=226, can=400, tbsp=15

Light coconut milk | coconut | reduced-fat coconut milk
  - | 12118:35 + 14411:65 | 0.25 cup=236, can=400

Coconut cream | coconut
  - | 12115 | 2 tbsp=15, cup=240

Chia seeds * | sunflower | chia
  - | 12006 | 1 tbsp=12, cup=170

Flaxseed | sunflower | flax seeds, flax, flaxseed meal
  - | 12220 | 1 tbsp=10.3, tsp=3.4, cup=168

Pumpkin seeds | sunflower | pepitas
  - | 12014 | 2 tbsp=8, cup=129

Sunflower seeds | sunflower | sunflower kernels
  - | 12036 | 2 tbsp=8.8, cup=140

Sesame seeds | sunflower | sesame
  - | 12023 | 1 tbsp=9, cup=144

Hemp seeds | sunflower | hemp hearts
  - | 12012 | 1 tbsp=10

Poppy seeds | sunflower
  - | 02033 | 1 tsp=2.8, tbsp=8.8

Mixed seeds | sunflower | seeds
  - | 12036:40 + 12014:40 + 12220:20 | 1 tbsp=9

Tahini | jar | sesame paste, tahini paste
  - | 12166 | 1 tbsp=15

Sunflower seed butter | jar | sunflower butter
  - | 12040 | 2 tbsp=16
`;
