/** A file that the applicant chose or captured. */
export interface PickedFile {
  name: string;
  /** Null when the provider does not report a size. */
  bytes: number | null;
  /** Returns the path of a temporary copy. The caller moves or removes it. */
  getLocalCopy(): Promise<string>;
}

export interface PhotoPicker {
  /** Resolves to an empty list on cancel. */
  pickPhotos(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
}

export interface PdfPicker {
  /** Resolves to an empty list on cancel. */
  pickPdfs(): Promise<PickedFile[]>;
}
