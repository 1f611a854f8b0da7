import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/models';

import { SectionTitle } from '../../common/list';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { DocumentThumbnail } from './document-thumbnail';

export function DocumentGrid({ documents }: { documents: Schemas['ClaimDocument'][] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <SectionTitle title={t('claims.documents.title')} />
      <Card className="flex-row flex-wrap gap-2">
        {documents.length === 0 ? <Text color="muted">{t('claims.documents.none')}</Text> : null}
        {documents.map((document) => (
          <DocumentThumbnail
            key={document.id}
            document={document}
            documents={documents}
            className="aspect-[3/4] w-[88px] md:w-28"
          />
        ))}
      </Card>
    </View>
  );
}
