import { PALETTE } from '@toeboard/core/brand/palette.js';
import { MARKS_BOX } from '@toeboard/core/drawings.js';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingSurface } from '../drawing/DrawingSurface.js';
import { Ink } from '../drawing/Ink.js';

// Red edged in white, as in the report, shows on any background.
const markers = (width) => [
  { color: PALETTE.card, width: width * 1.8 },
  { color: PALETTE.danger, width },
];

/**
 * A photo with its marks laid over it. With `onMark` they can be drawn.
 * @param {{ sizeFor: (natural: object) => object }} props Gives the width and height to show it at.
 */
export function MarkedPhoto({ uri, label = '', marks, markWidth, sizeFor, onMark, ...image }) {
  const [natural, setNatural] = useState(null);
  const ink = { box: MARKS_BOX, pens: markers(markWidth) };

  return (
    <View style={sizeFor(natural ?? MARKS_BOX)}>
      <Image
        {...image}
        source={{ uri }}
        accessibilityLabel={label}
        contentFit="contain"
        draggable={false}
        onLoad={({ source: { width, height } }) => setNatural({ width, height })}
        style={StyleSheet.absoluteFill}
      />
      {natural && onMark && (
        <DrawingSurface {...ink} label="Drawing area" path={marks} onChange={onMark} />
      )}
      {natural && !onMark && Boolean(marks) && <Ink {...ink} d={marks} />}
    </View>
  );
}
