// The notation is described in ./index.ts.
export const GRAINS = `
White rice * | cooked-rice | rice, long-grain rice, long-grain white rice
  cooked | 20045 | 1 cup=158
  dry | 20044 | 1 cup=185

Brown rice * | cooked-rice | wholegrain rice, long-grain brown rice
  cooked | 20037 | 1 cup=202
  dry | 20036 | 1 cup=185

Basmati rice | cooked-rice | basmati
  cooked | ~20045 | 1 cup=158
  dry | ~20044 | 1 cup=185

Jasmine rice | cooked-rice
  cooked | ~20045 | 1 cup=158
  dry | ~20044 | 1 cup=185

Short-grain rice | cooked-rice | sushi rice, arborio rice, risotto rice, pudding rice, paella rice
  cooked | 20053 | 1 cup=186
  dry | 20052 | 1 cup=200

Sticky rice | cooked-rice | glutinous rice
  cooked | 20055 | 1 cup=174
  dry | 20054 | 1 cup=185

Instant rice | cooked-rice | minute rice, instant white rice
  cooked | 20049 | 1 cup=165
  dry | 20048 | 1 cup=95

Wild rice | cooked-rice
  cooked | 20089 | 1 cup=164
  dry | 20088 | 1 cup=160

Rice pilaf | cooked-rice | pilau rice, pilaf, pilau | gluten, milk?, soy?
  - | 32003 | 1 cup=238

Spanish rice | cooked-rice | mexican rice
  - | 36417 | 1 cup=116

Coconut rice | cooked-rice
  - | 20045:85 + 12118:15 | 1 cup=170

Jollof rice | cooked-rice
  - | 20045:75 + 11547:15 + 11283:6 + 04582:4 + 02047:0.6 | 1 cup=170

Quinoa * | sheaf-of-rice
  cooked | 20137 | 1 cup=185
  dry | 20035 | 1 cup=170

Couscous | sheaf-of-rice | whole-wheat couscous
  cooked | 20029 | 1 cup=157
  dry | 20028 | 1 cup=173

Bulgur wheat | sheaf-of-rice | bulgur, bulghur, cracked wheat
  cooked | 20013 | 1 cup=182
  dry | 20012 | 1 cup=140

Pearl barley | sheaf-of-rice | barley
  cooked | 20006 | 1 cup=157
  dry | 20005 | 1 cup=200

Buckwheat | sheaf-of-rice | kasha, buckwheat groats
  cooked | 20010 | 1 cup=168
  dry | 20009 | 1 cup=164

Millet | sheaf-of-rice
  cooked | 20032 | 1 cup=174
  dry | 20031 | 1 cup=200

Spelt | sheaf-of-rice | farro, freekeh | gluten
  cooked | 20141 | 1 cup=194
  dry | 20140 | 1 cup=174

Wheat berries | sheaf-of-rice | wheat
  cooked | ~20141 | 1 cup=194
  dry | 20072 | 1 cup=192

Amaranth | sheaf-of-rice
  cooked | 20002 | 1 cup=246
  dry | 20001 | 1 cup=193

Teff | sheaf-of-rice
  cooked | 20143 | 1 cup=252
  dry | 20142 | 1 cup=193

Sorghum | sheaf-of-rice
  cooked | 20067:35 + 14411:65 | 1 cup=190
  dry | 20067 | 1 cup=190

Polenta | sheaf-of-rice
  cooked | 08164 | 1 cup=233
  dry | 08159 | 1 cup=170

Grits | sheaf-of-rice | corn grits
  cooked | 08091 | 1 cup=257, tbsp=16
  dry | 08090 | 1 cup=156, tbsp=9.7

Wheat germ | sheaf-of-rice
  - | 08084 | 2 tbsp=7, cup=113

Wheat bran | sheaf-of-rice | bran
  - | 20077 | 2 tbsp=3.6, cup=58

Oat bran | sheaf-of-rice
  - | 20033 | 0.25 cup=94

Pasta * | spaghetti | penne, fusilli, rigatoni, farfalle, rotini, pasta shells, bow tie pasta, spiral pasta, pasta spirals, ziti, orzo | gluten
  cooked | 20121 | 1 cup=140
  dry | 20120 | 1 cup=100

Spaghetti * | spaghetti | linguine, fettuccine, tagliatelle, angel hair, vermicelli, spaghetti noodles, pappardelle | gluten
  cooked | ~20121 | 1 cup=140
  dry | ~20120 | 1 cup=100

Macaroni | spaghetti | elbow macaroni, macaroni noodles | gluten
  cooked | ~20121 | 1 cup=140
  dry | ~20120 | 1 cup=100

Wholewheat pasta | spaghetti | wholewheat spaghetti, wholegrain pasta, brown pasta, wholewheat penne, wholewheat macaroni, wholewheat rotini, wholewheat fusilli, wholewheat noodles | gluten
  cooked | 20125 | 1 cup=140
  dry | 20124 | 1 cup=100

Fresh pasta | spaghetti | egg pasta | gluten, egg
  cooked | 20094 | 125 g
  raw | 20093 | 125 g

Lasagne sheets | spaghetti | lasagna noodles | gluten
  cooked | ~20121 | 2 sheet=50
  dry | ~20120 | 2 sheet=22

Gluten-free pasta | spaghetti | corn pasta
  cooked | 20092 | 1 cup=140
  dry | 20091 | 1 cup=105

Cheese tortellini | spaghetti | tortellini, tortelloni | gluten, egg, milk
  - | 22901 | 1.5 cup=108

Gnocchi | spaghetti | potato gnocchi | gluten
  - | 11367:70 + 20081:25 + 01123:5 | 1 cup=170

Egg noodles * | steaming-bowl | noodles | gluten, egg
  cooked | 20110 | 1 cup=160
  dry | 20109 | 1 cup=38

Rice noodles | steaming-bowl | rice vermicelli, pad thai noodles
  cooked | 20134 | 1 cup=176
  dry | 20133 | 56 g, cup=90

Soba noodles | steaming-bowl | soba, buckwheat noodles | gluten
  cooked | 20115 | 1 cup=114
  dry | 20114 | 56 g, cup=90

Udon noodles | steaming-bowl | udon, somen noodles, wheat noodles | gluten
  cooked | 20117 | 1 cup=176
  dry | 20116 | 56 g, cup=90

Glass noodles | steaming-bowl | cellophane noodles, bean thread noodles
  cooked | 16082:25 + 14411:75 | 1 cup=140
  dry | 16082 | 1 cup=140

Instant noodles | steaming-bowl | ramen noodles, instant ramen, pot noodle, cup noodles, maggi noodles, mi goreng | gluten, soy?
  cooked | 06583:85 + 14411:200 | 1 package=285, cup=200
  dry | 06583 | 1 package=85, cup=60

Crispy chow mein noodles | steaming-bowl | chow mein noodles, crispy noodles | gluten
  - | 20113 | 0.5 cup=56

Porridge * | bowl-with-spoon | oatmeal, cooked oats, hot cereal | gluten?
  cooked | 08121 | 1 cup=234, tbsp=14.6
  dry | ~08120 | 1 cup=81

Porridge made with milk | bowl-with-spoon | oatmeal made with milk, porridge with milk, oatmeal with milk
  - | 08120:40 + 01079:220 | 1 bowl=260, cup=240

Oats * | bowl-with-spoon | rolled oats, porridge oats, quick oats, old-fashioned oats, steel-cut oats, oat flakes | gluten?
  - | 08120 | 0.5 cup=81, tbsp=5, bowl=50

Instant oatmeal | bowl-with-spoon | instant oats, instant porridge | gluten?
  cooked | 08123 | 1 packet=177, cup=234
  dry | 08122 | 1 packet=28, cup=81

Overnight oats | bowl-with-spoon | bircher muesli
  - | 08120:45 + 01079:120 + 01287:60 + 12006:6 + 19296:9 | 1 jar=240, cup=240

Chia pudding | bowl-with-spoon
  - | 12006:28 + 01079:160 + 19353:12 | 1 jar=200, cup=240

Cream of wheat | bowl-with-spoon | farina, semolina porridge
  cooked | 08113 | 1 cup=240, tbsp=15
  dry | 08172 | 1 cup=176, tbsp=10.9

Granola * | bowl-with-spoon | | gluten, tree_nuts?
  - | 08037 | 0.5 cup=122, bowl=60

Muesli | bowl-with-spoon | | gluten, tree_nuts, milk?
  - | 43218 | 0.5 cup=82, bowl=60

Corn flakes * | bowl-with-spoon | cereal, breakfast cereal, corn flakes cereal | gluten
  - | 08020 | 1 cup=28, bowl=40

Bran flakes | bowl-with-spoon | bran flakes cereal | gluten
  - | 08029 | 1 cup=40, bowl=40

Toasted oat cereal | bowl-with-spoon | cheerios, oat cereal | gluten
  - | 08013 | 1 cup=28, bowl=40

Honey Nut Cheerios | bowl-with-spoon | | gluten, tree_nuts
  - | 08045 | 1 cup=37

Crisped rice cereal | bowl-with-spoon | rice krispies, rice cereal, crispy rice cereal, puffed rice | gluten
  - | 08065 | 1 cup=26.4

Frosted flakes | bowl-with-spoon | frosties | gluten
  - | 08069 | 1 cup=40

Raisin bran | bowl-with-spoon | sultana bran, fruit and fibre | gluten
  - | 08060 | 1 cup=59

Special K | bowl-with-spoon | | gluten, milk?
  - | 08067 | 1 cup=31

Weetabix | bowl-with-spoon | wheat biscuits, weet-bix, weetbix | gluten
  - | 42237 | 2 biscuit=18, cup=57, bowl=36

Shredded wheat | bowl-with-spoon | wheat cereal, wholegrain cereal, shreddies | gluten
  - | 08148 | 1 cup=49

All-Bran | bowl-with-spoon | bran cereal | gluten
  - | 08001 | 0.5 cup=62

Grape-Nuts | bowl-with-spoon | | gluten
  - | 08038 | 0.5 cup=116

Froot Loops | bowl-with-spoon | fruit loops | gluten
  - | 08030 | 1 cup=29

Chocolate rice cereal | bowl-with-spoon | coco pops, cocoa krispies, chocolate cereal | gluten
  - | 08014 | 1 cup=41

Corn squares cereal | bowl-with-spoon | chex, chex cereal, corn cereal
  - | 08019 | 1 cup=31
`;
