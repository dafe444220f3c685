const ARTICLE_PATTERN = /^le(s?)[\s-]+(.+)/i;
/** H and Y are left out, since their spelling does not tell whether they elide. */
const VOWEL_PATTERN = /^[aàâeéèêiîoôœu]/i;

/** Returns `name` after "à": "au Dossen", "aux Sables", "à La Torche". */
export function prependAt(name: string): string {
  const match = ARTICLE_PATTERN.exec(name);
  return match ? `${match[1] ? 'aux' : 'au'} ${match[2]}` : `à ${name}`;
}

/** Returns `name` after "de": "du Dossen", "des Sables", "d’Étel", "de La Torche". */
export function prependOf(name: string): string {
  const match = ARTICLE_PATTERN.exec(name);
  if (match) return `${match[1] ? 'des' : 'du'} ${match[2]}`;
  return VOWEL_PATTERN.test(name) ? `d’${name}` : `de ${name}`;
}
