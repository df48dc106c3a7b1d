import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves this screen. A second call does not leave the one beneath. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation]);
}
