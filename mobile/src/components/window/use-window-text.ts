import { useTranslation } from 'react-i18next';

import type { SpotWindow } from '@/domain/planner/planner';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { formatWindowText, type WindowText } from '@/lib/window-text';
import { useGear } from '@/stores/gear';

export function useWindowText(spotWindow: SpotWindow): WindowText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const gear = useGear();
  const now = useNow();
  return formatWindowText(spotWindow, { t, formatter, gear, now });
}
