import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';

export function PhotoResizeScreen(): ReactNode {
  return <Screen title="PhotoResize" />;
}
