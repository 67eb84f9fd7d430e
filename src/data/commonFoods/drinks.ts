// The notation is described in ./index.ts.
export const DRINKS = `
Water * | droplet | tap water, still water, mineral water, bottled water, ice water
  - | 14411 | 1 glass=250, cup=237, bottle=500, fl oz=29.6

Sparkling water | droplet | soda water, club soda, seltzer, fizzy water, seltzer water
  - | 14121 | 1 glass=250, can=355, fl oz=29.6

Ice | ice | ice cubes
  - | ~14411 | 1 cup=140, cube=22

Black coffee * | hot-beverage | coffee, filter coffee, americano, cold brew, brewed coffee, long black, drip coffee, iced americano
  - | 14209 | 1 cup=237, mug=300, fl oz=29.6, small=240, medium=350, large=470

Decaf coffee | hot-beverage | decaf
  - | 14201 | 1 cup=237, mug=300, fl oz=29.6, small=240, medium=350, large=470

Espresso | hot-beverage | espresso shot
  - | 14210 | 1 shot=30, fl oz=29.6

Instant coffee granules | hot-beverage | instant coffee, coffee granules, espresso powder, coffee powder
  - | 14214 | 1 tsp=1, packet=2

White coffee | hot-beverage | coffee with milk
  - | 14209:210 + 01079:30 | 1 cup=240, mug=300, small=240, medium=350, large=470

Latte * | hot-beverage | caffe latte, cafe au lait, iced latte
  - | 01079:290 + 14210:60 | 1 medium=350, small=240, large=470, cup=240

Skinny latte | hot-beverage | skim latte
  - | 01085:290 + 14210:60 | 1 medium=350, small=240, large=470, cup=240

Oat latte | hot-beverage | oat milk latte
  - | 08120:26 + 04582:4 + 14411:260 + 14210:60 | 1 medium=350, small=240, large=470, cup=240

Soy latte | hot-beverage | soy milk latte
  - | 16139:290 + 14210:60 | 1 medium=350, small=240, large=470, cup=240

Almond latte | hot-beverage | almond milk latte
  - | 14091:290 + 14210:60 | 1 medium=350, small=240, large=470, cup=240

Vanilla latte | hot-beverage | caramel latte, caramel macchiato, pumpkin spice latte
  - | 01079:270 + 14210:60 + 19335:20 | 1 medium=350, small=240, large=470, cup=240

Cappuccino * | hot-beverage
  - | 01079:180 + 14210:60 | 1 medium=240, small=180, large=330, cup=240

Skinny cappuccino | hot-beverage | skim cappuccino
  - | 01085:180 + 14210:60 | 1 medium=240, small=180, large=330, cup=240

Oat cappuccino | hot-beverage | oat milk cappuccino, oat flat white, oat milk flat white
  - | 08120:16 + 04582:2.7 + 14411:161 + 14210:60 | 1 medium=240, small=180, large=330, cup=240

Soy cappuccino | hot-beverage | soy milk cappuccino, soy flat white, soy milk flat white
  - | 16139:180 + 14210:60 | 1 medium=240, small=180, large=330, cup=240

Almond cappuccino | hot-beverage | almond milk cappuccino, almond flat white, almond milk flat white
  - | 14091:180 + 14210:60 | 1 medium=240, small=180, large=330, cup=240

Flat white | hot-beverage
  - | 01077:140 + 14210:60 | 1 small=200, medium=280, large=360, fl oz=30

Macchiato | hot-beverage | cortado, piccolo
  - | 01077:40 + 14210:60 | 1 small=100, fl oz=30

Mocha | hot-beverage | caffe mocha
  - | 01079:260 + 14210:60 + 14181:30 | 1 medium=350, small=240, large=470, cup=240

Iced coffee | cup-with-straw | frappuccino, frappe | milk
  - | 14179 | 1 bottle=281, cup=262

Hot chocolate | hot-beverage | hot cocoa, drinking chocolate | milk
  - | 01105 | 1 cup=250, mug=300, fl oz=31, small=240, medium=350, large=470

Hot chocolate powder | hot-beverage | cocoa mix, hot chocolate mix | milk
  - | 14192 | 1 envelope=28, tbsp=9

Malted milk drink | hot-beverage | horlicks, ovaltine, milo | milk, gluten
  - | 14312 | 1 cup=265, mug=300

Tea * | teacup-without-handle | black tea, english breakfast tea, earl grey, unsweetened iced tea, unsweet tea
  - | 14355 | 1 cup=237, mug=300, bag=237, fl oz=29.6

Milky tea | teacup-without-handle | tea with milk, builder's tea, cuppa
  - | 14355:220 + 01079:30 | 1 cup=240, mug=300

Green tea | teacup-without-handle | matcha, jasmine tea
  - | 14278 | 1 cup=245, mug=300, fl oz=29.6

Herbal tea | teacup-without-handle | peppermint tea, chamomile tea, rooibos, mint tea, fruit tea, ginger tea
  - | 14381 | 1 cup=237, mug=300, fl oz=29.6

Chai latte | teacup-without-handle | chai, masala chai, chai tea
  - | 01079:190 + 14355:138 + 19335:22 | 1 medium=350, cup=240, small=240, large=470

Matcha latte | teacup-without-handle
  - | 01079:270 + 14278:68 + 19335:12 | 1 medium=350, cup=240, small=240, large=470

Sweet iced tea | cup-with-straw | iced tea, sweet tea, ice tea, sweetened iced tea
  - | 14199 | 1 glass=250, bottle=500, cup=271

Bubble tea | bubble-tea | boba, boba tea
  - | 14355:280 + 01077:130 + 20068:35 + 19335:30 | 1 medium=475, fl oz=30

Orange juice * | beverage-box | oj, juice, fruit juice
  - | 09209 | 1 glass=250, fl oz=31, cup=249

Orange juice concentrate | beverage-box | juice concentrate
  - | 09214 | 2 tbsp=17.8, can=340, fl oz=33, cup=262

Apple juice * | beverage-box | apple cider
  - | 09016 | 1 glass=250, fl oz=31, cup=248

Apple juice concentrate | beverage-box
  - | 09017 | 2 tbsp=17.6, cup=282, can=340

Grape juice | beverage-box
  - | 09135 | 1 glass=250, fl oz=32, cup=253

Grapefruit juice | beverage-box
  - | 09404 | 1 glass=250, cup=247

Pineapple juice | beverage-box
  - | 09273 | 1 glass=250, fl oz=31, cup=250

Cranberry juice | beverage-box | cranberry juice cocktail
  - | 14242 | 1 glass=250, fl oz=32, cup=253
  unsweetened | 43382 | 1 glass=250, fl oz=32, cup=253

Pomegranate juice | beverage-box
  - | 09442 | 1 glass=250, fl oz=31, cup=249

Prune juice | beverage-box
  - | 09294 | 1 glass=250, fl oz=32, cup=256

Mango juice | beverage-box | mango nectar
  - | 09436 | 1 glass=250, cup=251

Pear juice | beverage-box | pear nectar
  - | 09262 | 1 glass=250, fl oz=31, cup=250

Apricot nectar | beverage-box | peach nectar
  - | 09036 | 1 glass=250, fl oz=31, cup=251

Tomato juice | beverage-box
  - | 11540 | 1 glass=250, fl oz=30, cup=243
  low-sodium | 11886 | 1 glass=250, fl oz=30, cup=243

Vegetable juice | beverage-box | v8, green juice
  - | 11578 | 1 glass=250, fl oz=30, cup=253

Carrot juice | beverage-box
  - | 11655 | 1 glass=250, fl oz=29.5, cup=236

Coconut water | coconut
  - | 14090 | 1 glass=250, cup=245

Fruit punch | beverage-box | juice drink, fruit drink, orange squash, cordial, ribena, capri sun, blackcurrant squash
  - | 14267 | 1 glass=250, fl oz=31, cup=248

Lemonade | lemon
  - | 14293 | 1 glass=250, fl oz=31, cup=247

Kombucha | beverage-box
  - | 14355:96 + 19335:4 | 1 glass=250, bottle=470

Horchata | beverage-box | | milk?, tree_nuts?
  - | 14638 | 1 glass=250, cup=228

Cola * | cup-with-straw | coke, coca-cola, pepsi, soda, soft drink, fizzy drink, pop
  - | 14148 | 1 can=355, glass=250, bottle=500, fl oz=31, small=492, medium=676, large=984

Diet cola * | cup-with-straw | diet coke, coke zero, pepsi max, diet soda, diet pepsi, zero coke, coke no sugar, pepsi zero
  - | 14416 | 1 can=355, glass=250, bottle=500, fl oz=29.6

Diet soft drink | cup-with-straw | diet lemonade, diet dr pepper, diet mountain dew, diet sprite, sprite zero, fanta zero, slimline tonic
  - | ~14416 | 1 can=355, glass=250, bottle=500, fl oz=29.6

Lemon-lime soda | cup-with-straw | sprite, 7up, mountain dew
  - | 14144 | 1 can=355, glass=250, bottle=500, fl oz=31, small=491, medium=675, large=982

Orange soda | cup-with-straw | fanta
  - | 14150 | 1 can=355, glass=250, bottle=500, fl oz=31

Ginger ale | cup-with-straw | ginger beer
  - | 14136 | 1 can=355, glass=250, bottle=500, fl oz=30

Root beer | cup-with-straw
  - | 14157 | 1 can=355, glass=250, bottle=500, fl oz=31

Dr Pepper | cup-with-straw
  - | 14153 | 1 can=355, glass=250, bottle=500, fl oz=31

Tonic water | cup-with-straw | tonic
  - | 14155 | 1 can=355, glass=250, bottle=500, fl oz=30

Energy drink | cup-with-straw | red bull
  - | 14154 | 1 can=258, fl oz=31
  sugar-free | 14156 | 1 can=258, fl oz=31

Monster energy drink | cup-with-straw | monster, monster energy
  - | ~14154 | 1 can=500, fl oz=31
  sugar-free | ~14156 | 1 can=500, fl oz=31

Sports drink | cup-with-straw | gatorade, powerade, lucozade, isotonic drink
  - | 14460 | 1 bottle=500, fl oz=30

Fruit smoothie * | cup-with-straw | smoothie, berry smoothie, banana smoothie, strawberry banana smoothie | milk
  - | 21521 | 1 glass=300, cup=245, fl oz=28.9

Green smoothie | cup-with-straw
  - | 09040:100 + 09176:70 + 11457:35 + 14091:145 | 1 glass=350, cup=245

Mango lassi | cup-with-straw | lassi
  - | 01116:140 + 09176:90 + 01077:55 + 19335:15 | 1 glass=300, cup=245

Vanilla milkshake | cup-with-straw | milkshake, shake
  - | 01111 | 1 glass=313, fl oz=28.4

Chocolate milkshake | cup-with-straw | chocolate shake
  - | 01110 | 1 glass=300, fl oz=28.4

Strawberry milkshake | cup-with-straw | strawberry shake
  - | 14428 | 1 glass=300, fl oz=23.5

Protein shake * | cup-with-straw | whey shake, whey protein shake
  - | 14066:32 + 14411:300 | 1 shake=332, cup=245

Protein shake made with milk | cup-with-straw
  - | 14066:32 + 01079:300 | 1 shake=332, cup=250

Whey protein powder * | jar | protein powder, whey, whey protein
  - | 14066 | 1 scoop=32, tbsp=6, cup=97

Soy protein powder | jar | vegan protein powder, plant protein powder
  - | 14067 | 1 scoop=32, tbsp=6

Beer * | beer-mug | lager, ale, bitter, stout, guinness, heineken, corona, budweiser, stella, peroni, pilsner | gluten
  - | 14003 | 1 can=356, imperial pint=570, american pint=475, bottle=356, fl oz=29.7

Light beer | beer-mug | light lager, bud light, coors light, miller lite, michelob ultra | gluten
  - | 14006 | 1 can=356, imperial pint=570, american pint=475, bottle=356, fl oz=29.5

Strong beer | beer-mug | ipa, craft beer, pale ale | gluten
  - | 14251 | 1 can=356, imperial pint=570, american pint=475, bottle=356, fl oz=31

Alcohol-free beer | beer-mug | non-alcoholic beer | gluten
  - | 14305 | 1 can=356, imperial pint=570, american pint=475, bottle=356, fl oz=29.6, cup=237

Cider (alcoholic) | beer-mug | cider, hard cider
  - | 14106:45 + 09016:25 + 14411:30 | 1 can=356, imperial pint=570, american pint=475, bottle=356

Alcopop | beer-mug | hard lemonade | gluten?
  - | 14239 | 1 bottle=335, fl oz=29.9

Hard seltzer | beer-mug | white claw
  - | 14051:42 + 14121:313 | 1 can=355, fl oz=29.6

Red wine * | wine-glass | wine, merlot, cabernet sauvignon, pinot noir, shiraz, malbec
  - | 14096 | 1 glass=147, bottle=745, cup=236, fl oz=29.4

White wine * | wine-glass | chardonnay, sauvignon blanc, pinot grigio, riesling, dry white wine
  - | 14106 | 1 glass=147, bottle=745, cup=236, fl oz=29.4

Rosé wine | wine-glass | rose
  - | 14253 | 1 glass=147, bottle=745, cup=236, fl oz=30

Sparkling wine | clinking-glasses | champagne, prosecco, cava
  - | ~14106 | 1 glass=125, bottle=745, fl oz=29.4

Port wine | wine-glass | port, dessert wine, marsala, madeira
  - | 14057 | 1 glass=60, fl oz=29.5

Sherry | wine-glass | dry sherry, vermouth
  - | 14536 | 1 glass=60, fl oz=29.5

Cooking wine | wine-glass | rice wine, shaoxing wine, mirin, cooking sherry
  - | 43154 | 1 tbsp=15, tsp=4.9, fl oz=29

Sake | sake
  - | 43479 | 1 glass=90, fl oz=29.1

Vodka | tumbler-glass | spirits, liquor
  - | 14051 | 1 shot=42, fl oz=27.8, glass=50

Gin | tumbler-glass
  - | 14037 | 1 shot=42, fl oz=27.8, glass=50

Whisky | tumbler-glass | bourbon, scotch
  - | 14052 | 1 shot=42, fl oz=27.8, glass=50

Rum | tumbler-glass
  - | 14050 | 1 shot=42, fl oz=27.8, glass=50

Tequila | tumbler-glass
  - | ~14037 | 1 shot=42, fl oz=27.8, glass=50

Brandy | tumbler-glass | cognac
  - | ~14037 | 1 shot=42, fl oz=27.8, glass=50

Coffee liqueur | tumbler-glass | kahlua
  - | 14414 | 1 shot=42, fl oz=35, glass=50

Orange liqueur | tumbler-glass | liqueur, triple sec, cointreau, grand marnier, campari, aperol
  - | ~14414 | 1 shot=42, fl oz=35, glass=50

Amaretto liqueur | tumbler-glass | amaretto | tree_nuts?
  - | ~14414 | 1 shot=42, fl oz=35, glass=50

Irish cream liqueur | tumbler-glass | baileys, irish cream | milk
  - | 14415 | 1 shot=42, fl oz=31, glass=50

Gin and tonic | cocktail-glass | g&t, vodka tonic
  - | 14037:42 + 14155:160 | 1 glass=202

Rum and cola | cocktail-glass | rum and coke
  - | 14050:42 + 14148:160 | 1 glass=202

Vodka and soda water | cocktail-glass | vodka soda, vodka and soda
  - | 14051:42 + 14121:160 | 1 glass=202

Whisky and cola | cocktail-glass | whisky and coke, jack and coke, bourbon and coke
  - | 14052:42 + 14148:160 | 1 glass=202

Margarita | cocktail-glass | cocktail
  - | 14037:60 + 09160:28 + 19335:12 + 14411:20 | 1 glass=120

Mojito | tropical-drink
  - | 14050:45 + 09160:25 + 19335:15 + 14121:120 | 1 glass=205

Martini | cocktail-glass
  - | 14037:65 + 14536:12 | 1 glass=77

Piña colada | tropical-drink
  - | 14017 | 1 glass=200, fl oz=31

Daiquiri | cocktail-glass
  - | 14010 | 1 glass=90, fl oz=30

Whisky sour | cocktail-glass | | egg?
  - | 14531 | 1 glass=105, fl oz=30

Sangria | wine-glass
  - | 14096:65 + 09209:20 + 14144:15 | 1 glass=220

Mimosa | clinking-glasses | buck's fizz
  - | 14106:50 + 09209:50 | 1 glass=150

Spritz | wine-glass | aperol spritz
  - | 14106:90 + 14414:25 + 14121:65 | 1 glass=180
`;
