import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

/** For an editor whose record a sync has deleted. */
export function DeletedElsewhereNotice() {
  const { t } = useTranslation();
  return <Notice tone="warning" icon="trash-outline" message={t('sync.deletedElsewhere')} />;
}
