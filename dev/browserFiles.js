import { createIncomingFileQueue } from './incomingFileQueue.js';

function toServiceFiles(fileList) {
  return Array.from(fileList, (file) => ({
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
  }));
}

function pickFiles() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.addEventListener('change', () => resolve(toServiceFiles(input.files)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function shareFile(fileName, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The files service in a browser: sharing downloads, and a dropped file is an incoming file. */
export function createBrowserFiles() {
  const { receiveFiles, ...incomingFiles } = createIncomingFileQueue();
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    receiveFiles(toServiceFiles(event.dataTransfer.files));
  });
  return { ...incomingFiles, pickFiles, shareFile };
}
