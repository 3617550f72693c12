import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';

import { ErrorMessage } from '@/components/ErrorMessage';
import { Scanlines } from '@/components/Scanlines';
import { Screen } from '@/components/Screen';
import { SecondTapBlocker } from '@/components/SecondTapBlocker';
import { SheetStack } from '@/components/sheet/SheetStack';
import { ToastLayer } from '@/components/toast/ToastLayer';
import { useOpenLibraryQuery } from '@/data/queries/library';
import { RepositoryContext } from '@/data/queries/repositoryContext';
import { useLanguageSync } from '@/features/settings/useLanguageSync';
import { AppNavigator } from '@/navigation/AppNavigator';
import { discardTemporaryFiles } from '@/services/discardFiles';
import { useServices } from '@/services/Services';
import { useStores } from '@/state/stores';
import { useSetting } from '@/state/useSettings';

function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorMessage error={error} fallbackKey="renderFailed" onRetry={() => resetErrorBoundary()} />
    </Screen>
  );
}

function DatabaseErrorScreen({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  return (
    <Screen>
      <ErrorMessage error={error} fallbackKey="databaseFailed" onRetry={onRetry} />
    </Screen>
  );
}

/** Starts the app behind the splash, and stacks screens, sheets, toasts and scanlines. */
export function AppShell() {
  const { files, splash } = useServices();
  const { settingsStore, sheetStore } = useStores();
  const areSettingsLoaded = useStore(settingsStore, (state) => state.isLoaded);
  const hasScanlines = useSetting('scanlines');
  const { data: repository, error, isFetched, refetch } = useOpenLibraryQuery();
  const isReady = areSettingsLoaded && isFetched;
  useLanguageSync();

  useEffect(() => {
    void settingsStore.getState().loadSettings();
    discardTemporaryFiles(files);
  }, [settingsStore, files]);

  useEffect(() => {
    if (isReady) void splash.hideSplash();
  }, [isReady, splash]);

  /** Otherwise a camera that cannot render would block Retry and every later launch. */
  function forgetLastTab() {
    settingsStore.getState().rememberTab('Library');
  }

  if (!isReady) return null;
  return (
    <>
      <ErrorBoundary
        FallbackComponent={RenderErrorScreen}
        onError={forgetLastTab}
        onReset={() => sheetStore.setState({ sheets: [] })}
      >
        {repository ? (
          <RepositoryContext value={repository}>
            <SecondTapBlocker>
              <SheetStack>
                <AppNavigator />
              </SheetStack>
              <ToastLayer />
            </SecondTapBlocker>
          </RepositoryContext>
        ) : (
          <DatabaseErrorScreen error={error} onRetry={refetch} />
        )}
      </ErrorBoundary>
      {hasScanlines && <Scanlines />}
    </>
  );
}
