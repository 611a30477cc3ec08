/** Where the site contact is mailed. A submitted inspection keeps the address as it was entered. */
export const contactAddressOf = ({ contactEmail, correctedContactEmail }) =>
  correctedContactEmail || contactEmail;

/** The fields that put right a mistyped address of the site contact. */
export const contactCorrection = ({ submittedAt }, email) =>
  submittedAt ? { correctedContactEmail: email } : { contactEmail: email };
