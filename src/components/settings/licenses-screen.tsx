import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_SOURCES } from '@/lib/licenses/map-sources';
import { FONT_NOTICE, LIBRARY_NOTICES } from '@/lib/licenses/notices.generated';
import type { LicenseNotice } from '@/lib/licenses/types';

import { ListGroup } from '../common/list';
import { navigateBack, Screen } from '../common/screen';
import { LicenseRow } from './license-row';

function NoticeRow({ notice }: { notice: LicenseNotice }): ReactNode {
  const { name, packageNames, license, url } = notice;
  const { t } = useTranslation();
  const text = notice.text ?? t('settings.licenses.noText', { license });
  return (
    <LicenseRow
      title={name}
      subtitle={t('settings.licenses.packages', { license, count: packageNames.length })}
      text={packageNames.length > 1 ? `${packageNames.join(', ')}\n\n${text}` : text}
      websiteUrl={url}
    />
  );
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.licenses.title')} onBack={navigateBack}>
      <ListGroup title={t('settings.licenses.sections.map')}>
        {MAP_SOURCES.map(({ id, name, url, licenses }) => (
          <LicenseRow
            key={id}
            title={name}
            subtitle={licenses[0]?.name ?? t('settings.licenses.publicDomain')}
            text={t(`settings.licenses.mapCredits.${id}`)}
            websiteUrl={url}
            licenseLinks={licenses}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.licenses.sections.font')}>
        <NoticeRow notice={FONT_NOTICE} />
      </ListGroup>
      <ListGroup title={t('settings.licenses.sections.libraries')}>
        {LIBRARY_NOTICES.map((notice) => (
          <NoticeRow key={notice.name} notice={notice} />
        ))}
      </ListGroup>
    </Screen>
  );
}
