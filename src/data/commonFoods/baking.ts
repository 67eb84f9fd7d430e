// The notation is described in ./index.ts.
export const BAKING = `
Plain flour * | sheaf-of-rice | flour, all-purpose flour, white flour, wheat flour | gluten
  - | 20081 | 0.25 cup=125

Self-raising flour | sheaf-of-rice | self-rising flour | gluten
  - | 20082 | 0.25 cup=125

Bread flour | sheaf-of-rice | strong flour, strong white flour | gluten
  - | 20083 | 0.25 cup=137

Wholemeal flour | sheaf-of-rice | atta, wholewheat pastry flour, spelt flour | gluten
  - | 20080 | 0.25 cup=120

Cake flour | sheaf-of-rice | pastry flour | gluten
  - | 20084 | 0.25 cup=137

Rye flour | sheaf-of-rice
  - | 20064 | 0.25 cup=102

Rice flour | sheaf-of-rice | gluten-free flour
  - | 20061 | 0.25 cup=158

Oat flour | sheaf-of-rice
  - | 20132 | 0.25 cup=104

Buckwheat flour | sheaf-of-rice
  - | 20011 | 0.25 cup=120

Chickpea flour | sheaf-of-rice | gram flour, besan
  - | 16157 | 0.25 cup=92

Soy flour | sheaf-of-rice
  - | 16115 | 0.25 cup=84, tbsp=5.2

Potato starch | sheaf-of-rice | potato flour
  - | 11413 | 0.25 cup=160

Semolina | sheaf-of-rice | | gluten
  - | 20066 | 0.25 cup=167

Cornflour | ear-of-corn | corn starch
  - | 20027 | 1 tbsp=8, cup=128

Cornmeal | ear-of-corn | corn meal, yellow cornmeal, maize meal
  - | 20022 | 0.25 cup=157

Masa harina | ear-of-corn | masa, corn flour
  - | 20017 | 0.25 cup=114

Tapioca | sheaf-of-rice | tapioca starch, tapioca flour, tapioca pearls
  - | 20068 | 0.25 cup=152

Arrowroot | sheaf-of-rice | arrowroot powder
  - | 20003 | 1 tbsp=8, cup=128

Vital wheat gluten | sheaf-of-rice
  - | 48052 | 1 tbsp=8

Sugar * | spoon | white sugar, granulated sugar, caster sugar, cane sugar
  - | 19335 | 1 tsp=4.2, cup=200

Brown sugar | spoon | light brown sugar, dark brown sugar, muscovado sugar, coconut sugar, palm sugar
  - | 19334 | 1 tsp=4.6, cup=220

Icing sugar | spoon | powdered sugar, confectioners' sugar
  - | 19336 | 1 tbsp=8, cup=120, tsp=2.5

Demerara sugar | spoon | turbinado sugar, raw sugar
  - | 19908 | 1 tsp=4.6, cup=202

Sweetener | spoon | splenda, sucralose, sugar substitute, artificial sweetener
  - | 19868 | 1 packet=1, tsp=0.5, cup=24

Stevia | spoon
  - | 19918 | 1 packet=1, tsp=2

Baking powder | spoon
  - | 18369 | 1 tsp=4.6

Bicarbonate of soda | spoon | baking soda, bicarb, sodium bicarbonate
  - | 18372 | 1 tsp=4.6

Cream of tartar | spoon
  - | 18373 | 1 tsp=3

Dried yeast | spoon | yeast, active dry yeast, instant yeast, fast-action yeast
  - | 18375 | 1 tsp=4, packet=7, package=7, tbsp=12

Fresh yeast | spoon
  - | 18374 | 1 cake=17

Nutritional yeast | spoon
  - | ~18375 | 2 tbsp=5, cup=80

Vanilla extract | spoon | vanilla, vanilla essence, vanilla bean, vanilla pod, vanilla paste, extract
  - | 02050 | 1 tsp=4.2, tbsp=13, cup=208

Almond extract | spoon | almond essence
  - | ~02050 | 1 tsp=4.2, tbsp=13, cup=208

Gelatine | spoon | unflavoured gelatine
  - | 19177 | 1 envelope=7, tbsp=7

Jelly crystals | spoon | flavoured gelatine, gelatin mix, jello mix
  - | 19172 | 20 g
  sugar-free | 19175 | 20 g

Pectin | spoon
  - | 19310 | 10 g

Xanthan gum | spoon | guar gum
  - | 42281 | 1 tsp=3

Cocoa powder | chocolate-bar | cocoa, cacao powder, unsweetened cocoa, cacao
  - | 19165 | 1 tbsp=5.4, cup=86

Unsweetened baking chocolate | chocolate-bar | baking chocolate, unsweetened chocolate, cacao nibs
  - | 19078 | 30 g, cup=132

Sprinkles | spoon | hundreds and thousands
  - | ~19099 | 1 tsp=4

Vanilla icing | cupcake | icing, frosting, buttercream, vanilla frosting | milk?, soy?
  - | 19230 | 2 tbsp=17

Chocolate icing | cupcake | chocolate frosting, ganache | milk?, soy?
  - | 19226 | 2 tbsp=20

Cream cheese icing | cupcake | cream cheese frosting
  - | 19228 | 2 tbsp=17

Cake mix | cupcake | yellow cake mix, white cake mix | gluten, milk?
  - | 18144 | 43 g, package=432, box=432, cup=130

Chocolate cake mix | cupcake | | gluten, milk?
  - | 18097 | 43 g, package=432, box=432, cup=130

Brownie mix | cupcake | | gluten
  - | 18152 | 30 g, package=520, box=520, cup=130

Pancake mix | pancakes | | gluten, milk, egg?
  - | 18289 | 0.33 cup=156

Baking mix | cupcake | biscuit mix, bisquick | gluten, milk?
  - | 18010 | 0.33 cup=120

Cornbread mix | cupcake | corn muffin mix | gluten
  - | 18022 | 30 g, package=241, cup=130

Instant pudding mix | custard | pudding mix, vanilla pudding mix, instant vanilla pudding, custard powder
  - | 19202 | 25 g, package=99

Chocolate pudding mix | custard | instant chocolate pudding
  - | 19184 | 25 g, package=110

Shortcrust pastry | pie | pie crust, pie shell, pie dough, pastry case | gluten, milk?
  - | 18948 | 40 g, crust=229

Puff pastry | pie | | gluten, milk?
  - | 18337 | 50 g, sheet=245

Filo pastry | pie | filo, phyllo dough | gluten
  - | 18338 | 1 sheet=19

Graham cracker crust | pie | biscuit base, graham cracker pie crust | gluten
  - | 18942 | 25 g, crust=183

Wonton wrappers | dumpling | egg roll wrappers, dumpling wrappers | gluten, egg
  - | 18368 | 4 wrapper=8

Rice paper | flatbread | rice paper wrappers
  - | ~20133 | 2 sheet=9

Apple pie filling | canned-food
  - | 19312 | 0.33 cup=255, can=592

Cherry pie filling | canned-food | pie filling
  - | 19314 | 0.33 cup=264, can=592
`;
