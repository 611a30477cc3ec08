/** A send names the content that its sender saw, so one refused as changed can only be made anew. */
export const canRetrySend = ({ error }) => Boolean(error) && error.code !== 'changed';
