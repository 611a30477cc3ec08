import { hash } from 'node:crypto';
import JSZip from 'jszip';

// docx searches the whole document once for each picture and deflates every JPEG again, so its time
// grows with the square of the photos. It is given one blank for them all, and they go in afterwards.

const DOCUMENT = 'word/document.xml';
const RELATIONSHIPS = 'word/_rels/document.xml.rels';
const IMAGE_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/image';
const PICTURE = /(<wp:docPr [^>]*?name="([^"]+)".*?r:embed=")[^"]+/gs;
const BLANK_RELATIONSHIP = /<Relationship [^>]*Target="media\/[^>]*>/;

export const BLANK_PICTURE = { type: 'png', data: new Uint8Array() };

/** A picture's name in the document, which is also its file's name and its relationship's id. */
export const pictureName = ({ bytes, format }) => `image-${hash('sha1', bytes)}.${format}`;

/**
 * Replaces each blank in a Word file with the picture that it is named for.
 * @param {import('../images.js').ReportImage[]} pictures
 * @returns {Promise<Buffer>}
 */
export async function embedPictures(docx, pictures) {
  const zip = await JSZip.loadAsync(docx);
  async function rewrite(path, pattern, replacement) {
    const xml = String(await zip.file(path).async('nodebuffer'));
    zip.file(path, Buffer.from(xml.replace(pattern, replacement)));
  }

  zip.remove('word/media');
  let relationships = '';
  for (const [name, bytes] of new Map(pictures.map((one) => [pictureName(one), one.bytes]))) {
    zip.file(`word/media/${name}`, bytes, { compression: 'STORE' });
    relationships += `<Relationship Id="${name}" Type="${IMAGE_TYPE}" Target="media/${name}"/>`;
  }
  await rewrite(RELATIONSHIPS, BLANK_RELATIONSHIP, relationships);
  await rewrite(DOCUMENT, PICTURE, '$1$2');
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
