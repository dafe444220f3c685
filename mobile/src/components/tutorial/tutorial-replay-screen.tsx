import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { goBack } from '@/lib/navigation';

import { Tutorial } from './tutorial';

export function TutorialReplayScreen() {
  const { t } = useTranslation();
  return <Tutorial lastCardFooter={<Button label={t('tutorial.done')} onPress={goBack} />} />;
}
