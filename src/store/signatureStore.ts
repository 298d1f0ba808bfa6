import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Repository } from '@/storage/repository';
import type { Signature } from '@/types/signature';

export interface SignatureState {
  signatures: Signature[];
  addSignature(signature: Signature): Promise<void>;
  /** The PNG stays while a page is signed with it. */
  deleteSignature(signature: Signature): Promise<void>;
}

export function createSignatureStore(
  initialSignatures: Signature[],
  repository: Repository,
  releasePaths: (paths: string[]) => Promise<void>,
): StoreApi<SignatureState> {
  return createStore<SignatureState>((set, get) => ({
    signatures: initialSignatures,

    async addSignature(signature) {
      await repository.saveSignature(signature);
      set({ signatures: [...get().signatures, signature] });
    },

    async deleteSignature(signature) {
      await repository.deleteSignature(signature.id);
      set({
        signatures: get().signatures.filter(({ id }) => id !== signature.id),
      });
      await releasePaths([signature.pngPath]);
    },
  }));
}
