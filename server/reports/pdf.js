/**
 * @param {(imageUrl: (image: string) => string) => string} toHtml Makes the document.
 * @param {Map<string, import('./images.js').ReportImage>} images Each one that it shows.
 * @returns {Promise<Buffer>}
 */
export function printPdf(printer, toHtml, images) {
  // The printer serves each file at its own name.
  const html = toHtml((image) => image);
  return printer.print(html, images);
}
