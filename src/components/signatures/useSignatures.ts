import { useSignatureStore } from '@/contexts/AppContext';
import type { Signature } from '@/types/signature';

/** Returns the saved signatures, newest first. */
export function useSignatures(): Signature[] {
  const signatures = useSignatureStore(state => state.signatures);
  return [...signatures].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
