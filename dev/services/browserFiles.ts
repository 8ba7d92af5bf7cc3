import type { FilePicker, FileSharer } from '@/services/files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function downloadText(fileName: string, text: string, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const browserFilePicker: FilePicker = {
  async pickTextFile(maximumBytes) {
    const file = await chooseFile();
    if (!file) return { status: 'canceled' };
    if (file.size > maximumBytes) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  },
};

export const browserFileSharer: FileSharer = {
  shareJsonFile(fileName, text) {
    downloadText(fileName, text, 'application/json');
    return Promise.resolve();
  },
};
