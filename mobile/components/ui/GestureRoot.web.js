// In a browser gestures need no root, so their libraries can wait for the screens that draw.
export { Fragment as GestureRoot } from 'react';
