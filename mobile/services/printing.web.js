import { once } from 'es-toolkit';

// Printing the window would print the app, so the document gets a frame of its own.
const hiddenFrame = once(() => {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true });
  frame.sandbox = 'allow-same-origin allow-modals';
  return document.body.appendChild(frame);
});

export const printing = {
  embed: async (uri) => uri,

  async print(html) {
    const frame = hiddenFrame();
    await new Promise((onload) => Object.assign(frame, { onload, srcdoc: html }));
    frame.contentWindow.print();
  },

  /** A browser makes a PDF only from its own print dialog. */
  toPdf: null,
};
