import Constants from 'expo-constants';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAlerts } from '@/components/alerts/use-alerts';
import { AppText } from '@/components/ui/app-text';
import { SectionTitle } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListCard, ListRow } from '@/components/ui/list';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { useFreeSpanText } from '@/components/week/use-free-span-text';
import { isAlwaysFree } from '@/domain/planner/free-hours';
import { useFormatter } from '@/hooks/use-formatter';
import { useActivities } from '@/stores/activities';
import { useChecklistIds } from '@/stores/checklists';
import { useGear } from '@/stores/gear';
import { useSetting } from '@/stores/settings';

export function MoreScreen() {
  const { t } = useTranslation();
  const { language, speedUnitLabel } = useFormatter();
  const activityCount = useActivities().length;
  const checklistCount = useChecklistIds().length;
  const gearCount = useGear().length;
  const freeHours = useSetting('freeHours');
  const formatSpan = useFreeSpanText();
  const weekSummary = t('week.summary', {
    weekdays: formatSpan(freeHours.weekdays).toLowerCase(),
    weekends: formatSpan(freeHours.weekends).toLowerCase(),
  });
  const { isOn, isBlocked } = useAlerts();
  const alertSummary = t(`alerts.summary.${isBlocked ? 'blocked' : isOn ? 'on' : 'off'}`);
  const defaultModel = useSetting('defaultModel');
  const settingsSummary = [
    speedUnitLabel,
    t(`models.${defaultModel}`),
    t(`more.settings.languages.${language}`),
  ].join(' · ');

  return (
    <Screen title={t('tabs.more')}>
      <ScreenScroll>
        <SectionTitle title={t('more.sections.riding')} />
        <ListCard>
          <LinkRow
            href="/more/activities"
            icon="options-outline"
            title={t('activities.title')}
            detail={String(activityCount)}
          />
          <LinkRow
            href="/more/week"
            icon="calendar-outline"
            title={t('week.title')}
            subtitle={isAlwaysFree(freeHours) ? alertSummary : `${weekSummary} · ${alertSummary}`}
          />
          <LinkRow
            href="/more/gear"
            icon="bag-handle-outline"
            title={t('gear.title')}
            detail={gearCount > 0 ? String(gearCount) : undefined}
          />
          <LinkRow
            href="/more/checklists"
            icon="checkbox-outline"
            title={t('checklists.title')}
            detail={checklistCount > 0 ? String(checklistCount) : undefined}
          />
        </ListCard>
        <SectionTitle title={t('more.sections.tools')} />
        <ListCard>
          <LinkRow href="/assistant" icon="volume-high-outline" title={t('assistant.title')} />
          <LinkRow href="/more/news" icon="newspaper-outline" title={t('news.title')} />
          <LinkRow
            href="/more/businesses"
            icon="storefront-outline"
            title={t('businesses.title')}
          />
          <LinkRow href="/spot/import" icon="download-outline" title={t('spotImport.open')} />
        </ListCard>
        <SectionTitle title={t('more.sections.app')} />
        <ListCard>
          <LinkRow
            href="/more/settings"
            icon="settings-outline"
            title={t('more.settings.title')}
            subtitle={settingsSummary}
          />
          <LinkRow href="/tutorial" icon="school-outline" title={t('more.tutorial')} />
          <LinkRow
            href="/more/disclaimer"
            icon="help-buoy-outline"
            title={t('more.disclaimer.title')}
          />
          <LinkRow href="/more/data" icon="lock-closed-outline" title={t('data.link')} />
        </ListCard>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('more.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

interface LinkRowProps {
  href: Href;
  icon: IconName;
  title: string;
  subtitle?: string;
  detail?: string;
}

function LinkRow({ href, icon, ...rowProps }: LinkRowProps) {
  return (
    <ListRow
      icon={<Icon name={icon} color="brand" />}
      onPress={() => router.push(href)}
      {...rowProps}
    />
  );
}
