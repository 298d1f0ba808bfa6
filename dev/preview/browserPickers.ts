import type { FileSystem } from '@/services/fileSystem';
import type { PickedFile } from '@/services/pickers';
import { createPickedFile } from '../shared/pickedFile';

function openFileInput(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple });
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [])),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function pickBrowserFiles(
  fileSystem: FileSystem,
  accept: string,
  allowMultiple: boolean,
): Promise<PickedFile[]> {
  const files = await openFileInput(accept, allowMultiple);
  return Promise.all(
    files.map(async file =>
      createPickedFile(
        fileSystem,
        file.name,
        new Uint8Array(await file.arrayBuffer()),
      ),
    ),
  );
}
