import { useState } from 'react';

/** Which rows of a list are open. It lives above the rows, which a long list unmounts. */
export function useToggled(isOpenAtFirst = () => false) {
  const [flipped, setFlipped] = useState({});
  return {
    isOpen: (key) => isOpenAtFirst(key) !== Boolean(flipped[key]),
    toggle: (key) => setFlipped((before) => ({ ...before, [key]: !before[key] })),
  };
}
