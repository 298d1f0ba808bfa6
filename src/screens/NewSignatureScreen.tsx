import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';

export function NewSignatureScreen(): ReactNode {
  return <Screen title="NewSignature" />;
}
