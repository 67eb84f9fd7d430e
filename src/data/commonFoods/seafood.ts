// The notation is described in ./index.ts.
export const SEAFOOD = `
Salmon * | fish | salmon fillet, salmon steak, atlantic salmon | fish
  cooked | 15237 | 1 fillet=130, cup=140
  raw | 15236 | 1 fillet=160, cup=160
  canned | 15260 | 85 g, can=170, cup=140

Wild salmon | fish | sockeye salmon | fish
  cooked | 15086 | 1 fillet=130, cup=140
  raw | 15085 | 1 fillet=160, cup=160

Smoked salmon | fish | lox | fish
  - | 15077 | 2 slice=25, cup=136

Tuna * | fish | tuna fish, tuna in water, tuna in brine, light tuna | fish
  canned | 15121 | 1 can=120, cup=154

Tuna in oil | fish | | fish
  - | 15119 | 1 can=120, cup=146

Albacore tuna | fish | white tuna | fish
  - | 15126 | 1 can=120, cup=154

Tuna steak | fish | fresh tuna, ahi tuna, yellowfin tuna, seared tuna | fish
  cooked | 15221 | 1 steak=150
  raw | 15127 | 1 steak=150

Tuna salad | fish | tuna mayo | fish, egg
  - | 15128 | 0.5 cup=205

Cod * | fish | cod loin | fish
  cooked | 15016 | 1 fillet=130, cup=140
  raw | 15015 | 1 fillet=160, cup=160

White fish * | fish | fish, fish fillet, whitefish | fish
  cooked | ~15016 | 1 fillet=130, cup=140
  raw | ~15015 | 1 fillet=160, cup=160

Tilapia | fish | basa | fish
  cooked | 15262 | 1 fillet=87
  raw | 15261 | 1 fillet=116

Haddock | fish | | fish
  cooked | 15034 | 1 fillet=130, cup=140
  raw | 15033 | 1 fillet=160, cup=160
  smoked | 15035 | 1 fillet=130, cup=140

Pollock | fish | coley | fish
  cooked | 15067 | 1 fillet=130, cup=140
  raw | 15066 | 1 fillet=160, cup=160

Hake | fish | whiting | fish
  cooked | 15133 | 1 fillet=72
  raw | 15132 | 1 fillet=92

Halibut | fish | | fish
  cooked | 15037 | 1 fillet=130, cup=140
  raw | 15036 | 1 fillet=160, cup=160

Sole | fish | plaice, flounder | fish
  cooked | 15029 | 1 fillet=127
  raw | 15028 | 1 fillet=163

Sea bass | fish | bass, seabass, branzino, sea bream, barramundi | fish
  cooked | 15092 | 1 fillet=101
  raw | 15091 | 1 fillet=129

Snapper | fish | red snapper | fish
  cooked | 15102 | 1 fillet=170
  raw | 15101 | 1 fillet=218

Trout | fish | rainbow trout, arctic char, steelhead | fish
  cooked | 15241 | 1 fillet=71
  raw | 15240 | 1 fillet=79

Mackerel | fish | | fish
  cooked | 15047 | 1 fillet=88
  raw | 15046 | 1 fillet=112
  canned | 15048 | 85 g, can=361, cup=190

Sardines | fish | pilchards | fish
  - | 15088 | 1 can=92, small=12, sardine=12, cup=149

Sardines in tomato sauce | fish | | fish
  - | 15089 | 1 can=120, sardine=38

Anchovies | fish | anchovy paste | fish
  - | 15002 | 3 anchovy=4, fillet=4, tsp=5, can=45

Herring | fish | | fish
  cooked | 15040 | 1 fillet=143
  raw | 15039 | 1 fillet=184
  pickled | 15041 | 60 g, cup=140

Kipper | fish | smoked herring | fish
  - | 15042 | 1 fillet=65, large=65, medium=40, small=20

Catfish | fish | | fish
  cooked | 15235 | 1 fillet=143
  raw | 15234 | 1 fillet=159
  fried | 15011 | 1 fillet=87

Swordfish | fish | | fish
  cooked | 15111 | 1 piece=106
  raw | 15110 | 1 piece=136

Mahi-mahi | fish | | fish
  cooked | 15194 | 1 fillet=130, cup=140
  raw | 15023 | 1 fillet=160, cup=160

Monkfish | fish | | fish
  cooked | 15203 | 1 fillet=130, cup=140
  raw | 15054 | 1 fillet=160, cup=160

Grouper | fish | | fish
  cooked | 15032 | 1 fillet=130, cup=140
  raw | 15031 | 1 fillet=160, cup=160

Walleye | fish | pike, zander | fish
  cooked | 15204 | 1 fillet=124
  raw | 15064 | 1 fillet=159

Perch | fish | | fish
  cooked | 15061 | 1 fillet=46
  raw | 15060 | 1 fillet=60

Carp | fish | | fish
  cooked | 15009 | 1 fillet=170
  raw | 15008 | 1 fillet=218

Eel | fish | unagi | fish
  cooked | 15026 | 85 g, fillet=159
  raw | 15025 | 85 g, fillet=204

Salt cod | fish | bacalao, saltfish | fish
  - | 15018 | 50 g

Caviar | fish | fish roe, roe | fish
  - | 15012 | 1 tbsp=16

Fish fingers | fish | fish sticks | fish, gluten
  - | 15027 | 4 stick=28

Battered fish | fish | fried fish, breaded fish, battered cod | fish, gluten, milk?, egg?
  - | 36033 | 1 fillet=180

Fishcake | fish | fish cake | fish
  - | 15016:40 + 11367:40 + 18079:13 + 04582:7 | 1 piece=90

Prawns * | shrimp | king prawns, tiger prawns, jumbo shrimp | shellfish
  cooked | 15271 | 85 g, cup=145, medium=7, large=10
  raw | 15270 | 85 g, cup=145, medium=7, large=10
  canned | 15152 | 85 g, cup=145, medium=7, large=10, can=128

Breaded prawns | fried-shrimp | fried shrimp, scampi, tempura prawns, popcorn shrimp | shellfish, gluten, egg?
  - | 15150 | 85 g, large=7.5

Garlic butter prawns | shrimp | shrimp scampi, garlic prawns | shellfish
  - | 15271:82 + 01001:9 + 04053:4 + 11215:2 + 09152:3 | 150 g, cup=145

Crab | crab | crab meat, crabmeat | shellfish
  cooked | 15140 | 85 g, cup=118
  raw | 15139 | 85 g, crab=21
  canned | 15141 | 85 g, can=125, cup=135

Crab sticks | crab | imitation crab, surimi, seafood sticks, imitation crab meat | fish, shellfish, egg?, gluten?
  - | 15138 | 4 stick=17, cup=130

Crab cake | crab | | shellfish, egg, gluten
  - | 15142 | 1 cake=60

Lobster | lobster | lobster tail | shellfish
  cooked | 15148 | 85 g, cup=145
  raw | 15147 | 85 g, lobster=150

Crayfish | lobster | crawfish, langoustine | shellfish
  cooked | 15243 | 85 g
  raw | 15242 | 85 g, crayfish=3.4

Scallops | oyster | | shellfish
  cooked | 90240 | 85 g, large=15
  raw | 15172 | 85 g, large=15

Mussels | oyster | | shellfish
  cooked | 15165 | 85 g, mussel=8
  raw | 15164 | 85 g, mussel=8, large=20, medium=16, small=10, cup=150

Clams | oyster | cockles | shellfish
  cooked | 15159 | 85 g, small=9.5
  raw | 15157 | 85 g, large=20, medium=14.5, small=9, cup=227
  canned | 15160 | 85 g, cup=160

Clam juice | oyster | | shellfish
  - | 15162 | 1 cup=240

Snails | oyster | escargot | shellfish
  - | 90560 | 85 g

Oysters | oyster | | shellfish
  - | 15171 | 3 medium=50
  cooked | 15231 | 3 medium=25

Squid | squid | | shellfish
  cooked | 15175:100 + 04053:2 | 85 g
  raw | 15175 | 85 g

Calamari | squid | fried squid, fried calamari, squid rings | shellfish, gluten
  - | 15176 | 85 g

Octopus | squid | | shellfish
  cooked | 15230 | 85 g
  raw | 15166 | 85 g

Mixed seafood | shrimp | seafood, seafood mix, shellfish | shellfish
  - | 15271:40 + 15165:30 + 15175:30 | 120 g, cup=145
`;
