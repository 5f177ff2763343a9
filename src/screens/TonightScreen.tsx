import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Category } from '@/api/generated/schema';
import { useProfile } from '@/auth/sessionStore';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { useRefreshControl } from '@/components/useRefreshControl';
import { GuestInvitation } from '@/features/auth/GuestInvitation';
import { TonightActions } from '@/features/tonight/TonightActions';
import { TonightContent } from '@/features/tonight/TonightContent';
import { TonightHeader } from '@/features/tonight/TonightHeader';
import { useTonight } from '@/features/tonight/useTonight';
import { CATEGORY_SEGMENTS } from '@/lib/categories';
import type { TabParamList } from '@/navigation/types';
import { spacing } from '@/theme/tokens';

export function TonightScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Tonight'>): ReactElement {
  const profile = useProfile();
  if (!profile) return <GuestTonight />;
  return (
    <ReaderTonight
      key={profile.id}
      category={route.params?.category ?? profile.default_category}
      onCategoryChange={(category) => navigation.setParams({ category })}
    />
  );
}

function GuestTonight(): ReactElement {
  return (
    <Screen>
      <TonightHeader />
      <ScreenScrollView>
        <GuestInvitation
          title="Three books, picked for you"
          message="Sign in and tell us what you've loved. We'll choose what comes next."
        />
      </ScreenScrollView>
    </Screen>
  );
}

interface ReaderTonightProps {
  category: Category;
  onCategoryChange: (category: Category) => void;
}

function ReaderTonight({ category, onCategoryChange }: ReaderTonightProps): ReactElement {
  const tonight = useTonight(category);
  const { isCollapsed, onScroll } = useHeaderCollapse();
  const refreshControl = useRefreshControl(tonight.refresh);
  const set = tonight.state.status === 'ready' ? tonight.state.set : null;

  return (
    <Screen>
      <TonightHeader
        isCollapsed={isCollapsed}
        actions={<TonightActions category={category} set={set} />}
      >
        <SegmentedControl
          accessibilityLabel="Category"
          segments={CATEGORY_SEGMENTS}
          value={category}
          onChange={onCategoryChange}
        />
      </TonightHeader>
      <ScreenScrollView
        onScroll={onScroll}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <TonightContent tonight={tonight} category={category} onCategoryChange={onCategoryChange} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.sm } });
