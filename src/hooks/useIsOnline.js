import { useEffect, useState } from 'react';
import { usePlatform } from './usePlatform.js';

export function useIsOnline() {
  const { watchNetwork } = usePlatform();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => watchNetwork(setIsOnline), [watchNetwork]);
  return isOnline;
}
