// The notation is described in ./index.ts.
export const SEASONINGS = `
Salt * | salt | table salt, sea salt, kosher salt
  - | 02047 | 1 pinch=0.4, tsp=6, tbsp=18, cup=292

Salt and pepper | salt
  - | 02047:70 + 02030:30 | 1 pinch=0.4, tsp=4.5

Garlic salt | salt | seasoned salt, celery salt, onion salt, seasoning salt
  - | 02047:75 + 02020:25 | 1 pinch=0.4, tsp=5

Black pepper | salt | pepper, peppercorns, ground pepper, lemon pepper
  - | 02030 | 1 pinch=0.1, tsp=2.3, tbsp=6.9

White pepper | salt
  - | 02032 | 1 tsp=2.4, tbsp=7.1

Cinnamon | salt | cinnamon stick, cinnamon powder
  - | 02010 | 1 tsp=2.6, stick=3, tbsp=7.8

Cumin | salt | cumin seeds, jeera, cumin powder
  - | 02014 | 1 tsp=2.1, tbsp=6

Ground coriander | salt | coriander seeds, coriander powder
  - | 02013 | 1 tsp=1.8, tbsp=5

Turmeric | salt | turmeric powder
  - | 02043 | 1 tsp=3, tbsp=9.4

Ground ginger | ginger-root | ginger powder, dried ginger
  - | 02021 | 1 tsp=1.8, tbsp=5.2

Garlic powder | garlic | garlic granules, granulated garlic, dried garlic
  - | 02020 | 1 tsp=3.1, tbsp=9.7

Onion powder | onion | onion granules
  - | 02026 | 1 tsp=2.4, tbsp=6.9

Dried onion | onion | onion flakes, dehydrated onion
  - | 11284 | 1 tbsp=5, cup=56

Curry powder | salt | garam masala, ras el hanout
  - | 02015 | 1 tsp=2, tbsp=6.3

Nutmeg | salt
  - | 02025 | 1 tsp=2.2, tbsp=7

Mace | salt
  - | 02022 | 1 tsp=1.7, tbsp=5.3

Cloves | salt | ground cloves
  - | 02011 | 1 tsp=2.1, piece=0.1, tbsp=6.5

Allspice | salt
  - | 02001 | 1 tsp=1.9, tbsp=6

Cardamom | salt | cardamom pods
  - | 02006 | 1 tsp=2, pod=0.2, tbsp=5.8

Mixed spice | salt | pumpkin pie spice, apple pie spice, five spice, spices, five-spice powder
  - | 02035 | 1 tsp=1.7, tbsp=5.6

Mustard powder | salt | dry mustard, mustard seeds, ground mustard
  - | 02024 | 1 tsp=2, tbsp=6.3

Fennel seeds | salt
  - | 02018 | 1 tsp=2, tbsp=5.8

Caraway seeds | salt | caraway
  - | 02005 | 1 tsp=2.1, tbsp=6.7

Celery seed | salt
  - | 02007 | 1 tsp=2, tbsp=6.5

Fenugreek | salt | fenugreek seeds
  - | 02019 | 1 tsp=3.7, tbsp=11.1

Star anise | salt | anise, aniseed, anise seed
  - | 02002 | 1 tsp=2.1, piece=0.5, tbsp=6.7

Saffron | salt | saffron threads
  - | 02037 | 1 pinch=0.1, tsp=0.7, tbsp=2.1

Taco seasoning | salt | fajita seasoning, taco seasoning mix, cajun seasoning, seasoning, seasoning mix, seasoning blend | milk?
  - | 02075 | 1 tsp=2.9, packet=28, package=28

Poultry seasoning | salt
  - | 02034 | 1 tsp=1.5, tbsp=4.4

Paprika | hot-pepper | smoked paprika, sweet paprika
  - | 02028 | 1 tsp=2.3, tbsp=6.8

Chilli powder | hot-pepper | chipotle powder, chilli seasoning
  - | 02009 | 1 tsp=2.7, tbsp=8

Cayenne pepper | hot-pepper | cayenne, ground red pepper
  - | 02031 | 1 tsp=1.8, tbsp=5.3

Chilli flakes | hot-pepper | red pepper flakes, crushed red pepper, pepper flakes, crushed chillies
  - | ~02031 | 1 tsp=1.8, tbsp=5.3

Basil | herb
  fresh | 02044 | 1 tbsp=2.6, leaf=0.5, cup=24, bunch=50, sprig=2
  dried | 02003 | 1 tbsp=2.1, tsp=0.7

Parsley | herb | flat-leaf parsley, italian parsley
  fresh | 11297 | 1 tbsp=3.8, cup=60, sprig=1, bunch=60
  dried | 02029 | 1 tbsp=1.6, tsp=0.5

Parsley flakes | herb
  - | ~02029 | 1 tbsp=1.6, tsp=0.5

Coriander | herb | cilantro
  fresh | 11165 | 1 tbsp=1, sprig=2.2, cup=16, bunch=60
  dried | 02012 | 1 tbsp=1.8, tsp=0.6

Mint | herb | spearmint, peppermint
  fresh | 02065 | 1 tbsp=3, leaf=0.15, cup=45, sprig=1, bunch=40
  dried | 02066 | 1 tbsp=1.6, tsp=0.5

Dill | herb | dill weed
  fresh | 02045 | 1 tbsp=0.6, sprig=0.2, cup=8.9, bunch=25
  dried | 02017 | 1 tbsp=3.1, tsp=1

Chives | herb
  - | 11156 | 1 tbsp=3, tsp=1

Rosemary | herb
  fresh | 02063 | 1 tsp=0.7, tbsp=1.7, sprig=1
  dried | 02036 | 1 tsp=1.2, tbsp=3.3

Thyme | herb
  dried | 02042 | 1 tsp=1, tbsp=2.7
  fresh | 02049 | 1 tsp=0.8, sprig=0.5

Oregano | herb
  dried | 02027 | 1 tsp=1

Sage | herb
  dried | 02038 | 1 tsp=0.7, tbsp=2

Tarragon | herb
  dried | 02041 | 1 tsp=0.6, tbsp=1.8

Marjoram | herb
  dried | 02023 | 1 tsp=0.6, tbsp=1.7

Bay leaf | herb | bay
  dried | 02004 | 1 leaf=0.2, tsp=0.6, tbsp=1.8

Mixed herbs | herb | italian seasoning, herbs, herbes de provence, italian herbs, italian herb seasoning, salt-free seasoning
  dried | 02027:40 + 02003:30 + 02042:30 | 1 tsp=1

Lime leaves | herb | kaffir lime leaves, makrut lime leaves
  - | ~02004 | 1 leaf=0.3

Curry leaves | herb
  - | ~02004 | 1 leaf=0.1, sprig=1

Garlic paste | garlic | garlic puree
  - | ~11215 | 1 tsp=5

Food colouring | droplet | food coloring, food dye
  - | ~14411 | 1 tsp=5

Lemongrass | herb | lemon grass
  - | 11972 | 1 stalk=20, tbsp=4.8, cup=67

Spirulina | herb
  - | 11667 | 1 tsp=2.3, tbsp=7, cup=112
`;
