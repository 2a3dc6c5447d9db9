/** Keeps a set such as 6–4 on one line, with a word joiner after its dash. */
export function preventScoreBreaks(text: string): string {
  return text.replaceAll('–', '–\u2060');
}
