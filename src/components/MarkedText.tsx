import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';

import { findMatchRanges } from '@/lib/searchTerms';
import { colors } from '@/theme/colors';

/** Renders `text` with every match of `terms` marked. Nest it in an `AppText`. */
export function MarkedText({ text, terms }: { text: string; terms: string[] }) {
  const ranges = findMatchRanges(text, terms);

  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={styles.match} testID="search-match">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.selection, color: colors.textStrong },
});
