import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { SectionTitle } from '@/components/ui/card';
import { ListCard } from '@/components/ui/list';
import { PointRow } from '@/components/ui/point-row';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { useDataImport } from '@/hooks/data/use-data-import';
import { useFormatter } from '@/hooks/use-formatter';

import { DeleteCard } from './delete-card';
import { ErrorLogCard } from './error-log-card';
import { ExportCard } from './export-card';
import { ImportCard } from './import-card';

/** One entry for each kind of request that the app makes. */
const DISCLOSURES = [
  { name: 'weather', icon: 'partly-sunny-outline' },
  { name: 'readReports', icon: 'people-outline' },
  { name: 'postReports', icon: 'megaphone-outline' },
  { name: 'flagReports', icon: 'flag-outline' },
  { name: 'feeds', icon: 'newspaper-outline' },
  { name: 'maps', icon: 'map-outline' },
  { name: 'assistant', icon: 'volume-high-outline' },
  { name: 'sharing', icon: 'share-outline' },
] as const;

/** Coordinates with 2 and 3 decimals. */
const WEATHER_PRECISION_M = 1000;
const REPORT_PRECISION_M = 100;

export function DataScreen() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const dataImport = useDataImport();
  const precisions = {
    weatherPrecision: formatDistance(WEATHER_PRECISION_M),
    reportPrecision: formatDistance(REPORT_PRECISION_M),
  };
  return (
    <Screen title={t('data.title')} headerLeft={<BackButton />}>
      <ScreenScroll>
        <ExportCard />
        <ImportCard dataImport={dataImport} />
        <ErrorLogCard />
        <DeleteCard />
        <SectionTitle title={t('data.privacy.title')} />
        <ListCard>
          {DISCLOSURES.map(({ name, icon }) => (
            <PointRow
              key={name}
              icon={icon}
              title={t(`data.privacy.disclosures.${name}.title`)}
              text={t(`data.privacy.disclosures.${name}.text`, precisions)}
            />
          ))}
        </ListCard>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('data.privacy.footer')}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
