import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';

export function CornersScreen(): ReactNode {
  return <Screen title="Corners" />;
}
