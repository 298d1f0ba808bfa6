import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';

export function PageToolScreen(): ReactNode {
  return <Screen title="PageTool" />;
}
