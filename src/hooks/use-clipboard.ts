import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';

import { runDetached } from '@/lib/logging';

const CONFIRMATION_DURATION_MS = 2000;

/** `isCopied` is true for a moment after the clipboard has accepted the text. */
export function useClipboard(): { isCopied: boolean; copyText(text: string): void } {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  return {
    isCopied,
    copyText: (text) => runDetached('Copy', async () => setIsCopied(await setStringAsync(text))),
  };
}
