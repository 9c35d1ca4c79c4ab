import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { store } from '@/api/purchases/store';
import { DEMO_BEHAVIOURS, type DemoBehaviour, type Store } from '@/api/purchases/types';
import { ENGINE_IDS } from '@/core/catalog/ids';
import { isLocked } from '@/core/entitlement';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { buy, restore, useOffer } from './pro-offer';

function DemoChoice({ demo }: { demo: NonNullable<Store['demo']> }): ReactElement {
  const { t } = useTranslation();
  const [how, setHow] = useState<DemoBehaviour>('succeed');
  useEffect(() => void demo.behave(how), [demo, how]);
  return (
    <ChoiceField
      label={t('pro.demo')}
      options={DEMO_BEHAVIOURS}
      nameOf={(option) => t(`pro.behaviour.${option}`)}
      value={how}
      onChange={setHow}
    />
  );
}

function Offer(): ReactElement {
  const { t } = useTranslation();
  const busy = useOffer((offer) => offer.busy);
  const [price, setPrice] = useState<string | null>();
  useEffect(() => void store?.getPrice().then(setPrice, () => setPrice(null)), []);
  const footer = (
    <>
      <Button label={t('pro.restore')} disabled={busy} onPress={restore} />
      <Button
        kind="primary"
        label={price ? t('pro.buyFor', { price }) : t('pro.buy')}
        disabled={busy}
        style={{ flex: 1 }}
        onPress={buy}
      />
    </>
  );
  return (
    <Sheet
      title={t('pro.title')}
      onClose={() => useOffer.setState({ wanted: null })}
      footer={store ? footer : undefined}
    >
      <Text>{t('pro.pitch')}</Text>
      <Text tone="dim">
        {ENGINE_IDS.filter((id) => isLocked(id, false))
          .map((id) => t(`engines.name.${id}`))
          .join(' · ')}
      </Text>
      {!store && <Text tone="caution">{t('pro.phoneOnly')}</Text>}
      {price === null && <Text tone="caution">{t('pro.noPrice')}</Text>}
      {store?.demo && <DemoChoice demo={store.demo} />}
    </Sheet>
  );
}

export function ProSheet(): ReactElement | null {
  return useOffer((offer) => offer.wanted) && <Offer />;
}
