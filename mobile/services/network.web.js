const EVENTS = ['online', 'offline'];

// In Chromium, NetInfo listens only for a change in the kind of connection, and misses these.
export const network = {
  onChange(listener) {
    EVENTS.forEach((name) => window.addEventListener(name, listener));
    return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
  },
};
