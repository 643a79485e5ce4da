/** Starts with the app's name, and drops what a file system or a file address would act on. */
export function exportFileName(loanName: string, extension: 'csv' | 'pdf'): string {
  const name = loanName.replace(
    /[\x00-\x1f\x7f<>:"/\\|?*%#^`{}[\]\u202a-\u202e\u2066-\u2069.\s]+/g,
    ' ',
  );
  return `${`Quitanza ${name.trim()}`.trim()}.${extension}`;
}
