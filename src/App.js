import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as JotaiProvider } from 'jotai';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import CrashScreen from './components/CrashScreen';
import Icon from './components/Icon';
import Routes from './Routes';
import { RuntimeContext } from './store/runtimeContext';
import { useSystemTheme } from './theme';

const PAPER_SETTINGS = { icon: props => <Icon {...props} /> };

const App = ({ runtime }) => {
  const theme = useSystemTheme();

  return (
    <RuntimeContext value={runtime}>
      <JotaiProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                  <StatusBar
                    barStyle={theme.dark ? 'light-content' : 'dark-content'}
                  />
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={runtime.device.hideSplash}>
                    <NavigationContainer
                      theme={theme}
                      onReady={runtime.device.hideSplash}>
                      <Routes />
                    </NavigationContainer>
                  </ErrorBoundary>
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </JotaiProvider>
    </RuntimeContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
