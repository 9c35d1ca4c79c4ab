import { crashReporter } from '@/api/crash';
import { useOnline } from '@/api/device/online';
import { Outbox } from '@/api/leaderboard/outbox';
import { leaderboard, signIn, signOut, useSession } from '@/api/leaderboard/session';
import { markPosted, useRuns } from '@/api/storage/runs';
import { i18n } from '@/ui/i18n';
import { showToast } from '@/ui/toast';

export function askToSignIn(): void {
  signIn().catch((error: unknown) => {
    crashReporter.recordError(error);
    showToast(i18n.t('boards.notSignedIn'));
  });
}

const outbox = new Outbox({
  pending: () => useRuns.getState().runs.filter(({ posted }) => posted === 'pending'),
  canSend: () => leaderboard !== null && useOnline.getState() && useSession.getState() !== null,
  send: (run) => leaderboard!.post(run),
  mark: markPosted,
  onRefused(status) {
    if (status !== 401) return showToast(i18n.t('boards.refused'));
    signOut().catch(crashReporter.recordError);
    showToast(i18n.t('boards.expired'), { label: i18n.t('boards.signIn'), onPress: askToSignIn });
  },
});

const flush = (): void => void outbox.flush();

/** Sends what is pending now, and whenever a connection or a session arrives. */
export function startPosting(): () => void {
  flush();
  const stops = [useOnline.subscribe(flush), useSession.subscribe(flush)];
  return () => stops.forEach((stop) => stop());
}

export function post(id: string): void {
  markPosted(id, 'pending').then(flush, (error: unknown) => {
    crashReporter.recordError(error);
    showToast(i18n.t('boards.notQueued'));
  });
}
