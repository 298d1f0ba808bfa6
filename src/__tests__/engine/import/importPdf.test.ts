import { readFileSync } from 'node:fs';
import { PDFName, PDFRef } from '@cantoo/pdf-lib';
import { importPdf } from '@/engine/import/importPdf';
import { createPickedFile } from '@dev/shared/pickedFile';
import { createTestEngineContext } from '@test/engineContext';
import { registerFormXObject, setPageContent } from '@test/fixtures/pdfCopies';
import {
  createDamagedPagePdf,
  createDynamicXfaPdf,
  createEncryptedPdf,
  createFormDocument,
  createSignedDocument,
  createTextDocument,
  createTextPdf,
} from '@test/fixtures/pdfs';

let context;

beforeEach(async () => {
  context = await createTestEngineContext();
});

function importBytes(bytes, password: string | null = null) {
  const file = createPickedFile(context.fileSystem, 'statement.pdf', bytes);
  return importPdf(context, file, async isRetry => (isRetry ? null : password));
}

function listPageIndexes({ pages }) {
  return pages.map(page => page.sourcePageIndex);
}

test.each([
  ['an empty file', 'damaged-file', async () => new Uint8Array()],
  [
    'a web page',
    'damaged-file',
    async () => new TextEncoder().encode('<html>'),
  ],
  [
    'a truncated file',
    'damaged-file',
    async () => (await createTextPdf(['One'])).slice(0, 300),
  ],
  ['a dynamic XFA form', 'xfa-form', createDynamicXfaPdf],
  [
    'a cancelled password prompt',
    'password-required',
    () => createEncryptedPdf(['One'], 'secret'),
  ],
])(
  '%s rejects with %s and leaves no file',
  async (_description, code, createBytes) => {
    await expect(importBytes(await createBytes())).rejects.toMatchObject({
      code,
    });
    expect(context.fileSystem.files.size).toBe(0);
  },
);

test.each([
  [300_000_001, 'file-too-large'],
  [300_000_000, 'storage-full'],
])(
  'a file of %d bytes rejects with %s before it is copied',
  async (bytes, code) => {
    context.fileSystem.capacityBytes = 200_000_000;
    const file = { name: 'scan.pdf', bytes, getLocalCopy: jest.fn() };

    await expect(importPdf(context, file, jest.fn())).rejects.toMatchObject({
      code,
    });
    expect(file.getLocalCopy).not.toHaveBeenCalled();
  },
);

test('removes an oversized file whose size the picker did not report', async () => {
  const file = createPickedFile(
    context.fileSystem,
    'scan.pdf',
    await createTextPdf(['One']),
  );
  jest.spyOn(context.fileSystem, 'getFileSize').mockResolvedValue(300_000_001);

  await expect(
    importPdf(context, { ...file, bytes: null }, jest.fn()),
  ).rejects.toMatchObject({ code: 'file-too-large' });
  expect(context.fileSystem.files.size).toBe(0);
});

test('opens a file that has only an owner password', async () => {
  const { source } = await importBytes(await createEncryptedPdf(['One'], ''));

  expect(source).toMatchObject({ requiresPassword: false, isParseable: true });
});

test.each([
  ['typed with combining accents', 'caf\u00e9', 'cafe\u0301'],
  ['pasted with outer spaces', 'secret', ' secret\n'],
  ['that has outer spaces', ' secret ', ' secret '],
])('accepts a password %s', async (_description, password, typedPassword) => {
  const { source } = await importBytes(
    await createEncryptedPdf(['One'], password),
    typedPassword,
  );

  expect(source.requiresPassword).toBe(true);
});

// Written by `qpdf --encrypt`, since pdf-lib cannot encode these passwords.
test.each([
  ['revision3-utf8.pdf', 'пароль'],
  ['revision4-pdfDocEncoding.pdf', 'Miloš€'],
  ['revision5-decomposed.pdf', 'caf\u00e9'],
])('keeps the text of %s, whose password is %s', async (fileName, password) => {
  const bytes = readFileSync(
    require.resolve(`@test/fixtures/encrypted/${fileName}`),
  );

  const { source } = await importBytes(new Uint8Array(bytes), password);

  expect(source).toMatchObject({ requiresPassword: true, isParseable: true });
});

