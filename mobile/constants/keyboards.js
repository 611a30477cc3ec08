const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** The keyboard and autofill settings for each kind of text. */
export const KEYBOARDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  code: { ...VERBATIM, autoComplete: 'one-time-code' },
  verbatim: VERBATIM,
};
