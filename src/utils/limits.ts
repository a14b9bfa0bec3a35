/** Lengths are in UTF-16 units, which is what a text input reports without counting. */
export const LIMITS = {
  body: 200_000,
  title: 200,
  folderName: 40,
  tagName: 30,
  templateName: 40,
  vocabularyTerm: 60,
  vocabularyTerms: 100,
} as const;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}
