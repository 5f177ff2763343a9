import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 420;
const SKELETON_LINE_WIDTHS = ['100%', '96%', '100%', '92%', '58%'] as const;

interface SynopsisProps {
  /** Undefined until it has loaded; null if the catalog has none. */
  description: string | null | undefined;
  hasLoadFailed?: boolean;
}

export function Synopsis({ description, hasLoadFailed = false }: SynopsisProps): ReactElement {
  function renderBody(): ReactElement {
    if (description) return <ExpandableText text={description} />;
    if (description !== undefined) return <Text color="textSecondary">No synopsis yet.</Text>;
    if (hasLoadFailed) {
      return <Text color="textSecondary">The synopsis will load when Tercet is reachable.</Text>;
    }
    return (
      <View>
        {SKELETON_LINE_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={14} style={styles.skeletonLine} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionLabel>Synopsis</SectionLabel>
      {renderBody()}
    </View>
  );
}

function ExpandableText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View>
      <Text numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Show more'}
          icon={isExpanded ? ChevronUp : ChevronDown}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  skeletonLine: { marginVertical: spacing.xs },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
});
