import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ExternalLink } from '@/components/ui/external-link';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';

const PROVIDER_URL = 'https://open-meteo.com/';
const LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';
const COAST_LICENCE_URL = 'https://www.openstreetmap.org/copyright';
const LAKE_LICENCE_URL = 'https://www.gnu.org/licenses/lgpl-3.0.html';

/** The reminder and the credit that the data's licence asks for, under any display of forecasts. */
export function DataCredits() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('forecast.credits.warning')}
      </AppText>
      <View style={styles.links}>
        <ExternalLink label={t('forecast.credits.provider')} url={PROVIDER_URL} />
        <Touchable label={t('forecast.credits.title')} onPress={() => setIsOpen(true)}>
          <AppText variant="captionStrong" color="brand">
            {t('forecast.credits.title')}
          </AppText>
        </Touchable>
      </View>
      {isOpen && (
        <Sheet title={t('forecast.credits.title')} onClose={() => setIsOpen(false)}>
          <AppText>{t('forecast.credits.weather')}</AppText>
          <AppText>{t('forecast.credits.marine')}</AppText>
          <AppText>{t('forecast.credits.changes')}</AppText>
          <AppText>{t('tides.credit')}</AppText>
          <AppText>{t('forecast.credits.shoreline')}</AppText>
          <View style={styles.links}>
            <ExternalLink label={t('forecast.credits.provider')} url={PROVIDER_URL} />
            <ExternalLink label={t('forecast.credits.licence')} url={LICENCE_URL} />
            <ExternalLink label={t('forecast.credits.coastLicence')} url={COAST_LICENCE_URL} />
            <ExternalLink label={t('forecast.credits.lakeLicence')} url={LAKE_LICENCE_URL} />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
