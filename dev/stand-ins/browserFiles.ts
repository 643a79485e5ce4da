import type { Files } from '@/shared/lib/services/files';

const PRINT_FRAME = 'print-frame';

/** A download for the share sheet, the print dialog for the PDF, and the browser's file picker. */
export const browserFiles: Files = {
  async shareText({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 10_000);
  },

  async sharePdf({ name, html }) {
    await this.clearTemporary();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME,
      title: name,
      hidden: true,
      srcdoc: html,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),

  clearTemporary: async () => document.getElementById(PRINT_FRAME)?.remove(),
};
