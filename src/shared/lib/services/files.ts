export interface PickedFile {
  /** In bytes, known before anything is read. */
  size: number;
  text(): Promise<string>;
}

/** Files leave only through the share sheet, which does not say whether they were saved. */
export interface Files {
  shareText(file: { name: string; mimeType: string; text: string }): Promise<void>;
  sharePdf(file: { name: string; html: string }): Promise<void>;
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  clearTemporary(): Promise<void>;
}
