import type { PageSize } from './export';

export interface Settings {
  /** A language code, or `system`. */
  language: string;
  /** Null follows the device region. */
  defaultPageSize: PageSize | null;
  defaultPresetId: string | null;
}
