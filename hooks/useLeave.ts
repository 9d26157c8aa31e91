import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back once slow work is done, unless the pilgrim has left the screen in the meantime. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
