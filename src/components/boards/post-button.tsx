import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '@/api/device/online';
import { leaderboard, useSession } from '@/api/leaderboard/session';
import { useRuns } from '@/api/storage/runs';
import { Button } from '@/ui/button';

import { askToSignIn, post } from './posting';

export function PostButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'boards' });
  const run = useRuns(({ runs }) => runs.find((saved) => saved.id === id));
  const signedIn = useSession() !== null;
  const online = useOnline();
  const postable = leaderboard !== null && run !== undefined && !run.foul && run.posted !== 'posted';
  const label =
    run?.posted === 'pending' || run?.posted === 'posted'
      ? t(`state.${run.posted}`)
      : t(signedIn && !online ? 'postLater' : run?.posted === 'failed' ? 'postAgain' : 'post');
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <Button
        testID="post"
        label={label}
        disabled={!postable || !signedIn || run.posted === 'pending'}
        style={{ flex: 1, paddingHorizontal: 4 }}
        onPress={() => post(id)}
      />
      {postable && !signedIn && (
        <Button kind="quiet" label={t('signIn')} style={{ paddingHorizontal: 8 }} onPress={askToSignIn} />
      )}
    </View>
  );
}
