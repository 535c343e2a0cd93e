import { useDevice } from '../store/runtimeContext';
import { useToast } from '../store/toast';

/** Returns `openUrl(url)`, which shows a toast if no app takes the URL. */
export function useUrlOpener() {
  const device = useDevice();
  const showToast = useToast();
  return url =>
    device
      .openUrl(url)
      .catch(() =>
        showToast({ message: 'No app on this phone can open that.' }),
      );
}
