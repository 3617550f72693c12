/**
 * For each character that can be inline syntax, the contexts in which it is. Escaping only there
 * leaves ordinary prose (`[sic]`, `snake_case`, `AT&T`, `$5`) without backslashes. The patterns are
 * sticky, and are tested at the character's offset.
 */
type InlineRules = Record<string, RegExp>;

const NOTE_RULES: InlineRules = {
  '\\': /./y,
  '`': /./y,
  // Emphasis, strikethrough and formulas need a second delimiter.
  '*': /(?<=\*[^*]*)\*|\*[^*]*\*/y,
  '~': /(?<=~[^~]*)~|~[^~]*~/y,
  $: /(?<=\$[^$]*)\$|\$[^$]*\$/y,
  // Emphasis, except inside a word.
  _: /(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])/uy,
  // HTML and autolinks.
  '<': /<(?:[A-Za-z/!?]|[^\s<>]*@)/y,
  // Character references.
  '&': /&#?\w+;/y,
  // A link destination. `]` and `)` are never escaped: `\[x\]` and `\(x\)` are formulas in Logseq.
  '(': /(?<=\])\(/y,
  // Footnotes; at the start of a line, callouts and link definitions.
  '[': /\[\^|^\[(?:!|[^\]]{0,1000}\]:)/my,
  // Obsidian's highlights and comments.
  '=': /==|(?<==)=/y,
  '%': /%%|(?<=%)%/y,
  // Obsidian's block ids and inline footnotes, and Logseq's highlights.
  '^': /\^(?:[\w-]+\s*$|\[|\^)|(?<=\^)\^/my,
  // Logseq's macros and properties.
  '{': /\{\{/y,
  ':': /(?<=:):(?:\s|$)/y,
};

/** Users type wiki links and tags into notes on purpose. In printed text they are accidents. */
const PRINTED_TEXT_RULES: InlineRules = {
  ...NOTE_RULES,
  '[': /\[[[^]|(?<=\[)\[|^\[(?:!|[^\]]{0,1000}\]:)/my,
  '#': /(?<![\p{L}\p{N}])#\S/uy,
};

/** The keys of the rules. Scanning for them first means that no rule runs on letters. */
const INLINE_CHARACTER = /[\\`*~$_<&([=%^{:#]/g;

/** A heading, quote or bullet, or a thematic break, setext underline or table delimiter row. */
const BLOCK_MARKER = /^(?:#{1,6}(?:\s|$)|>|[-+*](?:\s|$)|[-=:|][-=:|\s]*$)/;
const ORDERED_LIST_MARKER = /^(\d{1,9})([.)])(?=\s|$)/;
const HARD_BREAK = '  ';

function encodeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function escapeInlineSyntax(text: string, rules: InlineRules): string {
  return text.replace(INLINE_CHARACTER, (character, offset: number) => {
    const rule = rules[character];
    if (rule === undefined) return character;
    rule.lastIndex = offset;
    return rule.test(text) ? `\\${character}` : character;
  });
}

function escapeBlockMarker(line: string): string {
  if (BLOCK_MARKER.test(line)) return `\\${line}`;
  return line.replace(ORDERED_LIST_MARKER, (_marker, digits: string, delimiter: string) =>
    delimiter === '.' ? `${digits}\\.` : digits + encodeCharacter(delimiter),
  );
}

/** A parser strips the white space around a line, and reads an indented line as code. */
function encodeOuterWhitespace(line: string): string {
  return line.trim() === line ? line : line.replace(/^\s|\s$/g, encodeCharacter);
}

function escapeLines(text: string, rules: InlineRules): string[] {
  const unixText = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const lines = escapeInlineSyntax(unixText, rules).split('\n');
  return lines.map((line, index) => {
    // A parser merges consecutive blank lines, so each further one becomes an explicit break.
    if (line === '') return lines[index - 1] === '' ? '\\' : '';
    const escapedLine = encodeOuterWhitespace(escapeBlockMarker(line));
    return lines[index + 1] ? escapedLine + HARD_BREAK : escapedLine;
  });
}

/** Returns the Markdown lines that render as `text`. */
export function escapeExcerpt(text: string): string[] {
  return escapeLines(text, PRINTED_TEXT_RULES);
}

/** Returns the Markdown lines that render as `note`, with its wiki links and tags still active. */
export function escapeNote(note: string): string[] {
  return escapeLines(note, NOTE_RULES);
}

/** Returns one line that renders as `title` after `# `. */
export function escapeHeading(title: string): string {
  return escapeInlineSyntax(title, PRINTED_TEXT_RULES)
    .replace(/(?<=^|\s)#$/, '\\#')
    .replace(/[\r\n]/g, encodeCharacter);
}
