export type Mark = 'heading' | 'bold' | 'bullet';

export interface Selection {
  start: number;
  end: number;
}

const LINE_MARKS = { heading: '## ', bullet: '- ' };
const ANY_LINE_MARK = /^(?:#+|-) /;

/** Adds or removes a Markdown mark at the selection, so that nobody has to know the marks. */
export function toggleMark(text: string, { start, end }: Selection, mark: Mark): string {
  // With nothing selected, or for a mark that belongs to lines, it takes the whole lines.
  const wholeLines = mark !== 'bold' || start === end;
  const from = wholeLines ? text.slice(0, start).lastIndexOf('\n') + 1 : start;
  const to = wholeLines ? `${text}\n`.indexOf('\n', Math.max(start, end - 1)) : end;

  const toggle = (line: string): string => {
    if (mark !== 'bold')
      return line.startsWith(LINE_MARKS[mark])
        ? line.slice(LINE_MARKS[mark].length)
        : LINE_MARKS[mark] + line.replace(ANY_LINE_MARK, '');
    const lead = ANY_LINE_MARK.exec(line)?.[0] ?? '';
    const words = line.slice(lead.length).trim();
    return words
      ? line.replace(words, () => (/^\*\*.+\*\*$/.test(words) ? words.slice(2, -2) : `**${words}**`))
      : line;
  };
  return text.slice(0, from) + text.slice(from, to).split('\n').map(toggle).join('\n') + text.slice(to);
}
