import core from './locales/en/core.json';
import exportTexts from './locales/en/export.json';
import form from './locales/en/form.json';
import pageTool from './locales/en/pageTool.json';
import photoResize from './locales/en/photoResize.json';
import presets from './locales/en/presets.json';
import scan from './locales/en/scan.json';
import signatures from './locales/en/signatures.json';

const en = {
  ...core,
  export: exportTexts,
  form,
  pageTool,
  photoResize,
  presets,
  scan,
  signatures,
};

export const resources = { en: { translation: en } };
