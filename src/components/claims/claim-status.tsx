import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import Landmark from 'lucide-react-native/icons/landmark';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/lib/theme';
import type { Schemas } from '@/models';

import { Badge } from '../ui/badge';

export const STATUS_STYLES: Record<Schemas['ClaimStatus'], { icon: LucideIcon; tone: Tone }> = {
  draft: { icon: FilePen, tone: 'warning' },
  submitted: { icon: Send, tone: 'primary' },
  inReview: { icon: FileSearch, tone: 'primary' },
  lodged: { icon: Landmark, tone: 'primary' },
  settled: { icon: BadgeCheck, tone: 'primary' },
  rejected: { icon: FileX, tone: 'muted' },
};

export function StatusBadge({ status }: { status: Schemas['ClaimStatus'] }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_STYLES[status].tone} label={t(`claims.statuses.${status}`)} />;
}
