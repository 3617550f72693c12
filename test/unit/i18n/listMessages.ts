import type { Language } from '@/i18n/languages';
import { resources } from '@/i18n/resources';

interface MessageTree {
  [name: string]: string | MessageTree;
}

export interface Message {
  /** The full path, such as `common.bookCount_one`. */
  key: string;
  /** `key` without its plural suffix, as passed to `t`. */
  baseKey: string;
  text: string;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(tree: MessageTree, prefix = ''): Message[] {
  return Object.entries(tree).flatMap(([name, value]) => {
    const key = prefix + name;
    return typeof value === 'string'
      ? { key, baseKey: key.replace(PLURAL_SUFFIX, ''), text: value }
      : flattenMessages(value, `${key}.`);
  });
}

export function listMessages(language: Language): Message[] {
  return flattenMessages(resources[language].translation);
}
