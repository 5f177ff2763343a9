import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { Profile } from '@/api/generated/schema';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';

export function AccountSettings({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SettingsGroup label="Account">
        <SettingsRow
          icon={KeyRound}
          label={profile.has_password ? 'Change password' : 'Add a password'}
          onPress={() => navigation.navigate('Password')}
        />
        <SettingsRow
          icon={LogOut}
          label="Sign out"
          onPress={() => navigation.navigate('ConfirmSignOut')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={Eraser}
          label="Clear taste profile"
          isDestructive
          onPress={() => navigation.navigate('ConfirmClearTaste')}
        />
        <SettingsRow
          icon={Trash}
          label="Delete account"
          isDestructive
          onPress={() => navigation.navigate('ConfirmDeleteAccount')}
        />
      </SettingsGroup>
    </>
  );
}
