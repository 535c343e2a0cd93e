import Card from './Card';
import Row from './Row';
import Sheet from './Sheet';

/** A sheet of `items`, each `{ title, icon, onPress }`, that closes on a choice. */
const MenuSheet = ({ title, items, onClose }) => {
  const selectItem = item => {
    onClose();
    item.onPress();
  };

  return (
    <Sheet title={title} onClose={onClose}>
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
  );
};

export default MenuSheet;
