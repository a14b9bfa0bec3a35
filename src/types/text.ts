/** Half-open, in UTF-16 units. */
export interface TextRange {
  start: number;
  end: number;
}

/** A change at the end of a text: drop `erase` units, then add `text`. */
export interface TailEdit {
  erase: number;
  text: string;
}

/** What a text input holds. */
export interface FieldValue {
  text: string;
  selection: TextRange;
}

/** Text with the ranges to highlight, in order and without overlaps. */
export interface MarkedText {
  text: string;
  marks: TextRange[];
}
