import CirclePause from 'lucide-react-native/icons/circle-pause';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import type { Sensitivity } from '@/lib/detection/types';

import { Banner } from '../common/banner';
import { ListGroup } from '../common/list';
import { SelectRow } from './select-row';
import { SwitchRow } from './switch-row';

const SENSITIVITIES: Sensitivity[] = ['standard', 'high'];

export function DetectionSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices().stores;
  const { isPaused, sensitivity } = useStoreState('settings', (state) => state);
  return (
    <View className="gap-2">
      <ListGroup title={t('settings.sections.detection')}>
        <SelectRow
          icon={Gauge}
          title={t('settings.sensitivity.title')}
          explanation={t('settings.sensitivity.explanation')}
          options={SENSITIVITIES.map((value) => ({
            value,
            title: t(`settings.sensitivity.options.${value}.title`),
            subtitle: t(`settings.sensitivity.options.${value}.subtitle`),
          }))}
          selectedValue={sensitivity}
          onSelect={(value) => settings.setState({ sensitivity: value })}
        />
        <SwitchRow
          icon={CirclePause}
          title={t('settings.pause.title')}
          subtitle={t('settings.pause.hint')}
          isOn={isPaused}
          onChange={(isOn) => settings.setState({ isPaused: isOn })}
        />
      </ListGroup>
      {isPaused ? <Banner tone="warning" message={t('settings.pause.warning')} /> : null}
    </View>
  );
}
