export type Size = 'small' | 'medium' | 'large';

export interface NameParts {
  /** The words that name the food, without its size or purpose. */
  foodText: string;
  /** The other clauses that describe this food, such as "finely chopped". */
  notes: string[];
  size?: Size;
}

const SIZE_PATTERNS: readonly (readonly [Size, RegExp])[] = [
  ['small', /\b(?:small|sm)\b/i],
  ['medium', /\b(?:medium|med)\b/i],
  ['large', /\b(?:large|lg|jumbo|big(?! mac))\b/i],
];
const SIZE_PREFIX_PATTERN =
  /^(?:(?:extra|very)[ -])?(?:small|sm|medium|med|large|lg|jumbo|big(?! mac))\b\.?(?:[ -]sized?)? ?/i;

const PARENTHESIS_PATTERN = /\(([^()]*)\)?/g;
const CLAUSE_SEPARATOR_PATTERN = /[,;)]| - /;
/** A clause that is only an adjective continues after its comma: "boneless, skinless chicken". */
const ADJECTIVES_PATTERN =
  /^(?:(?:[a-z-]*(?:[^e ]ed|less)|small|medium|large|ripe|fresh|firm|raw|dry|lean|whole|frozen|cold|warm|hot|soft|thick|thin|plain|sweet|green|yellow|white|very|and|[a-z]+ly)(?: |$))*$/i;
const PURPOSE_PATTERN =
  /\s(?:to (?:taste|serve|garnish|decorate|finish|coat|seal|cover)|for|(?:or more )?as needed|if|plus|such as|optional|(?:dissolved|soaked|cut|sliced|broken) in(?:to)?|at room|or (?=\d+[ /.]))\b.*$/i;
const SUBSTITUTE_PATTERN = /^(?:or|can|may|plus|\+|if|try|use|substitute|such as)(?: |$)/i;

/** Returns the clauses of `text` that precede any mention of a substitute. */
function listOwnClauses(text: string): string[] {
  const clauses = text.split(CLAUSE_SEPARATOR_PATTERN).map(clause => clause.trim());
  const endIndex = clauses.findIndex(clause => SUBSTITUTE_PATTERN.test(clause));
  return clauses.slice(0, endIndex === -1 ? undefined : endIndex).filter(Boolean);
}

/** Splits the `name` of a parsed line, such as "large onion (red), finely chopped". */
export function splitName(name: string): NameParts {
  const clauses = listOwnClauses(name.replace(PARENTHESIS_PATTERN, '').replace(/ {2,}/g, ' '));
  const nounIndex = clauses.findIndex(clause => !ADJECTIVES_PATTERN.test(clause));
  const foodClauseCount = Math.max(nounIndex, 0) + 1;
  const foodClause = clauses.slice(0, foodClauseCount).join(' ');
  const notes = [
    ...clauses.slice(foodClauseCount),
    ...[...name.matchAll(PARENTHESIS_PATTERN)].flatMap(([, text = '']) => listOwnClauses(text)),
  ].map(note => note.replace(/ or .*$/i, ''));
  const foodText = foodClause.replace(PURPOSE_PATTERN, '');
  const sizeText = [foodText, ...notes.filter(note => !note.includes(' '))].join(' ');
  return {
    foodText: foodText.replace(SIZE_PREFIX_PATTERN, ''),
    notes,
    size: findSize(sizeText),
  };
}

export function findSize(text: string): Size | undefined {
  return SIZE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
