import type { LicenseNotice } from './LicenseNotice';

/** License files are wrapped at about 80 columns, which a phone would wrap a second time. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^\s*[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

/** Returns a JSON array with one notice per name and per line, sorted by name. */
export function serializeNotices(notices: LicenseNotice[]): string {
  const noticesByName = new Map(notices.map((notice) => [notice.name, notice]));
  const lines = [...noticesByName.values()]
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map((notice) => JSON.stringify({ ...notice, text: unwrapParagraphs(notice.text) }));
  return `[\n${lines.join(',\n')}\n]\n`;
}
