import { isHeading, listIngredientLines, splitTextIntoLines } from '../ingredients/lineList';
import { cleanLine } from '../ingredients/normalizeLine';
import { parseIngredientLine } from '../ingredients/parseLine';

import { MAX_RECIPE_TITLE_LENGTH } from './recipeDraft';

export interface RecipeText {
  title?: string;
  servings?: number;
  ingredientLines: string[];
  /** One step a line. */
  instructions: string;
}

type Section = 'introduction' | 'ingredients' | 'method' | 'appendix';

const SECTION_HEADINGS: readonly (readonly [Section, RegExp])[] = [
  [
    'ingredients',
    /^(?:ingredients?(?: list)?|(?:what )?you(?:'ll| will)? need)\b ?(?:[:(]|for \d|$)/i,
  ],
  [
    'method',
    /^(?:method|instructions|directions|preparation|steps|how to make(?: it)?) ?(?::(?! ?\d+ ?[hm])|$)/i,
  ],
  [
    'appendix',
    /^(?:nutrition(?:al)?\b(?! yeast).{0,30}|(?:[a-z']+ )?notes?|tips|variations|[a-z /]*(?:equipment|utensils)|tools) ?:?$/i,
  ],
];
const SERVINGS_PATTERNS = [
  /\b(?:serves|feeds|servings|portions)\b:?\s*(?:about )?(\d{1,3})\b(?![/.]\d| ?(?:g|ml|kcal)\b)/i,
  /\b(\d{1,3})(?: ?(?:-|to) ?\d+)? (?:servings|portions|people)\b(?! of)/i,
  /\b(?:makes|yields?)\b:?\s*(?:about )?(\d{1,3})\b(?![/.]\d| ?(?:g|ml)\b)/i,
];
const SERVINGS_LABEL_PATTERN = /^(?:serves|servings|portions|makes|yields?):?$/i;
const METADATA_PATTERN =
  /^(?:\(?(?:serves|feeds|servings|serving size|portions|makes|yields?)\b|(?:for )?\d+(?: ?(?:-|to) ?\d+)? (?:servings|portions|people)\.?$|(?:prep|preparation|cook|cooking|total|active|resting|baking)(?: time\b|:)|ready in|\d+ ?(?:(?:mins?|minutes|hours?|hrs?|kcal|calories)\b(?! [a-z]))|(?:author|course|cuisine|calories|difficulty|source)\b|(?:recipe )?by \D+$|https?:|www\.|jump to|print\b|save recipe|cook mode|advertisement|step \d+[.:]?$)/i;
const STEP_PATTERN =
  /^(?:step \d|preheat|heat|mix|stir(?![ -]fry)|whisk|combine|add|bake|cook|place|put|pour|bring|serve|meanwhile|in a|melt|beat|blend|boil|simmer|fry|chop|drain|toss|season|let|leave|cover|remove|transfer|fold|rinse|wash)\b(?:.* ){2}/i;
const FOOTNOTE_PATTERN = /^\s*(?:\*[A-Z].*\.\s*$|(?:Note|Tip)s?:)/;

/** Joins "Servings:" to the number that a recipe site puts on the next line. */
function joinServingsLabel(lines: string[]): string[] {
  const index = lines.findIndex(line => SERVINGS_LABEL_PATTERN.test(cleanLine(line)));
  const valueIndex = lines.findIndex((line, other) => other > index && line.trim() !== '');
  return index === -1 || valueIndex === -1
    ? lines
    : [
        ...lines.slice(0, index),
        `${lines[index]} ${lines[valueIndex]}`,
        ...lines.slice(valueIndex + 1),
      ];
}

function findServings(texts: string[]): number | undefined {
  const counts = SERVINGS_PATTERNS.flatMap(pattern =>
    texts.map(text => Number(pattern.exec(text)?.[1])),
  );
  return counts.find(count => count > 0);
}

function findSection(text: string): Section | undefined {
  return SECTION_HEADINGS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Without an Ingredients heading, a first line is the title only when it is set apart from the list. */
function startsWithTitle([first = '', second = '', ...others]: string[]): boolean {
  const firstText = cleanLine(first);
  if (/^\s*# /.test(first) || findServings([firstText]) !== undefined) {
    return true;
  }
  const isDoubleSpaced =
    others.length > 1 && others.every((line, index) => index % 2 === 0 || !line.trim());
  const startsList = /^\s*\p{L}/u.test(first) && /^\s*[^\p{L}\p{N}\s(.]/u.test(second);
  const isSetApart =
    (second.trim() === '' && others.length > 0 && !isDoubleSpaced) ||
    startsList ||
    isHeading(second) ||
    METADATA_PATTERN.test(cleanLine(second));
  return (
    isSetApart &&
    (first.startsWith('#') || !isHeading(first)) &&
    parseIngredientLine(first).measure === ''
  );
}

function groupLinesBySection(lines: string[]): Record<Section, string[]> {
  const groups: Record<Section, string[]> = {
    introduction: [],
    ingredients: [],
    method: [],
    appendix: [],
  };
  const hasHeading = lines.some(line => findSection(cleanLine(line)) === 'ingredients');
  const hasTitle = !hasHeading && startsWithTitle(lines);
  let section: Section = hasHeading ? 'introduction' : 'ingredients';
  for (const [index, line] of lines.entries()) {
    const text = cleanLine(line);
    const nextSection = findSection(text);
    if (nextSection) {
      section = nextSection;
      groups[section].push(text.replace(/^[^:]*:?/, ''));
    } else if (METADATA_PATTERN.test(text)) {
      continue;
    } else if (hasTitle && index === 0) {
      groups.introduction.push(line);
    } else {
      const isProse = STEP_PATTERN.test(text) || FOOTNOTE_PATTERN.test(line);
      groups[section === 'ingredients' && isProse ? 'method' : section].push(line);
    }
  }
  return groups;
}

/** Reads a pasted ingredient list, or a whole recipe with its title, servings and method. */
export function parseRecipeText(text: string): RecipeText {
  const lines = joinServingsLabel(splitTextIntoLines(text.trim()));
  const { introduction, ingredients, method } = groupLinesBySection(lines);
  const title = introduction.map(cleanLine).find(Boolean);
  return {
    title: title
      ?.slice(0, MAX_RECIPE_TITLE_LENGTH)
      .replace(/[ ,(-]+(?:serves|makes|\d+ servings)\b.*$/i, ''),
    servings: findServings(lines.filter(line => !method.includes(line)).map(cleanLine)),
    ingredientLines: listIngredientLines(ingredients),
    instructions: method.map(cleanLine).filter(Boolean).join('\n'),
  };
}
