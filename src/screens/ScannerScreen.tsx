import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';

export function ScannerScreen(): ReactNode {
  return <Screen title="Scanner" />;
}
