import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  Scan: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: undefined;
  BookDetail: { bookId: string };
  /** The camera after "Scan into this book". */
  BookCamera: { bookId: string };
  /** Done returns to Book Detail of `returnBookId`, if there is one. */
  OcrResult: { returnBookId?: string };
  /** The camera above OCR Result. */
  PageCamera: { mode: 'append' | 'replaceLast' };
  Photo: { captureId: string };
  HighlightEdit: { highlightId: string };
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;
