const URL_LIFETIME_MS = 60000;

export function downloadFile({bytes, fileName, mime}) {
  const url = URL.createObjectURL(new Blob([bytes], {type: mime}));
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), URL_LIFETIME_MS);
}
