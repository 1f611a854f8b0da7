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
      <Card className="flex-row flex-wrap p-3">
        {documents.length === 0 ? (
          <Text color="muted" className="p-1">
            {t('claims.documents.none')}
          </Text>
        ) : null}
        {documents.map((document) => (
          <View key={document.id} className="w-1/3 p-1 md:w-1/5">
            <DocumentThumbnail
              document={document}
              documents={documents}
              className="aspect-square"
            />
          </View>
        ))}
      </Card>
    </View>
  );
}
