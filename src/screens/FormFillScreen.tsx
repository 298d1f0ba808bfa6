import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';

export function FormFillScreen(): ReactNode {
  return <Screen title="FormFill" />;
}
