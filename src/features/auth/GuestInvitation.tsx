import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';

interface GuestInvitationProps {
  title: string;
  message: string;
}

export function GuestInvitation({ title, message }: GuestInvitationProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      title={title}
      message={message}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('Welcome') }}
    />
  );
}
