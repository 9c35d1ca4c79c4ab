import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';

import { goBack } from '@/ui/screen';

/** Where the provider sends the user back to. A browser's pop-up hands over its code here, and is then closed. */
export function SignedInScreen(): null {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') goBack();
  }, []);
  return null;
}
