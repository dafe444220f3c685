import { useTranslation } from 'react-i18next';

import { ModelsChart, type ModelLine } from '@/components/charts/models-chart';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { getExtent } from '@/domain/extent';
import type { ForecastHour } from '@/domain/forecast/forecast';
import {
  COMPARED_MODELS,
  findDayAgreement,
  getModelHour,
  type ModelForecasts,
  type SpanAgreement,
} from '@/domain/planner/model-agreement';
import { findBestHour, getRemainingHours } from '@/domain/verdict/outlook';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';
import type { ModelComparison } from '@/queries/model-comparison';

import { CardAge, CardFailure } from './card-notices';
import type { ForecastView } from './forecast-view';
import { ModelsLegend } from './models-legend';

const CHART_SKELETON_BLOCKS = [{ height: 136 }, { height: 16 }, { height: 20, width: 220 }];
const SENTENCE_SKELETON_BLOCKS = [{ height: 20, width: 220 }];

interface ModelsCardProps {
  view: ForecastView;
  models: ModelComparison;
  onRetry: () => unknown;
}

/** Returns a line for each model that has wind in any of `hours`. */
function listModelLines(forecasts: ModelForecasts, hours: ForecastHour[]): ModelLine[] {
  return COMPARED_MODELS.map((model) => ({
    model,
    hours: hours.map(
      (hour) => getModelHour(forecasts, model, hour.time) ?? { ...hour, windKt: null },
    ),
  })).filter((line) => line.hours.some((hour) => hour.windKt !== null));
}

export function ModelsCard({ view, models, onRetry }: ModelsCardProps) {
  const { t } = useTranslation();
  const { fetchedAt, isLoading } = models;
  const hasData = fetchedAt !== null;
  const hasFailedModel = Object.values(models.statuses).some(
    (status) => status === 'failed' || status === 'outdated',
  );
  return (
    <Card
      testID="models-card"
      title={t('forecastCards.models.title')}
      info={t('forecastCards.models.info')}
    >
      {!hasData && isLoading && <Skeleton blocks={CHART_SKELETON_BLOCKS} />}
      {hasData && <DayModels view={view} models={models} />}
      {!isLoading && hasFailedModel && (
        <CardFailure
          message={t(`forecastCards.models.${hasData ? 'partlyFailed' : 'failed'}`)}
          onRetry={onRetry}
        />
      )}
      {hasData && models.hasRefreshFailed && !hasFailedModel && <CardAge fetchedAt={fetchedAt} />}
    </Card>
  );
}

function DayModels({ view, models }: Omit<ModelsCardProps, 'onRetry'>) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const now = useQuarterHour();
  const { conditions, forecast, activity, day } = view;
  const { forecasts, isLoading } = models;
  const lines = listModelLines(forecasts, day.hours);
  const agreement =
    activity && !isLoading
      ? findDayAgreement(forecasts, getRemainingHours(day.hours, now), activity, conditions)
      : undefined;
  const modelHours = lines.flatMap(({ hours }) => hours).filter((hour) => hour.windKt !== null);
  const bestHour =
    activity && findBestHour(getRemainingHours(modelHours, now), activity, conditions);
  const ranges = lines.map(({ model, hours }) => {
    const { min, max } = getExtent(hours.map((hour) => hour.windKt));
    return t('forecastCards.models.range', {
      model: t(`models.${model}`),
      min: formatSpeed(min),
      max: formatSpeed(max),
    });
  });

  return (
    <>
      {lines.length > 0 && (
        <ModelsChart
          hours={day.hours}
          lines={lines}
          highlightedSpan={agreement?.span}
          timeZone={forecast.timeZone}
          label={t('forecastCards.models.summary', { ranges: ranges.join(', ') })}
        />
      )}
      <ModelsLegend drawnModels={lines.map(({ model }) => model)} statuses={models.statuses} />
      {activity && isLoading && <Skeleton blocks={SENTENCE_SKELETON_BLOCKS} />}
      {activity && !isLoading && lines.length > 0 && (
        <AgreementSentence
          agreement={agreement}
          hasVerdict={bestHour !== undefined && bestHour.level !== 'noData'}
          isToday={day.start <= now}
          timeZone={forecast.timeZone}
        />
      )}
    </>
  );
}

interface AgreementSentenceProps {
  agreement: SpanAgreement | undefined;
  /** False when a missing value, such as swell, may be all that keeps the models from Go. */
  hasVerdict: boolean;
  isToday: boolean;
  timeZone: string;
}

function AgreementSentence({ agreement, hasVerdict, isToday, timeZone }: AgreementSentenceProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();

  function describeCount(): string {
    if (!hasVerdict) return t('forecastCards.models.noVerdict');
    if (!agreement || agreement.goCount === 0) return t('forecastCards.models.noAgreement');
    const { goCount, modelCount } = agreement;
    if (modelCount === 1) return t('forecastCards.models.agreementOfOne');
    return t('forecastCards.models.agreement', { count: goCount, total: modelCount });
  }

  function describePeriod(): string {
    if (!agreement) return t(`forecastCards.models.${isToday ? 'restOfToday' : 'wholeDay'}`);
    const { start, end } = agreement.span;
    return t(`forecastCards.models.${agreement.goCount > 0 ? 'span' : 'wholeSpan'}`, {
      start: formatTime(start, timeZone),
      end: formatTime(end, timeZone).replace('00:00', '24:00'),
    });
  }

  return (
    <AppText>
      <AppText variant="strong">{describeCount()}</AppText> {describePeriod()}
    </AppText>
  );
}
