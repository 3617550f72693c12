import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDefaults } from '@/components/listDefaults';
import { TerminalMessage } from '@/components/TerminalMessage';
import type { Highlight } from '@/data/schemas';

import { DeletableHighlight } from './DeletableHighlight';

interface HighlightListProps {
  highlights: Highlight[];
  header: ReactElement;
  onOpenHighlight(highlightId: string): void;
  onScroll(offset: number): void;
}

export function HighlightList({
  highlights,
  header,
  onOpenHighlight,
  onScroll,
}: HighlightListProps) {
  const { t } = useTranslation();

  if (highlights.length === 0) {
    return (
      <TerminalMessage
        header={header}
        title={t('bookDetail.emptyTitle')}
        detail={t('bookDetail.emptyDetail')}
      />
    );
  }

  return (
    <FlashList
      {...listDefaults}
      data={highlights}
      keyExtractor={(highlight) => highlight.id}
      renderItem={({ item }) => <DeletableHighlight highlight={item} onOpen={onOpenHighlight} />}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      ListHeaderComponent={header}
    />
  );
}
