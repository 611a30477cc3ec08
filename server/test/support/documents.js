import { range, unescape } from 'es-toolkit';
import JSZip from 'jszip';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const titlesOf = (outline) => outline.flatMap(({ title, items }) => [title, ...titlesOf(items)]);

async function readPage(page) {
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  return {
    text: items
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' '),
    links: (await page.getAnnotations()).map(({ url }) => url),
    images: argsArray
      .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
      .map(([, width, height]) => ({ width, height })),
  };
}

/** What a reader finds in a PDF: its text, links and images, by page and in all. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = await Promise.all(
    range(1, pdf.numPages + 1).map(async (number) => readPage(await pdf.getPage(number))),
  );
  const outline = titlesOf((await pdf.getOutline()) ?? []);
  const isTagged = (await pdf.getMarkInfo())?.Marked ?? false;
  await pdf.destroy();
  return {
    pages,
    outline,
    isTagged,
    text: pages.map(({ text }) => text).join(' '),
    links: pages.flatMap(({ links }) => links),
    images: pages.flatMap(({ images }) => images),
  };
}

const captures = (xml, pattern) => [...xml.matchAll(pattern)].map(([, found]) => found);
const textOf = (xml) =>
  unescape(
    captures(xml, /<w:t(?: [^>]*)?>([^<]*)</g)
      .join('')
      .replaceAll('&apos;', "'"),
  );

/** The same for a Word file. `images` have the size they are shown at, and `media` are their files. */
export async function readDocx(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  const xml = await zip.file('word/document.xml').async('string');
  const relations = await zip.file('word/_rels/document.xml.rels').async('string');
  const paragraphs = xml.split('</w:p>');
  const targetOf = (id) => relations.match(`Id="${id}"[^>]*Target="([^"]+)"`)[1];
  const shown = captures(xml, /r:embed="([^"]+)"/g).map(targetOf);
  return {
    xml,
    text: paragraphs.map(textOf).join(' '),
    outline: paragraphs.filter((paragraph) => /"(Title|Heading\d)"/.test(paragraph)).map(textOf),
    links: captures(relations, /Target="(https:[^"]*)"/g).map(unescape),
    images: [...xml.matchAll(/<wp:extent cx="(\d+)" cy="(\d+)"/g)].map(([, width, height]) => ({
      width: Number(width),
      height: Number(height),
    })),
    media: await Promise.all(
      shown
        .filter((path) => path.endsWith('.jpeg'))
        .map((path) => zip.file(`word/${path}`).async('nodebuffer')),
    ),
  };
}
