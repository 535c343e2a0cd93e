import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches when the screen regains focus, or its tab is pressed again. */
export function useRefetchOnFocus(refetch) {
  const navigation = useNavigation();
  useEffect(() => {
    const refetchUnlessFetching = () => refetch({ cancelRefetch: false });
    const unsubscribeFunctions = ['focus', 'tabPress'].map(eventName =>
      navigation.addListener(eventName, refetchUnlessFetching),
    );
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [navigation, refetch]);
}
