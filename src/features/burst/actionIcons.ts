import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';

import type { BurstAction } from './burstActions';

export const ACTION_ICONS: Record<BurstAction, LucideIcon> = {
  dismissed: X,
  skipped: SkipForward,
  read: Check,
  loved: Heart,
};
