// The notation is described in ./index.ts.
export const DAIRY_AND_EGGS = `
Egg * | egg | whole egg, hard-boiled egg, soft-boiled egg
  boiled | 01129 | 1 large=50, medium=44, small=38, extra large=56, cup=136, tbsp=8.5
  poached | 01131 | 1 large=50, medium=44, small=38, extra large=56
  raw | 01123 | 1 large=50, medium=44, small=38, extra large=56, cup=243

Egg white | egg | liquid egg white
  - | 01124 | 1 large=33, cup=243

Egg yolk | egg | yolk
  - | 01125 | 1 large=17, cup=243

Egg substitute | egg | liquid egg
  - | 01226 | 0.25 cup=240

Duck egg | egg
  - | 01138 | 1 egg=70

Quail egg | egg
  - | 01140 | 3 egg=9

Devilled egg | egg | deviled egg
  - | 01129:25 + 04025:4 + 02046:1 | 2 half=30

Egg salad | egg | egg mayonnaise
  - | 01129:100 + 04025:20 + 11143:10 | 0.5 cup=222

Scotch egg | egg
  - | 01129:50 + 07064:45 + 18079:14 + 04582:4 | 1 piece=113

Scrambled eggs * | cooking
  - | 01132 | 2 large=61, tbsp=13.7, cup=220

Fried egg * | cooking | sunny side up egg, egg over easy
  - | 01128 | 1 large=46

Omelette | cooking | plain omelette, egg omelette
  - | 01130 | 1 omelette=122, tbsp=15, large=61

Cheese omelette | cooking
  - | 01130:122 + 01009:28 | 1 omelette=150

Egg white omelette | cooking
  - | 01124:130 + 04582:3 | 1 omelette=133

Ham and cheese omelette | cooking | ham omelette, western omelette
  - | 01130:122 + 01009:20 + 07029:28 | 1 omelette=170

Vegetable omelette | cooking | frittata, mushroom omelette, spinach omelette
  - | 01130:122 + 11261:25 + 11334:20 + 11283:13 | 1 omelette=180

Spanish omelette | cooking | tortilla espanola
  - | 01130:70 + 11367:65 + 11283:15 + 04053:8 | 1 slice=158

Eggs Benedict | cooking
  - | 01131:100 + 18259:52 + 10998:28 + 01001:24 + 01125:14 | 1 serving=218

Shakshuka | cooking
  - | 01131:100 + 11531:180 + 11823:40 + 11283:30 + 04053:8 | 1 serving=358

Whole milk * | glass-of-milk | milk, full-fat milk, cow's milk, full cream milk
  - | 01077 | 1 cup=244, glass=250, tbsp=15

Semi-skimmed milk (2%) * | glass-of-milk | semi-skimmed milk, 2% milk, reduced-fat milk, 2% low-fat milk
  - | 01079 | 1 cup=244, glass=250

Low-fat milk (1%) | glass-of-milk | low-fat milk, 1% milk
  - | 01082 | 1 cup=244, glass=250

Skimmed milk * | glass-of-milk | fat-free milk
  - | 01085 | 1 cup=245, glass=250

Lactose-free milk | glass-of-milk
  - | ~01079 | 1 cup=244, glass=250

Chocolate milk | glass-of-milk | choc milk
  - | 01103 | 1 cup=250, glass=250

Buttermilk | glass-of-milk | low-fat buttermilk
  - | 01088 | 1 cup=245, glass=250

Goat's milk | glass-of-milk
  - | 01106 | 1 cup=244, glass=250

Kefir | glass-of-milk | drinking yogurt | milk
  - | ~01082 | 1 cup=244, glass=250

Soy milk | glass-of-milk | soymilk, soy drink, soy beverage
  - | 16139 | 1 cup=243, glass=250
  unsweetened | 16222 | 1 cup=243, glass=250

Almond milk * | glass-of-milk | nut milk
  unsweetened | 14091 | 1 cup=262, glass=250
  sweetened | 14016 | 1 cup=240, glass=250

Oat milk | glass-of-milk | oat drink
  - | 08120:9 + 04582:1.5 + 14411:89.5 | 1 cup=240, glass=250

Rice milk | glass-of-milk | rice drink
  - | 14639 | 1 cup=240, glass=250

Coconut milk drink | glass-of-milk | coconut milk beverage
  - | 14171 | 1 cup=240, glass=250

Eggnog | glass-of-milk | | milk, egg
  - | 01057 | 1 cup=254, glass=250

Evaporated milk | canned-food
  - | 01096 | 2 tbsp=15.8, can=369, cup=252
  fat-free | 01097 | 2 tbsp=15.8, can=369, cup=256
  low-fat | 01291 | 2 tbsp=15.8, can=369, cup=252

Condensed milk | canned-food | sweetened condensed milk
  - | 01095 | 2 tbsp=19, can=397, cup=306

Skimmed milk powder | jar | milk powder, dry milk, dried milk, powdered milk, nonfat dry milk, nonfat dry milk powder
  - | 01092 | 2 tbsp=4.3, cup=68, envelope=91

Whole milk powder | jar | dry whole milk
  - | 01090 | 2 tbsp=8, cup=128

Greek yogurt * | bowl-with-spoon | plain Greek yogurt, Greek-style yogurt, strained yogurt, low-fat Greek yogurt, 2% Greek yogurt
  - | 01287 | 1 pot=170, cup=245, tbsp=15

Fat-free Greek yogurt | bowl-with-spoon | 0% Greek yogurt
  - | 01256 | 1 pot=170, cup=245, tbsp=15

Whole-milk Greek yogurt | bowl-with-spoon | full-fat Greek yogurt
  - | 01293 | 1 pot=170, cup=245, tbsp=15

Vanilla Greek yogurt | bowl-with-spoon
  - | 01297 | 1 pot=170, cup=245, tbsp=15

Fruit Greek yogurt | bowl-with-spoon | strawberry Greek yogurt, blueberry Greek yogurt
  - | 01284 | 1 pot=170, cup=245, tbsp=15

Plain yogurt * | bowl-with-spoon | yogurt, natural yogurt, whole-milk yogurt, dahi
  - | 01116 | 1 pot=170, cup=245, tbsp=15

Low-fat yogurt | bowl-with-spoon
  - | 01117 | 1 pot=170, cup=245, tbsp=15

Fat-free yogurt | bowl-with-spoon
  - | 01118 | 1 pot=170, cup=245, tbsp=15

Fruit yogurt | bowl-with-spoon | strawberry yogurt, peach yogurt, flavoured yogurt, low-fat fruit yogurt, raspberry yogurt, blueberry yogurt
  - | 01121 | 1 pot=170, cup=245, tbsp=15

Vanilla yogurt | bowl-with-spoon | low-fat vanilla yogurt
  - | 01119 | 1 pot=170, cup=245, tbsp=15
  fat-free | 01295 | 1 pot=170, cup=245, tbsp=15

Light yogurt | bowl-with-spoon | diet yogurt
  - | 01184 | 1 pot=170, cup=245, tbsp=15

Skyr | bowl-with-spoon | quark, fromage frais | milk
  - | ~01256 | 1 pot=170, cup=245, tbsp=15

Soy yogurt | bowl-with-spoon | dairy-free yogurt
  - | 43476 | 1 pot=170, cup=245, tbsp=15

Yogurt parfait | bowl-with-spoon | parfait
  - | 21463 | 1 pot=149

Cheddar cheese * | cheese-wedge | cheese, cheddar, sharp cheddar, mature cheddar, sharp cheddar cheese, tasty cheese | milk
  - | 01009 | 30 g, cup=113, tbsp=7, slice=21

Reduced-fat cheddar cheese | cheese-wedge | reduced-fat cheddar, reduced-fat cheese, light cheese, half-fat cheese | milk
  - | 01260 | 30 g, cup=113, tbsp=7, slice=21

Low-fat cheddar cheese | cheese-wedge | low-fat cheddar, low-fat cheese | milk
  - | 01168 | 30 g, cup=113, tbsp=7, slice=21

Fat-free cheddar cheese | cheese-wedge | fat-free cheddar, fat-free cheese | milk
  - | 01265 | 30 g, cup=113, tbsp=7, slice=21

Mozzarella cheese * | cheese-wedge | mozzarella, buffalo mozzarella, burrata, bocconcini | milk
  - | 01026 | 30 g, cup=113, tbsp=7, slice=21
  fat-free | 42304 | 30 g, cup=113, tbsp=7, slice=21

Part-skim mozzarella cheese | cheese-wedge | part-skim mozzarella, low-fat mozzarella, low-fat mozzarella cheese, reduced-fat mozzarella cheese | milk
  - | 01028 | 30 g, cup=113, tbsp=7, slice=21

String cheese | cheese-wedge | cheese stick, cheese string | milk
  - | 01029 | 1 stick=28, cup=132, slice=28

Parmesan cheese * | cheese-wedge | parmesan, parmigiano reggiano, grana padano | milk, egg?
  - | 01032 | 2 tbsp=5, cup=100
  reduced-fat | 01204 | 2 tbsp=5, cup=100

Romano cheese | cheese-wedge | romano, pecorino, pecorino romano | milk
  - | 01038 | 2 tbsp=5, cup=100

Feta cheese * | cheese-wedge | feta | milk
  - | 01019 | 30 g, cup=150, wedge=38

Swiss cheese | cheese-wedge | emmental, jarlsberg | milk
  - | 01040 | 30 g, cup=113, tbsp=7, slice=21
  low-fat | 43589 | 30 g, cup=113, tbsp=7, slice=21

Gruyère cheese | cheese-wedge | gruyere, comte | milk
  - | 01023 | 30 g, cup=113, tbsp=7, slice=21

Gouda cheese | cheese-wedge | gouda | milk
  - | 01022 | 30 g, cup=113, tbsp=7, slice=21

Edam cheese | cheese-wedge | edam | milk
  - | 01018 | 30 g, cup=113, tbsp=7, slice=21

Babybel cheese | cheese-wedge | babybel | milk
  - | ~01018 | 1 piece=20

Brie | cheese-wedge | brie cheese | milk
  - | 01006 | 30 g, cup=144

Camembert | cheese-wedge | camembert cheese | milk
  - | 01007 | 1 wedge=38, cup=246

Blue cheese | cheese-wedge | stilton, gorgonzola, gorgonzola cheese, bleu cheese | milk
  - | 01004 | 30 g, cup=135

Roquefort | cheese-wedge | roquefort cheese | milk
  - | 01039 | 30 g, cup=130

Goat's cheese | cheese-wedge | chevre | milk
  - | 01159 | 30 g, cup=140
  hard | 01156 | 30 g, cup=140

Monterey Jack cheese | cheese-wedge | monterey jack, jack cheese, pepper jack, pepper jack cheese | milk
  - | 01025 | 30 g, cup=113, tbsp=7, slice=21
  low-fat | 42155 | 30 g, cup=113, tbsp=7, slice=21

Colby cheese | cheese-wedge | colby, colby jack | milk
  - | 01011 | 30 g, cup=113, tbsp=7, slice=21

Provolone cheese | cheese-wedge | provolone | milk
  - | 01035 | 30 g, cup=113, tbsp=7, slice=21

Muenster cheese | cheese-wedge | muenster, havarti, havarti cheese | milk
  - | 01030 | 30 g, cup=113, tbsp=7, slice=21

Fontina cheese | cheese-wedge | fontina, asiago, asiago cheese | milk
  - | 01020 | 30 g, cup=113, tbsp=7, slice=21

Cheshire cheese | cheese-wedge | red leicester, wensleydale, double gloucester | milk
  - | 01010 | 30 g, cup=113, tbsp=7, slice=21

Mexican blend cheese | cheese-wedge | mexican cheese, taco cheese | milk
  - | 01251 | 30 g, cup=113, tbsp=7, slice=21
  reduced-fat | 01209 | 30 g, cup=113, tbsp=7, slice=21

American cheese | cheese-wedge | processed cheese, cheese single | milk
  - | 01252 | 1 slice=21, cup=113
  low-fat | 43275 | 1 slice=21, cup=113

Queso fresco | cheese-wedge | queso fresco cheese | milk
  - | 01228 | 30 g, cup=122

Cotija cheese | cheese-wedge | cotija | milk
  - | 01267 | 2 tbsp=7.5, tsp=2.5

Paneer | cheese-wedge | paneer cheese, queso blanco | milk
  - | 01229 | 60 g, cup=118

Halloumi | cheese-wedge | halloumi cheese | milk
  - | ~01027 | 2 slice=30

Cheese spread | cheese-wedge | | milk
  - | 01048 | 2 tbsp=15, cup=244, slice=34

Cottage cheese * | cheese-wedge | | milk
  - | 01012 | 0.5 cup=210
  low-fat | 01015 | 0.5 cup=226
  fat-free | 01014 | 0.5 cup=145

Ricotta cheese | cheese-wedge | ricotta | milk
  - | 01036 | 0.25 cup=248
  part-skim | 01037 | 0.25 cup=248
  low-fat | ~01037 | 0.25 cup=248

Cream cheese * | cheese-wedge | soft cheese, philadelphia | milk
  - | 01017 | 2 tbsp=14.5, package=227, cup=232
  fat-free | 01186 | 2 tbsp=14.5, package=227

Light cream cheese | cheese-wedge | low-fat cream cheese, reduced-fat cream cheese | milk
  - | 43274 | 2 tbsp=15, package=227, cup=240

Neufchâtel cheese | cheese-wedge | neufchatel | milk
  - | 01031 | 2 tbsp=14.5, cup=232

Mascarpone | cheese-wedge | mascarpone cheese | milk
  - | 01017:80 + 01145:20 | 2 tbsp=15, cup=240

Butter * | butter | salted butter
  - | 01001 | 1 pat=5, tsp=4.7, knob=12, tbsp=14.2, stick=113, cup=227

Unsalted butter | butter
  - | 01145 | 1 tbsp=14.2, pat=5, stick=113, cup=227

Light butter | butter
  - | 04601 | 1 tbsp=14

Ghee | butter | clarified butter | milk
  - | 01003 | 1 tbsp=12.8, cup=205

Margarine | butter | stick margarine, tub margarine, vegan butter | milk?, soy?
  - | 04610 | 1 tbsp=14, stick=113, tsp=4.7, pat=5, cup=227

Light margarine | butter | low-fat spread, vegetable oil spread, butter spread, reduced-fat margarine, buttery spread | milk?, soy?
  - | 04128 | 1 tbsp=14.9, tsp=4.8, cup=232

Double cream | glass-of-milk | heavy cream, heavy whipping cream, whipping cream | milk
  - | 01053 | 2 tbsp=15, cup=238

Single cream | glass-of-milk | cream, light cream, table cream | milk
  - | 01050 | 2 tbsp=15, cup=240

Half and half | glass-of-milk | half and half cream | milk
  - | 01049 | 2 tbsp=15, cup=242
  fat-free | 01199 | 2 tbsp=14.5

Sour cream | glass-of-milk | soured cream | milk
  - | 01056 | 2 tbsp=12, cup=230
  fat-free | 01180 | 2 tbsp=12, cup=230

Light sour cream | glass-of-milk | low-fat sour cream, reduced-fat sour cream | milk
  - | 01179 | 2 tbsp=12, cup=230

Crème fraîche | glass-of-milk | | milk
  - | ~01052 | 2 tbsp=15, cup=238

Whipped cream | glass-of-milk | squirty cream | milk
  - | 01054 | 0.25 cup=60, tbsp=3

Whipped topping | glass-of-milk | cool whip | milk
  - | 01073 | 2 tbsp=4.5, cup=75
  low-fat | 42135 | 2 tbsp=4.5, cup=75
  fat-free | 01200 | 2 tbsp=4.5, cup=75

Coffee creamer | glass-of-milk | creamer | milk, soy?
  - | 01067 | 1 tbsp=15, cup=240

Powdered coffee creamer | glass-of-milk | coffee whitener | milk
  - | 01069 | 1 tsp=2, packet=3, cup=94
`;
