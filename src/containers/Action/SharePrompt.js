import { useAtom } from 'jotai';

import VisibilitySheet from '../../components/VisibilitySheet';
import { useChangeVisibility } from '../../store/completions';
import { sharePromptAtom } from '../../store/completionToast';
import { useToast } from '../../store/toast';
import { VISIBILITY_LABELS } from '../../utils/labels';

/** The choice that a completion toast's "Share with friends" opens. */
const SharePrompt = () => {
  const [prompt, setPrompt] = useAtom(sharePromptAtom);
  const changeVisibility = useChangeVisibility();
  const showToast = useToast();
  if (!prompt) {
    return null;
  }

  const saveVisibility = async visibility => {
    try {
      await changeVisibility(prompt.completionIds, visibility);
      showToast({ message: VISIBILITY_LABELS[visibility].description });
    } catch (error) {
      showToast({ message: error.message });
    }
  };

  return (
    <VisibilitySheet
      value={prompt.visibility}
      onChange={saveVisibility}
      onClose={() => setPrompt(null)}
    />
  );
};

export default SharePrompt;
