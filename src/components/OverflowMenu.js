import { useState } from 'react';

import IconButton from './IconButton';
import MenuSheet from './MenuSheet';

/** A "more" button that opens `items`, each `{ title, icon, onPress }`, in a sheet. */
const OverflowMenu = ({ label = 'More options', title = label, items }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default OverflowMenu;
