/** The screens or tabs that the signed-in user may open. */
export function usePermitted(entries) {
  return entries.filter(({ adminOnly }) => !adminOnly);
}
