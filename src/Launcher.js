import { useEffect, useState } from 'react';
import { ThemeProvider } from 'react-native-paper';

import App from './App';
import CrashScreen from './components/CrashScreen';
import { useSystemTheme } from './theme';

/** Shows App once `loadRuntime` resolves, and offers a retry when it rejects. */
const Launcher = ({ loadRuntime, hideSplash }) => {
  const [runtime, setRuntime] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const theme = useSystemTheme();

  useEffect(() => {
    if (hasFailed) {
      hideSplash();
    } else {
      loadRuntime().then(setRuntime, () => setHasFailed(true));
    }
  }, [hasFailed, hideSplash, loadRuntime]);

  if (hasFailed) {
    return (
      <ThemeProvider theme={theme}>
        <CrashScreen resetErrorBoundary={() => setHasFailed(false)} />
      </ThemeProvider>
    );
  }
  return runtime && <App runtime={runtime} />;
};

export default Launcher;
