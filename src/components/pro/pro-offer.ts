import { create } from 'zustand';

import { buyPro, type Outcome, restorePro, useEntitlement } from '@/api/purchases/pro';
import { store } from '@/api/purchases/store';
import { isLocked, type Lockable } from '@/core/entitlement';
import { i18n } from '@/ui/i18n';
import { showToast } from '@/ui/toast';

const SLOW_MS = 8000;

/** `wanted` opens whatever was tapped, and is null while the sheet is shut. */
export const useOffer = create<{ wanted: (() => void) | null; busy: boolean }>(() => ({
  wanted: null,
  busy: false,
}));

/** Opens an item now if it is unlocked, and otherwise once Pro has been bought. */
export function openOrOffer(item: Lockable, open: () => void): void {
  if (isLocked(item, useEntitlement.getState()?.pro ?? false)) useOffer.setState({ wanted: open });
  else open();
}

/** A slow store frees the buttons, but its answer still counts when it comes. */
async function ask(request: Promise<Outcome>): Promise<void> {
  useOffer.setState({ busy: true });
  const slow = setTimeout(() => {
    useOffer.setState({ busy: false });
    showToast(i18n.t('pro.slow'));
  }, SLOW_MS);
  const outcome = await request;
  clearTimeout(slow);
  const { wanted } = useOffer.getState();
  useOffer.setState({ busy: false, wanted: outcome === 'unlocked' ? null : wanted });
  showToast(i18n.t(`pro.outcome.${outcome}`));
  if (outcome === 'unlocked') wanted?.();
}

export const buy = (): void => (store ? void ask(buyPro(store)) : showToast(i18n.t('pro.phoneOnly')));

export const restore = (): void => (store ? void ask(restorePro(store)) : showToast(i18n.t('pro.phoneOnly')));
