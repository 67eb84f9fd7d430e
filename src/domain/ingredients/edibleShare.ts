import type { Food, FoodContext } from '../catalog/food';

import type { NameParts } from './nameParts';
import type { ParsedLine } from './parseLine';

// SR28 gives 253 g of drained chickpeas for a can of 448 g, and 211 g of corn for one of 340 g.
const DRAINED_SHARE = 0.6;
const DRAINED_SHARE_OF_FISH_OR_MEAT = 0.8;
/** For a cut whose catalog row is boneless. SR28 gives 32% for a whole chicken. */
const ASSUMED_BONE_PERCENT = 30;

const CONTAINER_PATTERN = /\b(?:cans?|tins?|jars?)\b(?! (?:also|use|be))/i;
const FISH_OR_MEAT_PATTERN = /^(?:fish|salmon|crustaceans|mollusks|chicken|turkey)/i;
const STATED_REFUSE_PATTERN =
  /\b(?:bone[ -]in|on the bone|(?:in|with) (?:the |their )?(?:shell|bone|pod)s?|shell[ -]on|unshelled)\b/i;
const SOLD_WITH_REFUSE_PATTERN =
  /\b(?:whole (?:chicken|turkey|duck|fish)$|chicken (?:pieces|legs?|quarters)|drumsticks?|wings?|ribs|shanks?|oxtail|mussels|clams)/i;
const WITHOUT_REFUSE_PATTERN = /\b(?:boneless|shelled|shucked|canned|frozen|meat)\b/i;
const TRIMMING_PATTERN =
  /\b(?:peeled|trimmed|cored|(?:de-?)?seeded|pitted|stoned|shelled|hulled)\b/i;

function getDrainedShare(line: ParsedLine, food: Food): number {
  const text = `${line.measure} ${line.name}`;
  const isNetWeight = CONTAINER_PATTERN.test(text) && !/drained weight/i.test(text);
  if (!isNetWeight || !/\bdrained\b/i.test(food.description)) {
    return 1;
  }
  return FISH_OR_MEAT_PATTERN.test(food.description)
    ? DRAINED_SHARE_OF_FISH_OR_MEAT
    : DRAINED_SHARE;
}

function getRefusePercent(
  { foodText, notes }: NameParts,
  food: Food,
  context: FoodContext,
): number {
  const text = [foodText, ...notes].join(', ');
  const isSoldWithRefuse = context === 'recipe' && SOLD_WITH_REFUSE_PATTERN.test(foodText);
  if (
    STATED_REFUSE_PATTERN.test(text) ||
    (isSoldWithRefuse && !WITHOUT_REFUSE_PATTERN.test(text))
  ) {
    return food.refusePercent || ASSUMED_BONE_PERCENT;
  }
  // "1 kg potatoes, peeled" is weighed before peeling, and "1 kg peeled potatoes" after it.
  const isTrimmedLater = context === 'recipe' && notes.some(note => TRIMMING_PATTERN.test(note));
  return isTrimmedLater ? food.refusePercent : 0;
}

/** Returns the share of a purchased weight that remains after draining, boning or peeling. */
export function calculateEdibleShare(
  line: ParsedLine,
  name: NameParts,
  food: Food,
  context: FoodContext,
): number {
  const drainedShare = getDrainedShare(line, food);
  return drainedShare < 1 ? drainedShare : 1 - getRefusePercent(name, food, context) / 100;
}
