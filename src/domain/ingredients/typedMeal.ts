import { listIngredientLines } from './lineList';
import { resolveLine, type ResolvedLine } from './resolveLines';

export function resolveTypedMeal(text: string): ResolvedLine[] {
  return listIngredientLines([text])
    .flatMap(line => line.split(/,(?!\d)|;| and | with /))
    .map(part => part.trim())
    .filter(Boolean)
    .map(part => resolveLine(part, 'meal'));
}
