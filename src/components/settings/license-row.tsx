import { Link } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { NamedLink } from '@/lib/licenses/types';

import { ListGroup, ListRow } from '../common/list';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface LicenseRowProps {
  title: string;
  subtitle: string;
  /** The credit or the licence's own text. */
  text: string;
  websiteUrl: string;
  licenseLinks?: NamedLink[];
}

/** A row that opens its notice in a sheet. */
export function LicenseRow(props: LicenseRowProps): ReactNode {
  const { title, subtitle, text, websiteUrl, licenseLinks = [] } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const links = [{ name: t('settings.licenses.website'), url: websiteUrl }, ...licenseLinks];
  return (
    <>
      <ListRow title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text variant="caption" color="muted">
            {text}
          </Text>
          <ListGroup>
            {links.map(({ name, url }) => (
              <Link key={url} href={url} target="_blank" asChild>
                <Pressable className="active:opacity-70">
                  <ListRow title={name} trailing={<Icon icon={ExternalLink} color="muted" />} />
                </Pressable>
              </Link>
            ))}
          </ListGroup>
        </Sheet>
      ) : null}
    </>
  );
}
