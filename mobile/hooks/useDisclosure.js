import { useCallback, useState } from 'react';

/** Whether a sheet, a menu or a search field is showing. */
export function useDisclosure() {
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);
  return { visible, open, close };
}
