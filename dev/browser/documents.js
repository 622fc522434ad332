const FRAME_ID = 'print-frame';

const removeFrame = () => document.getElementById(FRAME_ID)?.remove();

// The frame stays until the next document, since some browsers read it after print() returns.
async function print(html, title) {
  removeFrame();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = 'Document to print';
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  if (title) frame.contentDocument.title = title;
  frame.contentWindow.print();
}

// A browser makes a PDF through its print dialog, so sharing goes there too.
export const documents = { print, share: print, clearCaches: async () => removeFrame() };
