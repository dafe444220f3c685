import type { FileExchange } from '@/services/file-exchange';

let downloadUrl: string | null = null;

function revokeDownloadUrl(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function downloadFile(fileName: string, content: string, type: string): Promise<void> {
  revokeDownloadUrl();
  downloadUrl = URL.createObjectURL(new Blob([content], { type }));
  const link = document.createElement('a');
  link.href = downloadUrl;
  link.download = fileName;
  link.click();
}

/** A download replaces the share sheet, and a file input replaces the document picker. */
export const browserFileExchange: FileExchange = {
  shareJsonFile: (fileName, json) => downloadFile(fileName, json, 'application/json'),
  shareCalendarFile: (fileName, content) => downloadFile(fileName, content, 'text/calendar'),
  shareText: (message) => downloadFile('shorecall-share.txt', message, 'text/plain'),

  async pickFile(maxBytes) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'picked', fileName: file.name, bytes };
  },

  deleteTemporaryFiles: async () => revokeDownloadUrl(),
};
