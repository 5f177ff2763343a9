import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { ExportRows } from '@/features/export/ExportRows';

export function DataSettings(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsGroup label="Your data">
      <SettingsRow
        icon={Download}
        label="Import your books"
        description="From Goodreads or StoryGraph"
        onPress={() => navigation.navigate('Import')}
      />
      <ExportRows />
    </SettingsGroup>
  );
}
