import { useAtomValue } from 'jotai';

import { clipboardAtom, systemStore } from './systemState';

/** Stands in for the WebView. It loads nothing. */
const BrowserView = ({ url }) => {
  const clipboardText = useAtomValue(clipboardAtom, { store: systemStore });
  return (
    <section className="web-page" aria-label="Web page">
      <strong>{url}</strong>
      {clipboardText && <small>Clipboard: {clipboardText}</small>}
    </section>
  );
};

export default BrowserView;
