const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which can save html as a PDF. */
export async function printHtml({html, pageWidth, pageHeight, margin}) {
  // Some browsers read the frame after print() returns, so it stays until now.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = `${html}<style>@page {size: ${pageWidth}pt ${pageHeight}pt; margin: ${margin}pt}</style>`;
  await new Promise(resolve => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await frame.contentDocument.fonts.ready;
  frame.contentWindow.print();
}
