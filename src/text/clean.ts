/** Makes text safe to store: SQLite cuts a string at NUL, and a lone surrogate is not UTF-8. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** `index`, or the place just before it if it falls inside a surrogate pair. */
export function characterEdge(text: string, index: number): number {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;
}

/** Like `slice`, but never splits a character. */
export function sliceWhole(text: string, start: number, end: number): string {
  return text.slice(characterEdge(text, Math.max(0, start)), characterEdge(text, end));
}

/** Length as SQLite counts it. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff]/g)?.length ?? 0);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
