// A call or an email opens another program, and would leave an empty tab behind.
const targetFor = (url) => (url.startsWith('http') ? '_blank' : '_self');

export const openLink = (url) => window.open(url, targetFor(url), 'noreferrer');

export const linkProps = (url) => ({
  href: url,
  hrefAttrs: { target: targetFor(url), rel: 'noreferrer' },
});

/** A page cannot open the browser's settings. */
export const openAppSettings = null;
