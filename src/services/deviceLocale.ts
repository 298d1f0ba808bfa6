export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** An ISO 3166-1 alpha-2 code. */
  getRegionCode(): string;
}