test('skips a page that cannot be loaded', async () => {
  expect(
    listPageIndexes(await importBytes(await createDamagedPagePdf())),
  ).toEqual([0, 2]);
});

test('keeps the other pages of a damaged file copyable', async () => {
  const { source } = await importBytes(await createDamagedPagePdf());

  expect(source.isParseable).toBe(true);
});

test('rasterises pages that are crops of one sheet', async () => {
  const document = await createTextDocument(['Top half', '']);
  const [top, bottom] = document.getPages();
  bottom.node.set(PDFName.Contents, top.node.Contents());
  top.setCropBox(0, 200, 300, 200);
  bottom.setCropBox(0, 0, 300, 200);

  const { source } = await importBytes(await document.save());

  expect(source.isParseable).toBe(false);
});

test.each([
  ['rasterises pages that show different parts', '3 0 0 8 0 -400', false],
  ['copies pages that show the same part', '3 0 0 8 0 0', true],
  ['copies pages that show different rotations', '0 4 -3 0 300 0', true],
])('%s of one XObject', async (_description, matrix, isParseable) => {
  const document = await createTextDocument(['', '']);
  const Sheet = registerFormXObject(document, '0 0 100 100 re f');
  ['3 0 0 8 0 0', matrix].forEach((operands, pageIndex) =>
    setPageContent(document.getPage(pageIndex), `${operands} cm /Sheet Do`, {
      XObject: { Sheet },
    }),
  );

  const { source } = await importBytes(await document.save());

  expect(source.isParseable).toBe(isParseable);
});

test('skips a page whose content is missing', async () => {
  const document = await createTextDocument(['One', 'Two']);
  document.getPage(0).node.set(PDFName.Contents, PDFRef.of(999));

  expect(listPageIndexes(await importBytes(await document.save()))).toEqual([
    1,
  ]);
});

test('rasterises a file whose content cannot be scanned', async () => {
  const document = await createTextDocument(['One']);
  const stream = document.context.stream('not deflated', {
    Filter: 'FlateDecode',
  });
  document.getPage(0).node.addContentStream(document.context.register(stream));

  expect((await importBytes(await document.save())).source.isParseable).toBe(
    false,
  );
});

test('applies UserUnit to the page size', async () => {
  const document = await createTextDocument(['One']);
  document.getPage(0).node.set(PDFName.of('UserUnit'), document.context.obj(2));

  const { pages } = await importBytes(await document.save());

  expect(pages[0].sourceSize).toEqual({ width: 600, height: 800 });
});

test('lists the pages that have fields', async () => {
  const document = await createFormDocument();
  document.insertPage(0);

  expect(
    (await importBytes(await document.save())).source.formPageIndexes,
  ).toEqual([1]);
});

describe('the parse limit', () => {
  async function importPadded(document, paddingBytes) {
    // The rasteriser's stand-in would read the file, which the native module does outside JavaScript.
    jest
      .spyOn(context.pdfRasterizer, 'getPdfInfo')
      .mockResolvedValue({ pageSizes: [document.getPage(0).getSize()] });
    const readFile = jest.spyOn(context.fileSystem, 'readFile');
    const padding = `%PDF-1.7\n999 0 obj <</Length ${paddingBytes}>> stream\n${' '.repeat(paddingBytes)}\nendstream endobj\n`;
    const { source } = await importBytes(
      Buffer.concat([Buffer.from(padding), await document.save()]),
    );
    return { ...source, wasRead: readFile.mock.calls.length > 0 };
  }

  test('admits an unencrypted file over 5 MB', async () => {
    expect(
      await importPadded(await createTextDocument(['One']), 5_000_000),
    ).toMatchObject({ isParseable: true });
  });

  test('keeps a file over 25 MB out of memory', async () => {
    expect(
      await importPadded(await createTextDocument(['One']), 25_000_000),
    ).toMatchObject({ isParseable: false, wasRead: false });
  });

  test('keeps an owner-locked file over 5 MB out of memory', async () => {
    const document = await createTextDocument(['One']);
    document.encrypt({ userPassword: '', ownerPassword: 'owner' });

    expect(await importPadded(document, 5_000_000)).toMatchObject({
      isParseable: false,
      wasRead: false,
    });
  });

  test('does not hide a digital signature', async () => {
    expect(
      await importPadded(await createSignedDocument(), 25_000_000),
    ).toMatchObject({ isSigned: true });
  });
});
