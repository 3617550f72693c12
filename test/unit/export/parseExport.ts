import { Parser } from 'commonmark';

function listChildren(node) {
  const children = [];
  for (let child = node.firstChild; child; child = child.next) children.push(child);
  return children;
}

/** Any node but plain text shows as its type, so that it cannot pass for the saved text. */
function renderText(node): string {
  switch (node.type) {
    case 'text':
      return node.literal;
    case 'linebreak':
      return '\n';
    case 'paragraph':
      return listChildren(node).map(renderText).join('');
    default:
      return `{${node.type}}`;
  }
}

function describeBlock(node): { type: string; text: string } {
  const separator = node.type === 'block_quote' ? '\n\n' : '';
  return { type: node.type, text: listChildren(node).map(renderText).join(separator) };
}

/** Splits off the front matter, and lists the top-level blocks that a CommonMark parser finds. */
export function parseExport(markdown: string) {
  const [, frontMatter, body] = /^---\n(.*?\n)---\n(.*)$/s.exec(markdown);
  return { frontMatter, blocks: listChildren(new Parser().parse(body)).map(describeBlock) };
}
