import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';

export function SignaturesScreen(): ReactNode {
  return <Screen title="Signatures" />;
}
