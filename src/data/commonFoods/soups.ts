// The notation is described in ./index.ts.
export const SOUPS = `
Chicken noodle soup * | pot-of-food | chicken soup, noodle soup | gluten, egg
  - | 06018 | 1 bowl=300, cup=245, can=530

Tomato soup * | pot-of-food | | gluten?, milk?
  - | 06559 | 1 bowl=300, cup=245
  condensed | 06159 | 0.5 cup=250, can=298

Cream of tomato soup | pot-of-food | tomato bisque | milk, gluten?
  - | 06359 | 1 bowl=300, cup=245

Vegetable soup * | pot-of-food | soup | gluten?
  - | 06067 | 1 bowl=300, cup=245

Minestrone | pot-of-food | minestrone soup | gluten
  - | 06039 | 1 bowl=300, cup=245, can=539

Lentil soup | pot-of-food
  - | 16070:42 + 06700:40 + 11125:9 + 11283:7.5 + 04053:1.5 | 1 bowl=300, cup=245

Split pea soup | pot-of-food | pea soup
  - | 06192 | 1 bowl=300, cup=245

Pea and ham soup | pot-of-food | split pea and ham soup
  - | 06050 | 1 bowl=300, cup=245, can=539

Black bean soup | pot-of-food | bean soup
  - | 36413 | 1 bowl=300, cup=245

Mushroom soup | pot-of-food | cream of mushroom soup | milk, gluten
  - | 06243 | 1 bowl=300, cup=245
  condensed | 06043 | 0.5 cup=250, can=298

Cream of chicken soup | pot-of-food | | milk, gluten
  - | 06216 | 1 bowl=300, cup=245, can=602
  condensed | 06016 | 0.5 cup=250, can=298

Cream of celery soup | pot-of-food | celery soup | milk, gluten
  - | 06210 | 1 bowl=300, cup=245, can=602
  condensed | 06010 | 0.5 cup=250, can=298

Potato soup | pot-of-food | leek and potato soup, cream of potato soup | milk, gluten?
  - | 06253 | 1 bowl=300, cup=245, can=602
  condensed | 06053 | 0.5 cup=250, can=298

Broccoli cheese soup | pot-of-food | broccoli cheddar soup, broccoli and stilton soup, broccoli soup | milk, gluten
  - | 06584:50 + 01079:50 | 1 bowl=300, cup=245

Butternut squash soup | pot-of-food | pumpkin soup, squash soup
  - | 11486:50 + 06700:39 + 11283:7 + 01050:3 + 04053:1 | 1 bowl=300, cup=245

Carrot soup | pot-of-food | carrot and coriander soup
  - | 11125:45 + 06700:45 + 11283:8.5 + 04053:1.5 | 1 bowl=300, cup=245

French onion soup | pot-of-food | onion soup
  - | 06008:62 + 11286:25 + 18030:7 + 01023:6 | 1 bowl=300, cup=245

Clam chowder | pot-of-food | chowder | shellfish, milk, gluten
  - | 27042 | 1 bowl=300, cup=245, can=521

Chicken corn chowder | pot-of-food | corn chowder | milk, gluten
  - | 06725 | 1 bowl=300, cup=245

Beef and vegetable soup | pot-of-food | beef soup | gluten?
  - | 06749 | 1 bowl=300, cup=245, can=528

Beef barley soup | pot-of-food | scotch broth
  - | 27062 | 1 bowl=300, cup=245, can=527

Chicken and rice soup | pot-of-food
  - | 06022 | 1 bowl=300, cup=245, can=539

Chicken and vegetable soup | pot-of-food | | gluten?
  - | 06024 | 1 bowl=300, cup=245

Chicken gumbo | pot-of-food | gumbo | shellfish?
  - | 06194:45 + 05014:16 + 07968:12 + 11279:12 + 11283:8 + 20081:3.5 + 04582:3.5 | 1 bowl=300, cup=245

Chicken tortilla soup | pot-of-food | tortilla soup
  - | 06194:52 + 05014:16 + 11531:20 + 16015:8 + 19056:4 | 1 bowl=300, cup=245

Gazpacho | pot-of-food
  - | 11529:62 + 11205:18 + 11821:14 + 04053:3 + 02068:2.5 + 02047:0.5 | 1 bowl=300, cup=245

Borscht | pot-of-food | beetroot soup
  - | 11081:28 + 11110:14 + 11367:10 + 06008:44 + 01056:4 | 1 bowl=300, cup=245

Seafood bisque | pot-of-food | lobster bisque, bisque | shellfish, milk, gluten
  - | 06256 | 1 bowl=300, cup=245

Fish soup | pot-of-food | fish stew, bouillabaisse, cioppino | shellfish?
  - | 06174:52 + 15016:24 + 11531:22 + 04053:2 | 1 bowl=300, cup=245

Pozole | pot-of-food | posole
  - | 06194:48 + 20030:28 + 10081:18 + 11283:6 | 1 bowl=300, cup=245

Miso soup | steaming-bowl | | fish?
  - | 14411:84 + 16112:6 + 16127:8 + 11669:2 | 1 bowl=240, cup=240

Pork wonton soup | steaming-bowl | wonton soup | gluten, egg, soy, shellfish?
  - | 27002 | 1 bowl=300, cup=245

Hot and sour soup | steaming-bowl | | egg, soy, gluten
  - | 27001 | 1 bowl=300, cup=245

Egg drop soup | steaming-bowl
  - | 27000 | 1 bowl=300, cup=245

Pork ramen | steaming-bowl | ramen, tonkotsu ramen, ramen soup
  - | 06172:330 + 20110:170 + 10081:60 + 01129:50 + 16123:14 + 04058:5 | 1 bowl=629, cup=245

Beef pho | steaming-bowl | pho, beef noodle soup
  - | 06170:380 + 20134:170 + 13959:65 + 11043:25 + 06179:6 | 1 bowl=646, cup=245

Tom yum soup | steaming-bowl | tom yum
  - | 06194:70 + 15271:16 + 11261:10 + 06179:2 + 09160:2 | 1 bowl=300, cup=245

Laksa | steaming-bowl | | peanut?
  - | 06194:200 + 12118:110 + 20134:160 + 15271:60 + 11043:25 + 06179:6 | 1 bowl=561, cup=245

Chicken stock | pot-of-food | chicken broth, broth, stock, turkey broth
  - | 06194 | 1 cup=249, can=411
  low-sodium | 06970 | 1 cup=240, can=411

Beef stock | pot-of-food | beef broth
  - | 06008 | 1 cup=240, can=411
  low-sodium | 06188 | 1 cup=219, can=411

Vegetable stock | pot-of-food | vegetable broth
  - | 06700 | 1 cup=221, can=411

Fish stock | pot-of-food | fish broth, dashi
  - | 06174 | 1 cup=233, can=411

Bone broth | pot-of-food
  - | 06170 | 1 cup=240, can=411

Stock cube | salt | bouillon, bouillon cube, chicken bouillon, chicken bouillon cube, chicken stock cube, vegetable stock cube, bouillon granules | gluten?, soy?
  - | 06081 | 1 cube=4.8, tsp=3

Beef stock cube | salt | beef bouillon, beef bouillon cube | gluten?, soy?
  - | 06076 | 1 cube=3.6, tsp=3

Onion soup mix | salt | | gluten?, soy?
  - | 06094 | 1 tbsp=7.5, packet=39
`;
