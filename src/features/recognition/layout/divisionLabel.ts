const LABELS =
  'chapter|chap|part|book|section|volume|vol|act|scene|canto|lesson|unit|figure|fig|table|plate|' +
  'kapitel|teil|buch|band|abb|chapitre|partie|livre|tome|cap[ií]tulo|capitolo|parte|libro|livro|' +
  'hoofdstuk|deel|rozdzia[łl]|cz[ęe][śs][ćc]|b[öo]l[üu]m|§';
const LABEL_END = new RegExp(`(?:^|\\s)(?:${LABELS})\\.?$`, 'i');
const LABEL_START = new RegExp(`^(?:${LABELS})[.\\s]`, 'i');

/** Whether a number after `text` would number a chapter, figure or the like. */
export function endsWithDivisionLabel(text: string): boolean {
  return LABEL_END.test(text);
}

export function startsWithDivisionLabel(text: string): boolean {
  return LABEL_START.test(text);
}
