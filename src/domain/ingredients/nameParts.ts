export type Size = 'mini' | 'small' | 'medium' | 'large';

export interface NameParts {
  /** The words that name the food, without its size or purpose. */
  foodText: string;
  /** The other clauses that describe this food, such as "finely chopped". */
  notes: string[];
  size?: Size;
}

const SIZE_PATTERNS: readonly (readonly [Size, RegExp])[] = [
  ['mini', /\b(?:mini(?! cheddars| eggs|[ -]wheats)|fun[ -]sized?)\b/i],
  ['small', /\b(?:small|sm)\b/i],
  ['medium', /\b(?:medium|med)\b/i],
  ['large', /\b(?:large|lg|jumbo|king[ -]sized?|big(?! mac))\b/i],
];
const SIZE_PREFIX_PATTERN =
  /^(?:(?:extra|very)[ -])?(?:mini(?! cheddars| eggs|[ -]wheats)|(?:fun|king)(?=[ -]size)|small|sm|medium|med|large|lg|jumbo|big(?! mac))\b\.?(?:[ -]sized?)? ?/i;

const PARENTHESIS_PATTERN = /\(([^()]*)\)?/g;
const CLAUSE_SEPARATOR_PATTERN = /[,;)]| - /;
const ADJECTIVE_PATTERN =
  /^(?:[a-z-]*(?:[^e]ed|less|[^l]ly)|(?:low|non|no|reduced)(?:-[a-z-]+)?|[a-z]+-free|sodium|bone-in|skin-on|small|medium|large|ripe|fresh|firm|raw|dry|lean|whole|frozen|beaten|cold|warm|hot|soft|thick|thin|plain|sweet|\d+%|skim|red|brown|black|green|yellow|white|very|and|or)?$/i;
const PURPOSE_PATTERN =
  /\s(?:to (?:taste|serve|garnish|decorate|finish|coat|seal|cover)|for|(?:or more )?as needed|if|plus|such as|optional|(?:dissolved|soaked|cut|sliced|broken) in(?:to)?|at room|or (?=\d+[ /.]))\b.*$/i;
const STATE_CHOICE_PATTERN =
  /\b(fresh|frozen|canned|dried)(?:(?:,| or|, or) (?:fresh|frozen|canned|dried))+/i;
const SUBSTITUTE_PATTERN = /^(?:or|can|may|plus|\+|if|try|use|substitute|such as)(?: |$)/i;

/** Returns the clauses of `text` that precede any mention of a substitute. */
function listOwnClauses(text: string): string[] {
  // Of "fresh, canned or frozen", only the first state applies.
  const clauses = text
    .replace(STATE_CHOICE_PATTERN, '$1')
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map(clause => clause.trim());
  const endIndex = clauses.findIndex(clause => SUBSTITUTE_PATTERN.test(clause));
  return clauses.slice(0, endIndex === -1 ? undefined : endIndex).filter(Boolean);
}

/** Splits the `name` of a parsed line, such as "large onion (red), finely chopped". */
export function splitName(name: string): NameParts {
  const clauses = listOwnClauses(name.replace(PARENTHESIS_PATTERN, '').replace(/ {2,}/g, ' '));
  // A clause of adjectives continues after its comma: "boneless, skinless chicken".
  const nounIndex = clauses.findIndex(clause => !isDescription(clause));
  const foodClauseCount = Math.max(nounIndex, 0) + 1;
  const foodClause = clauses.slice(0, foodClauseCount).join(' ');
  const notes = [
    ...clauses.slice(foodClauseCount),
    ...[...name.matchAll(PARENTHESIS_PATTERN)].flatMap(([, text = '']) => listOwnClauses(text)),
  ].map(note => note.replace(/ or .*$/i, ''));
  const foodText = foodClause.replace(PURPOSE_PATTERN, '');
  const sizeText = [foodText, ...notes.filter(note => !note.includes(' '))].join(' ');
  return {
    foodText: removeSize(foodText),
    notes,
    size: findSize(sizeText),
  };
}

/** Returns whether `text` only describes a food, as "lightly toasted" does, without naming one. */
export function isDescription(text: string): boolean {
  return text.split(/[ ,]+/).every(word => ADJECTIVE_PATTERN.test(word));
}

export function removeSize(text: string): string {
  return text.replace(SIZE_PREFIX_PATTERN, '');
}

export function findSize(text: string): Size | undefined {
  return SIZE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
