import type { ReactNode } from 'react';
import type { Project } from '@/types/project';

export function EdgeSuggestionNotice(_props: { project: Project }): ReactNode {
  return null;
}
