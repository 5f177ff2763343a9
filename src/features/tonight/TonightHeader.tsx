import { format } from 'date-fns/format';
import type { ComponentProps, ReactElement } from 'react';

import { Header } from '@/components/Header';

import { useToday } from './useToday';

export function TonightHeader(
  props: Omit<ComponentProps<typeof Header>, 'title' | 'label'>,
): ReactElement {
  const today = useToday();
  return <Header title="Tonight" label={format(today, 'EEEE, MMM d')} {...props} />;
}
