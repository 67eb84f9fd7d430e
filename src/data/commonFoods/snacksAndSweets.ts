// The notation is described in ./index.ts.
export const SNACKS_AND_SWEETS = `
Crisps * | popcorn | potato chips, chips, potato crisps, ready salted crisps
  - | 19411 | 1 bag=28, cup=20, chip=2

Flavoured crisps | popcorn | barbecue chips, salt and vinegar crisps, cheese and onion crisps | milk?, gluten?
  - | 19042 | 1 bag=28, cup=20

Baked crisps | popcorn | baked chips, baked potato chips
  - | 42283 | 1 bag=28, cup=34

Stacked crisps | popcorn | pringles | gluten, milk?
  - | 19410 | 28 g, can=198, crisp=2, cup=25

Tortilla chips | popcorn | nacho chips
  - | 19056 | 28 g, cup=26, chip=2.5
  baked | 19433 | 28 g, cup=26, chip=2.5

Nacho cheese tortilla chips | popcorn | doritos | milk
  - | 19057 | 1 bag=28, chip=2.5, cup=26

Corn chips | popcorn | fritos
  - | 19003 | 1 bag=28, cup=35

Cheese puffs | popcorn | cheetos, wotsits
  - | 19008 | 1 bag=28, cup=35

Vegetable crisps | popcorn | veggie chips
  - | 25040 | 1 bag=28, cup=20

Sweet potato crisps | popcorn | sweet potato chips
  - | 25012 | 1 bag=28, cup=20

Plantain chips | popcorn
  - | 25027 | 1 bag=28, cup=35

Banana chips | popcorn | dried banana
  - | 19400 | 28 g, cup=72

Pitta chips | popcorn | | gluten
  - | 25037 | 1 bag=28, cup=35

Prawn crackers | popcorn
  - | 25070 | 20 g, cup=20

Pork scratchings | popcorn | pork rinds, chicharrones
  - | 19041 | 1 bag=28, cup=20

Popcorn * | popcorn | air-popped popcorn, popped popcorn
  - | 19034 | 3 cup=8

Buttered popcorn | popcorn | microwave popcorn, cinema popcorn, movie popcorn | milk
  - | 25026 | 3 cup=7.9, bag=87, small=50, medium=100, large=150

Toffee popcorn | popcorn | caramel popcorn, sweet popcorn, kettle corn | milk
  - | 19039 | 1 cup=35

Wasabi peas | pea-pod | | gluten?
  - | 25066 | 28 g, cup=130

Corn nuts | ear-of-corn
  - | 19401 | 28 g, cup=85

Bombay mix | peanuts | snack mix | peanut, gluten?, soy?, tree_nuts?
  - | ~19031 | 28 g, cup=85

Pretzels | pretzel | pretzel sticks | gluten
  - | 19047 | 28 g, cup=40, pretzel=3

Soft pretzel | pretzel | | gluten
  - | 43109 | 1 medium=115, large=143, small=62

Crackers * | rice-cracker | ritz crackers, butter crackers | gluten, milk?, soy?
  - | 18229 | 5 cracker=3.2, cup=52

Saltine crackers | rice-cracker | saltines, cream crackers, soda crackers, oyster crackers | gluten
  - | 18228 | 5 cracker=3, large=10, cup=45

Wholewheat crackers | rice-cracker | wheat crackers, wholegrain crackers, triscuits | gluten
  - | 18235 | 5 cracker=4.7, cup=94

Water biscuits | rice-cracker | water crackers | gluten
  - | 28327 | 4 cracker=3.5

Cheese crackers | rice-cracker | cheez-it, goldfish crackers, mini cheddars | gluten, milk
  - | 18214 | 30 g, cracker=1, cup=62

Crispbread | rice-cracker | ryvita, rye crackers | gluten
  - | 18216 | 2 piece=10, crispbread=10, cracker=5.8, cup=55

Oatcakes | rice-cracker | oat cakes | gluten
  - | 08120:82 + 04055:15 + 02047:1.5 | 3 piece=11

Matzo | rice-cracker | matzo meal, matzah | gluten
  - | 18217 | 1 matzo=28, cup=120

Melba toast | rice-cracker | | gluten
  - | 18220 | 4 piece=5, cup=30

Rice cakes | rice-cracker
  - | 19051 | 2 cake=9

Rice crackers | rice-cracker | | soy?
  - | 25071 | 28 g, cup=35

Granola bar * | chocolate-bar | cereal bar, muesli bar, oat bar, snack bar | gluten, tree_nuts?, peanut?
  - | 19015 | 1 bar=25

Chewy granola bar | chocolate-bar | chocolate chip granola bar | gluten, milk, soy, tree_nuts?, peanut?
  - | 19404 | 1 bar=28

Protein bar * | chocolate-bar | quest bar | milk, soy, tree_nuts?, peanut?
  - | 25067 | 1 bar=60

Energy bar | chocolate-bar | clif bar | soy, gluten, tree_nuts?, peanut?
  - | 25051 | 1 bar=68

Fruit and nut bar | chocolate-bar | nut bar, kind bar | tree_nuts, peanut, gluten
  - | 19406 | 1 bar=40

Flapjack | chocolate-bar | | gluten, milk, tree_nuts?
  - | 43100 | 1 bar=60

Milk chocolate * | chocolate-bar | chocolate, chocolate bar, candy bar, dairy milk, cadbury dairy milk, hershey bar | milk, soy?, tree_nuts?
  - | 19120 | 1 bar=44, square=6, cup=168, piece=10

Dark chocolate * | chocolate-bar | 70% dark chocolate, 85% dark chocolate, bittersweet chocolate, plain chocolate | milk?, soy?
  - | 19904 | 2 square=10, bar=100, cup=170

White chocolate | chocolate-bar | white chocolate chips | milk, soy?
  - | 19087 | 30 g, square=6, bar=85, tbsp=14, cup=170

Chocolate chips | chocolate-bar | semisweet chocolate, semi-sweet chocolate, semi-sweet chocolate chips, dark chocolate chips, chocolate chunks | milk?, soy?
  - | 19080 | 1 tbsp=11, cup=168

Chocolate with almonds | chocolate-bar | chocolate almonds | milk, soy?
  - | 19132 | 1 bar=41

Chocolate truffle | chocolate-bar | chocolates, truffle | milk, soy?, tree_nuts?
  - | 19138 | 2 piece=12

Chocolate raisins | chocolate-bar | | milk, soy?
  - | 19127 | 40 g, cup=180

Chocolate peanuts | chocolate-bar | | milk, soy?
  - | 19126 | 40 g, cup=149

Snickers | chocolate-bar | snickers bar | peanut, milk, egg, soy
  - | 19155 | 1 bar=57

Kit Kat | chocolate-bar | kitkat | gluten, milk, soy
  - | 19109 | 1 bar=42

Twix | chocolate-bar | | gluten, milk, soy
  - | 19160 | 1 package=50

Mars bar | chocolate-bar | milky way | milk, egg, gluten, soy
  - | 19135 | 1 bar=51

M&M's | candy | smarties | milk, soy, peanut?
  - | 19141 | 1 package=48, cup=208, piece=1

Peanut M&M's | candy | | milk, soy, peanut
  - | 19140 | 1 package=49, cup=170

Peanut butter cups | chocolate-bar | reese's | milk, soy, peanut
  - | 19150 | 2 piece=21

Gummy sweets | candy | sweets, candy, gummy bears, gummies, wine gums, haribo, gumdrops
  - | 19106 | 30 g, piece=3.6, small=3.2, medium=4.2, large=11.6, cup=182

Jelly beans | candy | jellybeans
  - | 19108 | 28 g, small=1.1, large=2.8

Boiled sweets | candy | hard candy, mints
  - | 19107 | 2 piece=6

Lollipop | lollipop | lolly
  - | ~19107 | 1 piece=12

Skittles | candy
  - | 19370 | 40 g, cup=205, piece=1

Candy floss | candy | cotton candy
  - | ~19335 | 30 g, cup=8

Candy corn | candy | fondant | egg?
  - | 19099 | 30 g

Liquorice | candy | | gluten
  - | ~19106 | 30 g, piece=8

Marshmallows | candy | mini marshmallows
  - | 19116 | 4 piece=7.2, cup=50

Caramels | candy | | milk
  - | 19074 | 3 piece=10.1

Toffee | candy | | milk
  - | 19383 | 2 piece=12

Fudge | candy | chocolate fudge | milk
  - | 19100 | 1 piece=17

Peanut brittle | candy
  - | 19148 | 30 g

Halva | candy | | sesame
  - | 19117 | 30 g

Nougat | candy | | egg, tree_nuts
  - | 43046 | 1 piece=14

Fruit snacks | candy | fruit leather, fruit roll-up
  - | 19919 | 1 pouch=25

Chewing gum | candy | gum
  - | 19163 | 1 piece=2, stick=3
  sugar-free | 43060 | 1 piece=2

Chocolate chip cookie * | cookie | cookie | gluten, milk, egg, soy?
  - | 18159 | 1 cookie=16, large=40

Oatmeal cookie | cookie | oatmeal raisin cookie, hobnob, oat biscuit, anzac biscuit | gluten, milk?, egg?
  - | 18178 | 1 cookie=18

Peanut butter cookie | cookie | | gluten, milk?, egg?
  - | 18185 | 2 cookie=31

Sugar cookie | cookie | | gluten, milk?, egg?
  - | 18204 | 2 cookie=16

Butter cookie | cookie | | gluten, milk?, egg?
  - | 18155 | 4 cookie=5

Shortbread | cookie | shortbread biscuit | gluten, milk
  - | 18192 | 2 piece=15, cookie=11.8

Digestive biscuit * | cookie | biscuit, digestive | gluten, milk?, egg?
  - | ~18192 | 2 biscuit=15

Chocolate digestive | cookie | chocolate biscuit, tim tam | gluten, milk, soy?
  - | 18174 | 2 biscuit=17

Jaffa cake | cookie | | gluten, egg
  - | 18133:40 + 19303:42 + 19080:18 | 2 piece=12

Rich tea biscuit | cookie | rich tea, marie biscuit | gluten, milk?, egg?
  - | 28351 | 2 biscuit=8

Chocolate sandwich cookie | cookie | oreo, oreo cookie, bourbon biscuit | gluten, soy, milk?
  - | 18166 | 3 cookie=12

Custard cream | cookie | vanilla sandwich cookie | gluten, milk?, egg?
  - | 18210 | 2 cookie=12

Ginger biscuit | cookie | gingersnap, ginger nut, gingerbread man | gluten, milk?, egg?
  - | 18172 | 2 cookie=10, large=32

Graham crackers | cookie | graham cracker crumbs | gluten, milk?, egg?
  - | 18173 | 2 cracker=14, square=7, cup=84, large=14

Fig roll | cookie | fig bar, fig newton | gluten, milk?, egg?
  - | 18170 | 2 cookie=16

Wafer biscuit | cookie | wafer | gluten, milk?, egg?
  - | 18209 | 3 wafer=9, cookie=12

Vanilla wafers | cookie | | gluten, milk?, egg?
  - | 18212 | 8 wafer=4, large=6, medium=4, small=3, cup=80

Animal crackers | cookie | | gluten, milk?, egg?
  - | 28399 | 30 g, cracker=2.5, cup=85

Ladyfingers | cookie | sponge fingers | gluten, egg
  - | 18175 | 2 piece=11, ladyfinger=11

Coconut macaroon | cookie | macaroon | egg
  - | 28309 | 1 cookie=24

Macaron | cookie
  - | 12062:30 + 19336:48 + 01124:12 + 01145:10 | 2 piece=15

Fortune cookie | fortune-cookie | | gluten, milk?, egg?
  - | 18171 | 1 cookie=8

Biscotti | cookie | | gluten, egg
  - | 20081:48 + 19335:27 + 12061:17 + 01133:5 + 01145:3 | 1 piece=25

Brownie * | chocolate-bar | chocolate brownie | gluten, egg, milk, tree_nuts?
  - | 18151 | 1 piece=56

Chocolate cake * | shortcake | chocolate fudge cake | gluten, egg, milk
  - | 18096 | 1 slice=90

Birthday cake | birthday-cake | cake, vanilla cake, iced cake, victoria sponge, red velvet cake | gluten, egg, milk
  - | 18141 | 1 slice=90

Sponge cake | shortcake | | gluten, egg, milk
  - | 18133 | 1 slice=50

Pound cake | shortcake | madeira cake, lemon drizzle cake, lemon cake, loaf cake | gluten, egg, milk
  - | 18120 | 1 slice=60

Carrot cake | shortcake | | gluten, egg, milk
  - | 18146:58 + 11124:12 + 19228:24 + 12155:6 | 1 slice=90

Cheesecake | shortcake | cheese cake | gluten, egg, milk
  - | 18147 | 1 slice=110

Fruit cake | shortcake | fruitcake, christmas cake, christmas pudding | gluten, egg, milk?, tree_nuts
  - | 18110 | 1 slice=60

Angel food cake | shortcake | | gluten, egg
  - | 18086 | 1 slice=40, cake=340

Coffee cake | shortcake | crumb cake | gluten, egg, milk
  - | 18104 | 1 slice=63

Gingerbread | shortcake | ginger cake | gluten, egg, milk
  - | 18116 | 1 slice=74

Tiramisu | shortcake | | gluten, egg, milk
  - | 18175:22 + 01017:35 + 01053:15 + 14209:16 + 19335:11 + 19165:1 | 1 slice=120

Sticky toffee pudding | shortcake | | gluten, egg, milk
  - | 18116:65 + 19364:25 + 01053:10 | 1 serving=120

Cupcake | cupcake | fairy cake | gluten, egg, milk
  - | ~18141 | 1 cupcake=65

Blueberry muffin * | cupcake | muffin | gluten, egg, milk
  - | 18274 | 1 medium=113, small=66, large=139

Chocolate chip muffin | cupcake | chocolate muffin | gluten, egg, milk
  - | 18146:85 + 19080:15 | 1 medium=113

Bran muffin | cupcake | oat bran muffin | gluten, egg, milk
  - | 18283 | 1 medium=113, small=66, large=139

Corn muffin | cupcake | | gluten, egg, milk
  - | 18279 | 1 medium=113, small=66, large=139

Éclair | shortcake | cream puff, profiterole, chocolate eclair | gluten, egg, milk
  - | 18969 | 1 piece=60

Vanilla slice | shortcake | custard slice, mille-feuille | gluten, egg, milk
  - | 18211:28 + 19168:57 + 19336:15 | 1 piece=120

Glazed doughnut * | doughnut | doughnut, ring doughnut | gluten, egg, milk
  - | 18255 | 1 medium=64, large=75, small=31

Jam doughnut | doughnut | jelly doughnut | gluten, egg, milk
  - | 18256 | 1 doughnut=85

Chocolate doughnut | doughnut | | gluten, egg, milk
  - | 18249 | 1 medium=43, doughnut=43, large=67

Churros | doughnut | | gluten, egg, milk
  - | ~36416 | 2 piece=30

Baklava | pie
  - | 18338:26 + 12155:27 + 01001:15 + 19296:16 + 19335:10 + 14411:6 | 1 piece=45

Swiss roll | shortcake | snack cake | gluten, egg, milk
  - | 18128 | 1 slice=40

Lamington | shortcake | | gluten, egg, milk
  - | 18133:55 + 19226:32 + 12108:13 | 1 piece=65

Trifle | shortcake | | gluten, egg, milk
  - | 19168:38 + 18133:20 + 09316:15 + 19173:15 + 01053:12 | 1 serving=150, cup=240

Meringue | shortcake
  - | 19335:94 + 01173:6 | 1 piece=14

Pavlova | shortcake
  - | 19335:36 + 01124:18 + 01053:32 + 09316:34 | 1 slice=120

Mochi | dango
  - | 20054:34 + 19335:30 + 14411:36 | 2 piece=35

Apple pie | pie | pie, fruit pie, apple tart | gluten, milk?, egg?
  - | 18301 | 1 slice=125

Cherry pie | pie | | gluten, milk?, egg?
  - | 18308 | 1 slice=125

Blueberry pie | pie | | gluten, milk?, egg?
  - | 18305 | 1 slice=125

Peach pie | pie | peach cobbler, cobbler | gluten, milk?, egg?
  - | 18323 | 1 slice=125

Pumpkin pie | pie | sweet potato pie | gluten, milk, egg
  - | 18326 | 1 slice=125, pie=995

Pecan pie | pie | | gluten, egg, milk?
  - | 18324 | 1 slice=125, pie=833

Lemon meringue pie | pie | lemon tart, key lime pie | gluten, egg, milk?
  - | 18320 | 1 slice=125

Custard tart | pie | egg custard pie, pastel de nata | gluten, egg, milk
  - | 18317 | 1 slice=90

Banoffee pie | pie | banana cream pie | gluten, egg, milk
  - | 18304 | 1 slice=125, pie=1186

Mince pie | pie | | gluten, milk?, tree_nuts?
  - | 18322 | 1 pie=60

Apple crumble | pie | apple crisp, crumble, fruit crumble | gluten, milk
  - | 19186 | 0.5 cup=282

Vanilla ice cream * | ice-cream | ice cream, icecream, gelato | milk, egg?
  - | 19095 | 2 scoop=66, cup=132

Chocolate ice cream | ice-cream | | milk, egg?
  - | 19270 | 2 scoop=66, cup=132

Strawberry ice cream | ice-cream | | milk, egg?
  - | 19271 | 2 scoop=66, cup=132

Light ice cream | ice-cream | low-fat ice cream | milk, egg?
  - | 19088 | 2 scoop=66, cup=132

Premium ice cream | ice-cream | ben and jerry's, haagen-dazs | milk, egg, soy?, gluten?, tree_nuts?, peanut?
  - | 19089 | 2 scoop=70, cup=214, tub=420

Frozen yogurt | ice-cream | froyo | milk, egg?
  - | 42187 | 0.5 cup=174
  low-fat | 01298 | 0.5 cup=174

Sorbet | shaved-ice | italian ice
  - | 19281 | 0.5 cup=200

Sherbet | shaved-ice | | milk, egg?
  - | 19097 | 0.5 cup=148, bar=66

Ice lolly | shaved-ice | popsicle, ice pop
  - | 19283 | 1 piece=52

Soft-serve ice cream | soft-ice-cream | soft serve | milk, egg?
  - | 19090 | 0.5 cup=172

Ice cream cone | soft-ice-cream | | milk, gluten
  - | 21028 | 1 cone=120

Ice cream bar | ice-cream | choc ice, magnum | milk, soy?
  - | 01237 | 1 bar=75

Ice cream sandwich | ice-cream | | milk, gluten, soy?
  - | 01238 | 1 piece=70

Hot fudge sundae | ice-cream | sundae, ice cream sundae | milk, egg?
  - | 21033 | 1 sundae=158

Custard | custard | egg custard | milk, egg
  - | 19168 | 0.5 cup=282

Crème caramel | custard | flan | milk, egg
  - | 19094 | 0.5 cup=306

Crème brûlée | custard | panna cotta | milk
  - | 01053:70 + 01125:15 + 19335:15 | 1 pot=120

Chocolate mousse | custard | mousse | milk, egg
  - | 19182 | 1 pot=100, cup=200

Chocolate pudding | custard | pudding | milk
  - | 19183 | 1 pot=110, cup=260

Vanilla pudding | custard | | milk
  - | 19201 | 1 pot=110, cup=260

Rice pudding | custard | | milk
  - | 19193 | 1 pot=113, cup=250, can=142

Tapioca pudding | custard | | milk
  - | 19218 | 1 pot=110, cup=250

Bread pudding | custard | bread and butter pudding | milk
  - | 18069:24 + 19168:60 + 09298:7 + 01001:5 + 19335:4 | 1 serving=170, cup=240

Jelly dessert | custard | jello, jell-o, gelatin dessert
  - | 19173 | 0.5 cup=270
  sugar-free | 19176 | 0.5 cup=234

Açaí bowl | bowl-with-spoon | smoothie bowl, acai
  - | 14056:100 + 09040:100 + 09054:70 + 08037:35 | 1 bowl=305
`;
