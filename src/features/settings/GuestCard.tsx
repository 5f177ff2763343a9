import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Gradient } from '@/components/Gradient';
import { GuestInvitation } from '@/features/auth/GuestInvitation';
import { useTheme } from '@/theme/ThemeProvider';

export function GuestCard(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <Gradient color={colors.accent} opacity={0.25} />
      <GuestInvitation
        title="Make Tercet yours"
        message="Get picks for your taste and keep your books on every device."
      />
    </Card>
  );
}
