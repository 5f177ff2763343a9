import type { ReactElement } from 'react';

import type { SetItem } from '@/api/generated/schema';
import { Text } from '@/components/Text';

interface ReasonTextProps {
  item: Pick<SetItem, 'reason' | 'reason_emphasis'>;
  numberOfLines?: number;
}

export function ReasonText({ item, numberOfLines }: ReasonTextProps): ReactElement {
  const { reason, reason_emphasis: emphasis } = item;
  // The last match, because a short title such as "Be" can also occur in the opening words.
  const start = emphasis ? reason.lastIndexOf(emphasis) : -1;
  return (
    <Text variant="small" numberOfLines={numberOfLines}>
      {emphasis && start >= 0 ? (
        <>
          {reason.slice(0, start)}
          <Text variant="smallStrong">{emphasis}</Text>
          {reason.slice(start + emphasis.length)}
        </>
      ) : (
        reason
      )}
    </Text>
  );
}
