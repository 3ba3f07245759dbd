import { useNavigation } from 'expo-router';

/** Returns a function that goes back after a request, unless the user has left the screen while it was pending. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
