import { useState } from 'react';

import LinkRow from '../../components/LinkRow';
import VisibilitySheet from '../../components/VisibilitySheet';
import { useUpdateProfile } from '../../store/session';
import { useToast } from '../../store/toast';
import { VISIBILITY_LABELS } from '../../utils/labels';

const TITLE = 'Who sees your activity';

const DefaultVisibilityRow = ({ visibility }) => {
  const [isOpen, setIsOpen] = useState(false);
  const profileMutation = useUpdateProfile();
  const showToast = useToast();

  const saveVisibility = visibilityDefault =>
    profileMutation.mutate(
      { visibilityDefault },
      { onError: ({ message }) => showToast({ message }) },
    );

  return (
    <>
      <LinkRow
        title={TITLE}
        description={VISIBILITY_LABELS[visibility].name}
        icon="eye-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <VisibilitySheet
          title={TITLE}
          value={visibility}
          onChange={saveVisibility}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DefaultVisibilityRow;
