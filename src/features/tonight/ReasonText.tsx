import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import type { SetItem } from '@/api/generated/schema';
import { Text } from '@/components/Text';

interface ReasonTextProps extends Pick<TextProps, 'numberOfLines' | 'style'> {
  item: Pick<SetItem, 'reason' | 'reason_emphasis'>;
}

export function ReasonText({ item, numberOfLines, style }: ReasonTextProps): ReactElement {
  const { reason, reason_emphasis: emphasis } = item;
  // The last match, because a short title such as "Be" can also occur in the opening words.
  const start = emphasis ? reason.lastIndexOf(emphasis) : -1;
  return (
    <Text variant="small" numberOfLines={numberOfLines} style={style}>
      {emphasis && start >= 0 ? (
        <>
          {reason.slice(0, start)}
          <Text variant="smallStrong" style={style}>
            {emphasis}
          </Text>
          {reason.slice(start + emphasis.length)}
        </>
      ) : (
        reason
      )}
    </Text>
  );
}
