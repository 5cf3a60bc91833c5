import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { Button } from './Button.js';

const FEEDBACK_MS = 1500;
const [COPIED, FAILED] = [
  { label: 'Copied', icon: 'check' },
  { label: 'Could not copy', icon: 'x' },
];

export function CopyButton({ text, label = 'Copy', ...props }) {
  const [outcome, setOutcome] = useState();
  useEffect(() => {
    const timer = outcome && setTimeout(() => setOutcome(undefined), FEEDBACK_MS);
    return () => clearTimeout(timer);
  }, [outcome]);
  const copy = async () => setOutcome((await setStringAsync(text).catch(() => false)) ? COPIED : FAILED);
  return <Button label={label} icon="copy" onPress={copy} {...outcome} {...props} />;
}
