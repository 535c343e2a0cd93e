import { useAtom } from 'jotai';

import PermissionSetting from './PermissionSetting';
import { externalAppAtom } from './systemState';

/** Stands in for the dialer, the tweet composer, the browser, the share sheet and settings. */
const ExternalApp = () => {
  const [externalApp, setExternalApp] = useAtom(externalAppAtom);
  if (!externalApp) {
    return null;
  }
  return (
    <section className="external-app" aria-label={externalApp.name}>
      <h2>{externalApp.name}</h2>
      <p>{externalApp.text}</p>
      {externalApp.name === 'Settings' && <PermissionSetting />}
      <button onClick={() => setExternalApp(null)}>Return to Townbell</button>
    </section>
  );
};

export default ExternalApp;
