const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Unicode decomposition leaves these characters unchanged.
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '’': "'",
};

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the key by which names are compared and searched: no case, accents or extra spaces. */
export function normalizeName(name: string): string {
  const unaccented = name.normalize('NFKD').toLowerCase().replace(COMBINING_MARKS, '');
  const characters = Array.from(unaccented, character => ASCII_EQUIVALENTS[character] ?? character);
  return collapseWhitespace(characters.join(''));
}

export function includesName(name: string, search: string): boolean {
  return normalizeName(name).includes(normalizeName(search));
}

export function getFirstName(name: string): string {
  return collapseWhitespace(name).replace(/ .*/, '');
}

export function getInitials(name: string): string {
  const words = collapseWhitespace(name).split(' ').slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
