import { useAtom } from 'jotai';

import { externalAppAtom } from './systemState';

/** Stands in for the dialer, the tweet composer, the browser and the share sheet. */
const ExternalApp = () => {
  const [externalApp, setExternalApp] = useAtom(externalAppAtom);
  if (!externalApp) {
    return null;
  }
  return (
    <section className="external-app" aria-label={externalApp.name}>
      <h2>{externalApp.name}</h2>
      <p>{externalApp.text}</p>
      <button onClick={() => setExternalApp(null)}>Return to Townbell</button>
    </section>
  );
};

export default ExternalApp;
