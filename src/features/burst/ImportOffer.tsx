import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

export function ImportOffer({ size }: { size?: 'small' }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="ghost"
      size={size}
      label="Import your books"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
