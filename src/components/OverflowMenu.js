import { useState } from 'react';

import Card from './Card';
import IconButton from './IconButton';
import Row from './Row';
import Sheet from './Sheet';

/** A "more" button that opens `items`, each `{ title, icon, onPress }`, in a sheet. */
const OverflowMenu = ({ label = 'More options', title = label, items }) => {
  const [isOpen, setIsOpen] = useState(false);

  const selectItem = item => {
    setIsOpen(false);
    item.onPress();
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Card hasRows>
            {items.map(item => (
              <Row
                key={item.title}
                title={item.title}
                icon={item.icon}
                onPress={() => selectItem(item)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
};

export default OverflowMenu;
