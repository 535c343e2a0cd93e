import { VISIBILITIES } from '@townbell/common/constants.js';

import { VISIBILITY_LABELS } from '../utils/labels';
import Card from './Card';
import ChoiceRow from './ChoiceRow';
import Sheet from './Sheet';

const VisibilitySheet = ({
  title = 'Who can see this?',
  value,
  onChange,
  onClose,
}) => {
  const selectVisibility = visibility => {
    onClose();
    onChange(visibility);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Card hasRows role="radiogroup" aria-label={title}>
        {VISIBILITIES.map(visibility => {
          const { name, description, icon } = VISIBILITY_LABELS[visibility];
          return (
            <ChoiceRow
              key={visibility}
              role="radio"
              title={name}
              description={description}
              icon={icon}
              isChecked={visibility === value}
              onPress={() => selectVisibility(visibility)}
            />
          );
        })}
      </Card>
    </Sheet>
  );
};

export default VisibilitySheet;
