import { useWatch } from 'react-hook-form';

/** Watches the form values that decide who is contacted. */
export function useTargetValues(control) {
  const [targetMode, chamber, targetOfficialIds] = useWatch({
    control,
    name: ['targetMode', 'chamber', 'targetOfficialIds'],
  });
  return { targetMode, chamber, targetOfficialIds };
}
