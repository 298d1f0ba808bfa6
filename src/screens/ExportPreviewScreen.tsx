import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';

export function ExportPreviewScreen(): ReactNode {
  return <Screen title="ExportPreview" />;
}
