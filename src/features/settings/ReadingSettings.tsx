import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Category, Profile } from '@/api/generated/schema';
import { useUpdateProfile } from '@/api/hooks/useAccount';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { showToast } from '@/components/toast/toastStore';
import { CATEGORY_SEGMENTS } from '@/lib/categories';

export function ReadingSettings({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const update = useUpdateProfile();

  function changeCategory(category: Category): void {
    update.mutate(
      { default_category: category },
      { onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }) },
    );
  }

  return (
    <SettingsGroup label="Reading">
      <SettingsRow icon={BookOpen} label="Default category">
        <SegmentedControl
          accessibilityLabel="Default category"
          segments={CATEGORY_SEGMENTS}
          value={(update.isPending ? update.variables : profile).default_category}
          onChange={changeCategory}
        />
      </SettingsRow>
      <SettingsRow
        icon={ChartColumn}
        label="Your taste"
        onPress={() => navigation.navigate('Taste')}
      />
    </SettingsGroup>
  );
}
