import { chunk, compact, range } from 'es-toolkit';
import { grid, paragraph, picture, scaleToFit } from './parts.js';
import { TEXT_WIDTH } from './styles.js';

const TWIPS_PER_PIXEL = 15;
const TEXT_WIDTH_PIXELS = TEXT_WIDTH / TWIPS_PER_PIXEL;
const GAP_PIXELS = 10;
const MIN_CAPTION_PIXELS = 120;
const LARGE_BOX = { width: 325, height: 195 };
const SMALL_BOX = { width: 215, height: 161 };
const MAX_LARGE_PHOTOS = 2;

/**
 * A finding's photos and captions, with as many photos in each row as fit.
 * @param {Map<object, import('../images.js').ReportImage>} pictures The image of each photo.
 * @param {{ keepTogether: boolean }} options `keepTogether` forbids a page break between rows.
 */
export function buildPhotoTable(photos, pictures, { keepTogether }) {
  const box = photos.length > MAX_LARGE_PHOTOS ? SMALL_BOX : LARGE_BOX;
  const measureColumn = (columnPhotos) =>
    Math.max(
      MIN_CAPTION_PIXELS,
      ...columnPhotos.map((photo) => scaleToFit(pictures.get(photo), box).width),
    ) + GAP_PIXELS;
  const rows = chunk(photos, Math.floor(TEXT_WIDTH_PIXELS / measureColumn(photos)));
  const columnIndexes = range(rows[0].length);
  const widthPercents = columnIndexes.map(
    (index) => (100 * measureColumn(compact(rows.map((row) => row[index])))) / TEXT_WIDTH_PIXELS,
  );

  const buildCell = (photo, keepNext) => ({
    children: compact([
      photo && paragraph(picture(pictures.get(photo), box, photo.description), { keepNext }),
      photo?.caption && paragraph(photo.caption, { style: 'Caption', keepNext }),
    ]),
  });
  const cells = rows.map((row) =>
    columnIndexes.map((index) => buildCell(row[index], keepTogether && row !== rows.at(-1))),
  );
  return grid(widthPercents, cells, { margins: { top: 80, left: 0, right: 100 } });
}
