import { renderTypedSignature } from '@/engine/signature/typedSignature';
import { SCRIPT_FONT_FAMILIES } from '@/services/fontLoader';
import { createTestEngineContext } from '@test/engineContext';
import { measureInk } from '@test/measureInk';

let skia;
let fontSet;

beforeAll(async () => {
  const context = await createTestEngineContext();
  skia = context.skia;
  fontSet = await context.loadFontSet();
});

function renderText(text, fontFamily = 'GreatVibes') {
  return renderTypedSignature(skia, fontSet, {
    text,
    fontFamily,
    color: 'black',
  });
}

test.each(SCRIPT_FONT_FAMILIES)(
  '%s gives a trimmed, transparent PNG',
  async fontFamily => {
    const ink = await measureInk(renderText('Jeff', fontFamily).bytes);

    expect(ink.isTrimmed).toBe(true);
    expect(ink.coverage).toBeLessThan(0.3);
  },
);

test('each script font looks different', () => {
  const widths = SCRIPT_FONT_FAMILIES.map(
    fontFamily => renderText('Jeff', fontFamily).pixelSize.width,
  );

  expect(new Set(widths).size).toBe(3);
});

// Missing glyphs would give both names the same row of boxes.
test.each([
  ['Arabic', 'محمد', 'ليلى'],
  ['Devanagari', 'अमित', 'सीता'],
  ['Bengali', 'কমল', 'অমর'],
  ['Gurmukhi', 'ਕਮਲ', 'ਅਮਰ'],
  ['Hebrew', 'דוד', 'משה'],
  ['Thai', 'กมล', 'อมร'],
  ['Korean', '민수', '지영'],
  ['Chinese', '李明', '王芳'],
])('falls back to a font that has %s', (_script, firstName, secondName) => {
  expect(
    Buffer.compare(renderText(firstName).bytes, renderText(secondName).bytes),
  ).not.toBe(0);
});

test('ignores outer spaces and a pasted line break', () => {
  expect(renderText(' Jo\n Li ').pixelSize).toEqual(
    renderText('Jo Li').pixelSize,
  );
});

test('scales a long name down to 1200 pixels', () => {
  const { width } = renderText('Maximilian '.repeat(7)).pixelSize;

  expect(width).toBeGreaterThan(1000);
  expect(width).toBeLessThanOrEqual(1200);
});
