import { useNavigation } from '@react-navigation/native';

/** Does nothing once the sheet is closed, so a late or repeated call leaves the screen below. */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
