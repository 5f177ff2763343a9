import { useNavigation } from '@react-navigation/native';

/** Does nothing once the route is closed, so a late or repeated call leaves the route below open. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
