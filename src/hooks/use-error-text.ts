import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/api-error';

/** The user's text for a failed request, or undefined when `error` is null. */
export function useErrorText(error: unknown): string | undefined {
  const { t } = useTranslation();
  return error ? t(`errors.${getErrorCode(error)}`) : undefined;
}
