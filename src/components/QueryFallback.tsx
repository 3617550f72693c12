import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';

/** Most queries finish sooner, and a label that is visible for one frame looks like a glitch. */
const LOADING_LABEL_DELAY_MS = 300;

interface QueryFallbackProps {
  query: { isError: boolean; error: unknown; refetch(): unknown };
}

/** Fills the space of a query's content while it loads, or after it has failed. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { t } = useTranslation();
  const [isLabelVisible, setIsLabelVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsLabelVisible(true), LOADING_LABEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (query.isError) {
    return <ErrorMessage error={query.error} fallbackKey="readFailed" onRetry={query.refetch} />;
  }
  return (
    <View style={styles.loading} aria-busy>
      {isLabelVisible && <AppText preset="terminal">{t('common.loading')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
