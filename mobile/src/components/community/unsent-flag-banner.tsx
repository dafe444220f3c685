import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useSendFlag } from '@/hooks/reports/use-send-flag';
import { useUnsentFlagIds } from '@/stores/unsent-flags';

function clearUnsentFlags(): void {
  useUnsentFlagIds.setState([], true);
}

export function UnsentFlagBanner({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const reportIds = useUnsentFlagIds();
  const sendFlag = useSendFlag();
  if (reportIds.length === 0) return null;

  function resendFlags(): void {
    clearUnsentFlags();
    reportIds.forEach((reportId) => void sendFlag(reportId));
  }

  return (
    <View style={style}>
      <Banner
        isAnnounced
        icon="flag-outline"
        message={t('community.flag.unsent')}
        action={{ label: t('actions.retry'), onPress: resendFlags }}
        secondaryAction={{ label: t('actions.dismiss'), onPress: clearUnsentFlags }}
      />
    </View>
  );
}
