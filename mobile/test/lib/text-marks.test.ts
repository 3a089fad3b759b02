import { toggleMark } from '@/lib/text-marks';

/** Brackets stand for the selection. */
function toggled(marked, mark) {
  const selection = { start: marked.indexOf('['), end: marked.indexOf(']') - 1 };
  return toggleMark(marked.replace(/[[\]]/g, ''), selection, mark);
}

test.each([
  ['One\nTw[]o\nThree', 'heading', 'One\n## Two\nThree'],
  ['## Tw[]o', 'heading', 'Two'],
  ['## Tw[]o', 'bullet', '- Two'],
  ['O[ne\nTwo\n]Three', 'bullet', '- One\n- Two\nThree'],
  ['[]', 'bullet', '- '],
  ['[]\nTwo', 'heading', '## \nTwo'],
  ['Near [the lake ]road', 'bold', 'Near **the lake** road'],
  ['Near [**the lake**]', 'bold', 'Near the lake'],
  ['- Wide ro[]ads', 'bold', '- **Wide roads**'],
  ['[One\n\nTwo]', 'bold', '**One**\n\n**Two**'],
  ['[From $& up]', 'bold', '**From $& up**'],
])('%j with %s gives %j', (marked, mark, expected) => {
  expect(toggled(marked, mark)).toBe(expected);
});
