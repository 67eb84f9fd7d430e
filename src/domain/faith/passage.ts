import { PASSAGES } from '../../data/generated/scripture';

export type PassageId = keyof typeof PASSAGES;

/** An unaltered excerpt of the World English Bible. */
export interface Passage {
  reference: string;
  text: string;
}

export function getPassage(id: PassageId): Passage {
  return PASSAGES[id];
}
