import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from '../components/error_boundary';
import {LanguageProvider} from '../components/language_provider';
import '../components/sheets/register_sheets';
import {StoreContext} from '../components/store_context';
import {ThemeProvider} from '../components/theme_provider';
import {RootStack} from './stacks/RootStack';
import {StartupErrorScreen} from './StartupError';

export const App = observer(function App({rootStore}) {
  const {launchStatus} = rootStore;

  useEffect(() => {
    if (launchStatus === 'loading') {
      rootStore.launchApp();
    } else if (launchStatus === 'ready') {
      return rootStore.scheduleMaintenance();
    }
  }, [launchStatus, rootStore]);

  // The window's launch background stays visible until the theme is known.
  if (launchStatus === 'loading') {
    return null;
  }

  return (
    <StoreContext value={rootStore}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <LanguageProvider>
              <ErrorBoundary>
                <SheetProvider>
                  {launchStatus === 'ready' ? (
                    <RootStack />
                  ) : (
                    <StartupErrorScreen />
                  )}
                </SheetProvider>
              </ErrorBoundary>
            </LanguageProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreContext>
  );
});
