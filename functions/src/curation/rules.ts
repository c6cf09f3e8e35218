import type { MeasuredAsset } from './MeasuredAsset';

const NEGATION_PATTERN =
  /^(no|not|never|don'?t|without|exclude|skip|hide|avoid|ignore|remove|out)$/;
const DOCUMENT_PATTERN = /^(receipt|document|doc|invoice|bill|paperwork|paper|page|scan)s?$/;
/** Screenshots never reach curation, so a rule against them is always followed. */
const SCREENSHOT_PATTERN = /^screenshots?$/;
const FILLER_WORDS = new Set(
  `a all always an and any anything are contain containing do ever from i image images in include
  is leave like my nor of or other photo photos pick picture pictures please post posts printed
  scanned shot shots show showing that the use want with`.split(/\s+/)
);

/** Returns the excluded subjects, or null unless the whole rule excludes measurable ones. */
function parseExcludedSubjects(text: string): string[] | null {
  const words = text
    .toLowerCase()
    .replaceAll('’', "'")
    .match(/[\p{L}\p{N}']+/gu);
  const [negation, ...rest] = words?.filter((word) => !FILLER_WORDS.has(word)) ?? [];
  // "No receipts, no documents" repeats its negation; "don't skip receipts" reverses it.
  const subjects = rest.filter((word) => word !== negation);
  const isMeasurable = (word: string) =>
    DOCUMENT_PATTERN.test(word) || SCREENSHOT_PATTERN.test(word);
  const isExclusion = NEGATION_PATTERN.test(negation ?? '') && subjects.length > 0;
  return isExclusion && subjects.every(isMeasurable) ? subjects : null;
}

export function doesRuleRequireAi(text: string): boolean {
  return parseExcludedSubjects(text) === null;
}

/** Applies the rules that need no model. */
export function isExcludedByRules({ analysis }: MeasuredAsset, rules: string[]): boolean {
  return (
    analysis.isDocument &&
    rules.some((rule) => parseExcludedSubjects(rule)?.some((word) => DOCUMENT_PATTERN.test(word)))
  );
}
