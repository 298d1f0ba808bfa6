import {
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { AppError } from '@/utils/errors';
import type { PdfPicker } from '../pickers';
import { isCancelError } from './documentPickerErrors';
import { convertUriToPath } from './fileUri';
import { createPositionName } from './pickedFile';

async function copyToCache({
  uri,
  size,
}: DocumentPickerResponse): Promise<string> {
  // Each copy gets its own directory. The provider's name may not be a valid file name.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    const message = `Cannot copy ${uri} of size ${size}: ${copy.copyError}`;
    // Android refuses to copy an empty file.
    throw size === 0
      ? new AppError('damaged-file', message)
      : new Error(message);
  }
  return convertUriToPath(copy.localUri);
}

export const pdfPicker: PdfPicker = {
  async pickPdfs() {
    try {
      const documents = await pick({
        type: [types.pdf],
        allowMultiSelection: true,
      });
      return documents.map((document, index) => ({
        name: document.name ?? createPositionName(index),
        bytes: document.size,
        getLocalCopy: () => copyToCache(document),
      }));
    } catch (error) {
      if (isCancelError(error)) {
        return [];
      }
      throw error;
    }
  },
};
