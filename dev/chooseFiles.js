async function readFile(file) {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return {bytes, fileName: file.name, mime: file.type || undefined};
}

/** Opens the browser's file chooser. Resolves with [] if it is cancelled. */
export async function chooseFiles({accept = '', allowMultiple = false} = {}) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: allowMultiple,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all([...input.files].map(readFile));
}
