import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/data/queries/queryClient';
import { CaptureStoreContext, createCaptureStore } from '@/features/capture/captureStore';
import { createI18n } from '@/i18n/createI18n';
import { ServicesContext, type Services } from '@/services/Services';
import { createStores, StoresContext } from '@/state/stores';
import { colors } from '@/theme/colors';

import { AppShell } from './AppShell';

export function App({ services }: { services: Services }) {
  const [i18n] = useState(createI18n);
  const [queryClient] = useState(createQueryClient);
  const [stores] = useState(() => createStores(services.settingsStorage));
  const [captureStore] = useState(() => createCaptureStore(services.files));

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <CaptureStoreContext value={captureStore}>
              <QueryClientProvider client={queryClient}>
                <I18nextProvider i18n={i18n}>
                  <AppShell />
                </I18nextProvider>
              </QueryClientProvider>
            </CaptureStoreContext>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
