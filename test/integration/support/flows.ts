import type { Highlight } from '@/data/schemas';

import { WALDEN } from '../../support/records';
import { openTab, pressButton, pressControl, selectText, typeText } from './actions';
import { launchApp } from './app';
import { device, seedSettings } from './device';
import { seedLibrary } from './library';
import { SEARCH_LABEL } from './queries';

export function openBook(title: string) {
  return pressButton(new RegExp(`^${title},`));
}

export function pickBook(title: string) {
  return pressControl('radio', new RegExp(`^${title}`));
}

export async function submitBookForm(title: string, author: string) {
  await typeText('Title', title);
  await typeText('Author (optional)', author);
  await pressButton('Save');
}

export async function createBook(title: string, author: string) {
  await pressButton('+ New book');
  await submitBookForm(title, author);
}

/** Starts in Book Detail. */
export async function deleteBook() {
  await pressButton('Edit book');
  await pressButton('Delete book');
  await pressButton('Delete');
}

export async function saveSelection(passage: string) {
  await selectText(passage);
  await pressButton('Save');
}

/** Launches with the books Walden and Emma. */
export async function launchLibrary(highlights: Highlight[] = []) {
  await seedLibrary(highlights);
  await launchApp();
}

export async function launchBookDetail(highlights: Highlight[] = []) {
  await launchLibrary(highlights);
  await openBook('Walden');
}

export async function launchSettings(highlights: Highlight[] = []) {
  await launchLibrary(highlights);
  await openTab('Settings');
}

/** Launches on the Scan tab, with Walden as the target book. */
export async function launchCamera(highlights: Highlight[] = []) {
  seedSettings({ lastTab: 'Scan', lastBookId: WALDEN.id });
  await launchLibrary(highlights);
}

export async function launchOcrResult(highlights: Highlight[] = []) {
  await launchCamera(highlights);
  await pressButton('Capture page');
}

export async function launchHighlightEdit(highlight: Highlight) {
  await launchBookDetail([highlight]);
  await pressButton(new RegExp(highlight.text));
}

/** Starts in OCR Result. */
export async function openNoteSheet(passage: string) {
  await selectText(passage);
  await pressButton('Save + Note');
}

/** Starts in Settings. */
export async function chooseSetting(rowLabel: string, choice: string) {
  await pressButton(new RegExp(`^${rowLabel},`));
  await pressControl('radio', new RegExp(`^${choice}`));
}

/** Starts in Settings. */
export async function deleteAllData() {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete');
}

/** Starts in Settings, and ends on the summary or on the refusal. */
export async function pickBackup(content: string | Uint8Array) {
  device.pickers.documentBytes = new Uint8Array(Buffer.from(content));
  await pressButton('Restore from backup');
}

export function searchLibrary(text: string) {
  return typeText(SEARCH_LABEL, text);
}
