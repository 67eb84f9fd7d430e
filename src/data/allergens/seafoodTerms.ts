import type { TermSet } from './termSet';

export const MEATLESS_QUALIFIERS = 'vegan, vegetarian, plant based';
export const ANCHOVY_CONDIMENTS = 'worcestershire, worcester sauce, caesar dressing';

export const FISH_TERMS: TermSet = {
  ingredients: `anchovy, albacore, barramundi, basa, bass, seabass, bluefish, bonito, bream,
    branzino, burbot, butterfish, carp, catfish, arctic char, cisco, cod, codfish, coley, cusk,
    dogfish, eel, flatfish, flounder, grouper, haddock, hake, halibut, herring, hoki, john dory,
    kingfish, kipper, ling, lingcod, mackerel, mahi, mahimahi, marlin, menhaden, milkfish,
    monkfish, mullet, pangasius, perch, pike, pilchard, plaice, pollock, pollack, pompano,
    rockfish, roughy, sablefish, saithe, saltfish, sardine, seatrout, shad, shark, skate,
    skipjack, smelt, snapper, sole, sprat, sturgeon, swai, swordfish, tilapia, tilefish, trout,
    turbot, unagi, wahoo, walleye, whitebait, whitefish, whiting, yellowfin, yellowtail, roe,
    isinglass, garum, katsuobushi, gurnard`,
  products: `fish, salmon, tuna, caviar, lox, gravlax, fishcake, surimi, imitation crab,
    crab stick, sashimi, ceviche, kedgeree, bouillabaisse, taramasalata, nicoise, puttanesca,
    dashi, nam pla, nuoc mam|cham`,
  possibleProducts: `seafood, sushi, nigiri, california roll, poke, caesar, paella, chowder,
    cioppino, tapenade, kimchi, pad thai, thai curry, green|red curry, tom yum, laksa, pho,
    miso soup, ponzu, furikake, ${ANCHOVY_CONDIMENTS}`,
  lookAlikes: `shell|cray|craw|cuttle|swedish fish, not vegan|vegetarian,
    sushi rice|vinegar|nori|ginger, paella rice`,
  exemptions: `fish free, fishless, no|without fish, ${MEATLESS_QUALIFIERS}`,
};

export const SHELLFISH_TERMS: TermSet = {
  ingredients: `shellfish, shell|cray|craw|cuttle fish, crustacean, crustacea, mollusc, mollusk,
    abalone, clam, cockle, conch, crawfish, crawdad, crayfish, cuttlefish, escargot, geoduck,
    krill, langoustine, langostino, limpet, lobster, mussel, octopus, octopuses, periwinkle,
    quahog, snail, squid, whelk, winkle, yabby`,
  products: `shrimp, prawn, crab, crabmeat, crabcake, oyster, scallop, scampi, calamari, seafood,
    frutti di mare, fruits de mer, marisco, vongole, bouillabaisse, cioppino, etouffee, belacan,
    xo sauce`,
  possibleProducts: `paella, bisque, chowder, gumbo, jambalaya, ceviche, sushi, california roll,
    surimi, fish sauce, kimchi, pad thai, thai curry, green|red curry, tom yum, laksa, sambal,
    dim sum, wonton`,
  lookAlikes: `oyster mushroom|cracker|plant|blade, crab apple, scallop squash, lobster mushroom,
    not vegan|vegetarian, sushi rice|vinegar|nori|ginger, paella rice`,
  exemptions: `shellfish free, no|without shellfish, ${MEATLESS_QUALIFIERS}`,
};
