// The notation is described in ./index.ts.
export const BREADS = `
White bread * | bread | bread, sandwich bread | gluten, soy?
  - | 18069 | 1 slice=29, loaf=570, cup=35

Toast * | bread | white toast, toasted bread | gluten, soy?
  - | 18070 | 1 slice=27, cup=42

Wholemeal bread * | bread | brown bread | gluten, soy?
  - | 18075 | 1 slice=32, loaf=570, cup=40

Wholemeal toast * | bread | brown toast, wheat toast, wholegrain toast | gluten, soy?
  - | 18076 | 1 slice=28

Wheat bread | bread | | gluten, soy?
  - | 18064 | 1 slice=29

Multigrain bread | bread | wholegrain bread, granary bread, seeded bread | gluten, soy?
  - | 28397 | 1 slice=33

Sourdough bread * | bread | sourdough | gluten
  - | 18029 | 1 slice=50

Sourdough toast | bread | | gluten
  - | 18030 | 1 slice=45

Rye bread | bread | rye, rye toast | gluten
  - | 18060 | 1 slice=32

Pumpernickel bread | bread | pumpernickel | gluten
  - | 18044 | 1 slice=26

Raisin bread | bread | fruit loaf, malt loaf, teacake | gluten
  - | 18047 | 1 slice=32

Brioche | bread | challah, egg bread, brioche bun | gluten, egg, milk
  - | 18027 | 1 slice=40

Soda bread | bread | irish soda bread | gluten, milk
  - | 18032 | 1 slice=50

Potato bread | bread | | gluten
  - | 18971 | 1 slice=32

Sprouted bread | bread | ezekiel bread | gluten
  - | 28316 | 1 slice=38

Gluten-free bread | bread | gluten-free toast | egg?
  - | 28337 | 1 slice=35

Cornbread | bread | corn bread | gluten, milk, egg
  - | 18024 | 1 piece=65, cup=100

Hush puppies | bread | corn fritters, fritters | gluten, milk, egg
  - | 18270 | 3 piece=22, cup=152

Banana bread | bread | banana loaf | gluten, egg, milk?, tree_nuts?, soy?
  - | 18019 | 1 slice=60

Courgette bread | bread | | gluten, egg, milk?, tree_nuts?
  - | ~18019 | 1 slice=60

Pumpkin bread | bread | | gluten, egg, milk?, tree_nuts?
  - | ~18019 | 1 slice=60

French toast | bread | eggy bread | gluten, egg, milk
  - | 18269 | 2 slice=65

Bread roll | bread | roll, dinner roll, bap | gluten, soy?
  - | 18342 | 1 roll=43

Wholemeal roll | bread | wholemeal bun, wholewheat hamburger bun | gluten
  - | 18348 | 1 roll=43, large=135, medium=36

Crusty roll | bread | kaiser roll, hard roll | gluten
  - | 18353 | 1 roll=57

Burger bun | bread | hamburger bun, bun, hot dog bun, hamburger roll, hot dog roll | gluten, sesame?, soy?
  - | 18350 | 1 bun=44

English muffin | bread | | gluten, milk?
  - | 18258 | 1 muffin=57
  wholemeal | 18266 | 1 muffin=66

Crumpet | bread | | gluten
  - | 20081:50 + 14411:48 + 18375:1 + 02047:1 | 1 crumpet=55

Hot cross bun | bread | | gluten, milk?, egg?
  - | ~18047 | 1 bun=70

Breadcrumbs | bread | panko, panko breadcrumbs, dried breadcrumbs | gluten
  - | 18079 | 0.25 cup=108
  seasoned | 18376 | 0.25 cup=120

Croutons | bread | | gluten
  - | 18243 | 0.25 cup=40, cube=0.25

Stuffing | bread | bread stuffing | gluten
  - | 18082 | 0.5 cup=200

Stuffing mix | bread | | gluten
  - | 18081 | 30 g, cup=45

Baguette | baguette-bread | french bread, french stick, crusty bread, sub roll, hoagie roll | gluten
  - | ~18029 | 1 piece=64, slice=25, baguette=260, roll=85, loaf=450

Ciabatta | baguette-bread | italian bread, ciabatta roll | gluten
  - | 18033 | 2 slice=20, roll=90, loaf=400

Focaccia | baguette-bread | | gluten
  - | 18973 | 1 piece=57

Garlic bread | baguette-bread | | gluten, milk
  - | 18963 | 1 slice=43

Breadsticks | baguette-bread | bread sticks, grissini | gluten
  - | 18080 | 3 stick=5, cup=46

Bagel * | bagel | plain bagel | gluten, sesame?
  - | 18001 | 1 bagel=105, small=69, medium=105, large=131

Cinnamon raisin bagel | bagel | | gluten
  - | 18005 | 1 bagel=105, small=69, medium=105, large=131

Wholemeal bagel | bagel | wheat bagel | gluten
  - | 18968 | 1 bagel=105

Flour tortilla * | flatbread | tortilla, wrap, tortilla wrap | gluten
  - | 18364 | 1 medium=48, small=30, large=72, tortilla=48

Wholemeal tortilla | flatbread | wholemeal wrap, wholewheat flour tortilla | gluten
  - | 28295 | 1 medium=41, large=64, tortilla=41

Corn tortilla | flatbread
  - | 18363 | 2 tortilla=24

Taco shell | taco | hard taco shell
  - | 18360 | 2 medium=13.3, shell=12.9, large=21

Tostada shell | flatbread | tostada
  - | 18952 | 1 piece=12.3

Pitta bread | flatbread | pitta, flatbread, pita pocket | gluten
  - | 18041 | 1 large=60, small=28

Wholemeal pitta | flatbread | wholemeal pitta bread | gluten
  - | 18042 | 1 large=64, small=28

Naan | flatbread | naan bread, garlic naan | gluten, milk
  - | 28307 | 1 piece=90

Chapati | flatbread | roti, chapatti | gluten
  - | 28306 | 1 piece=68

Paratha | flatbread | | gluten, milk?
  - | 28286 | 1 piece=79

Poppadom | flatbread | papad, papadum
  - | 42200 | 2 piece=10

Arepa | flatbread | | milk?
  - | 36415 | 1 piece=98

Dosa | flatbread
  - | 20061:28 + 16083:9 + 14411:58 + 04582:4 + 02047:1 | 1 piece=90

Idli | flatbread
  - | 20061:26 + 16083:9 + 14411:64 + 02047:1 | 3 piece=40

Injera | flatbread | | gluten?
  - | 20142:36 + 14411:64 | 1 piece=130

Pizza base | flatbread | pizza dough, pizza crust | gluten
  - | 20083:60 + 14411:35 + 04053:3 + 18375:1 + 02047:1 | 100 g, crust=400

Pancakes * | pancakes | buttermilk pancakes, hotcakes, scotch pancakes | gluten, milk, egg
  - | 18293 | 3 pancake=38

Blueberry pancakes | pancakes | | gluten, milk, egg
  - | 18294 | 3 pancake=38

Crêpe | pancakes | | gluten, milk, egg
  - | 20081:22 + 01077:52 + 01123:20 + 01001:6 | 2 crepe=55

Yorkshire pudding | pancakes | popover | gluten, milk, egg
  - | 20081:34 + 01077:32 + 01123:26 + 04582:8 | 1 piece=30

Waffle | waffle | belgian waffle | gluten, milk, egg
  - | 18367 | 1 waffle=75

Toaster waffle | waffle | frozen waffle, eggo | gluten, milk, egg
  - | 18403 | 2 waffle=33

Croissant * | croissant | butter croissant | gluten, milk, egg
  - | 18239 | 1 medium=57, small=42, large=67

Pain au chocolat | croissant | chocolate croissant | gluten, milk, egg
  - | 18239:58 + 19080:10 | 1 piece=68

Almond croissant | croissant | | gluten, milk, egg
  - | 18239:62 + 12071:28 | 1 piece=90

Danish pastry | croissant | danish, pastry | gluten, milk, egg
  - | 18246 | 1 pastry=71, large=142, small=35

Cinnamon roll | croissant | cinnamon bun, cinnamon swirl | gluten, milk, egg
  - | 18964 | 1 roll=65

Scone | croissant | fruit scone | gluten, milk, egg
  - | 18016:85 + 09298:10 + 19335:5 | 1 scone=70

Buttermilk biscuit | croissant | american biscuit, biscuit dough, refrigerated biscuits | gluten, milk
  - | 18016 | 1 biscuit=60, small=14

Toaster pastry | croissant | pop tart | gluten, soy?
  - | 18938 | 1 piece=52

Apple strudel | croissant | strudel, apple turnover | gluten, milk, egg
  - | 18354 | 1 piece=71
`;
