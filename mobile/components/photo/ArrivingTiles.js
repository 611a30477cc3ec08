import { useArrivingPhotos } from '../../hooks/useAddPhotos.js';
import { Thumbnail } from './Thumbnail.js';

// An original may be decoded whole, so a large pick shows only those whose turn is next.
const MOST_SHOWN = 3;

/** The photos of an observation or an action that are not yet among the `stored` ones. */
export const ArrivingTiles = ({ ownerId, stored, size }) =>
  useArrivingPhotos(ownerId, stored).map(({ id, uri }, place) => (
    <Thumbnail key={id} original={place < MOST_SHOWN && uri} size={size} />
  ));
