import { useTranslation } from 'react-i18next';

import { ConfidenceLabel } from '@/components/planner/confidence-label';
import { AppText } from '@/components/ui/app-text';
import type { DayOutlook } from '@/domain/planner/day-outlook';
import {
  COMPARED_MODELS,
  listModelLevels,
  type ModelForecasts,
} from '@/domain/planner/model-agreement';
import { useFormatter } from '@/hooks/use-formatter';

import type { ForecastView } from './forecast-view';

interface ModelAgreementProps {
  view: ForecastView;
  outlook: DayOutlook;
  forecasts: ModelForecasts;
}

/** The models' agreement on the day's window. Without a window, the models that have a Go hour. */
export function ModelAgreement({ view, outlook, forecasts }: ModelAgreementProps) {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatter();
  const { activity, conditions } = view;
  const { bestWindow, hours } = outlook;
  if (!activity) return null;

  if (bestWindow) {
    const { agreement, confidence, window, timeZone } = bestWindow;
    return (
      <>
        <AppText variant="strong">
          {agreement
            ? t('forecastCards.models.agreement', {
                count: agreement.modelCount,
                percent: Math.round(100 * agreement.goShare),
                span: formatTimeSpan(window, timeZone),
              })
            : t('forecastCards.models.noVerdict')}
        </AppText>
        <ConfidenceLabel confidence={confidence} />
      </>
    );
  }

  const verdicts = COMPARED_MODELS.map((model) => ({
    name: t(`models.${model}`),
    levels: listModelLevels(forecasts, model, hours, activity, conditions),
  }));
  const goNames = verdicts.filter(({ levels }) => levels.includes('go')).map(({ name }) => name);
  const hasVerdict = verdicts.some(({ levels }) => levels.some((level) => level !== 'noData'));
  const isKnown = hasVerdict && outlook.level !== 'noData';
  return (
    <AppText variant="strong">
      {goNames.length > 0
        ? t('forecastCards.models.goHours', { models: goNames.join(', ') })
        : t(`forecastCards.models.${isKnown ? 'noAgreement' : 'noVerdict'}`)}
    </AppText>
  );
}
