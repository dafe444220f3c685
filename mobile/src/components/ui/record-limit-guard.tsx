import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from './icon';
import { LimitScreen } from './limit-screen';

interface RecordLimitGuardProps {
  /** Selects the `limit.title` and `limit.message` texts. */
  scope: 'activities' | 'businesses' | 'checklists' | 'gear' | 'news';
  header: string;
  icon: IconName;
  recordCount: number;
  limit: number;
  /** The form for a new record. */
  children: ReactNode;
}

/** Renders `children` if `recordCount` is below `limit` on mount, and `LimitScreen` otherwise. */
export function RecordLimitGuard(props: RecordLimitGuardProps) {
  const { scope, header, icon, recordCount, limit, children } = props;
  const { t } = useTranslation();
  // Read once, so that saving the last allowed record does not replace the closing form.
  const [isAtLimit] = useState(recordCount >= limit);
  if (!isAtLimit) return children;

  return (
    <LimitScreen
      header={header}
      icon={icon}
      title={t(`${scope}.limit.title`)}
      message={t(`${scope}.limit.message`, { limit })}
    />
  );
}
