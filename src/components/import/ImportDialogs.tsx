import type { ReactNode } from 'react';
import { useImportStore, usePasswordStore } from '@/contexts/AppContext';
import { ImportIssuesDialog } from './ImportIssuesDialog';
import { ImportProgressDialog } from './ImportProgressDialog';
import { PasswordDialog } from './PasswordDialog';

/** Shows the state of the running import over whichever screen started it. */
export function ImportDialogs(): ReactNode {
  const prompt = usePasswordStore(state => state.prompt);
  const { progress, issues, cancelImport, clearIssues } = useImportStore(
    state => state,
  );

  if (prompt) {
    return <PasswordDialog prompt={prompt} />;
  }
  if (progress) {
    return <ImportProgressDialog {...progress} onCancel={cancelImport} />;
  }
  return (
    issues.length > 0 && (
      <ImportIssuesDialog issues={issues} onClose={clearIssues} />
    )
  );
}
