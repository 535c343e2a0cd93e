import { useAtom } from 'jotai';

import { permissionAtom } from './notifications';

const PermissionSetting = () => {
  const [permission, setPermission] = useAtom(permissionAtom);
  return (
    <label>
      <input
        type="checkbox"
        checked={permission === 'granted'}
        onChange={({ target }) =>
          setPermission(target.checked ? 'granted' : 'denied')
        }
      />{' '}
      Allow notifications
    </label>
  );
};

export default PermissionSetting;
