export type ListKind = 'bullet' | 'numbered' | 'todo';

/** A line is `indent + marker + content`. */
export interface ListLine {
  kind: ListKind | null;
  indent: string;
  marker: string;
  content: string;
  isTicked: boolean;
}

const LINE_START = /^([ \t]*)(?:(- \[[ xX]\](?: |$))|(- )|(\d{1,6}\. ))?/;

export function parseListLine(line: string): ListLine {
  const [start = '', indent = '', todo, bullet, numbered] = LINE_START.exec(line) ?? [];
  return {
    kind: (todo && 'todo') || (bullet && 'bullet') || (numbered && 'numbered') || null,
    indent,
    marker: start.slice(indent.length),
    content: line.slice(start.length),
    isTicked: /x/i.test(todo ?? ''),
  };
}
