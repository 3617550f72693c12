import { screen, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

export type Name = string | RegExp;

export const SEARCH_LABEL = 'Search books and highlights';
export const PAGE_RANGE_MESSAGE = 'Enter a whole page number from 1 to 99,999.';

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

/** Screen titles, sheet titles and terminal messages are headings, in uppercase. */
export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

export function getField(label: Name) {
  return screen.getByLabelText(label);
}

export function getLabel(element: ReactTestInstance): string | undefined {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

/** The accessibility labels of the visible elements with `testID`, in display order. */
export function listLabels(testID: string) {
  return screen.queryAllByTestId(testID).map(getLabel);
}

/** The visible toast's title, detail and action label, or an empty array without a toast. */
export function readToast(): string[] {
  const toast = screen.queryByTestId('toast');
  if (!toast) return [];
  return within(toast)
    .getAllByText(/./)
    .map((text) => text.props.children);
}

export function readToastTitle(): string | undefined {
  return readToast()[0];
}

export function getThumbnailUri(): string {
  return screen.getByTestId('photo-thumbnail').props.source.uri;
}

export function queryScanlines() {
  return screen.queryByTestId('scanlines', { includeHiddenElements: true });
}
