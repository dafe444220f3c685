import { useTranslation } from 'react-i18next';

import { ModelsChart, type ModelLine } from '@/components/charts/models-chart';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { getExtent } from '@/domain/extent';
import type { ForecastHour } from '@/domain/forecast/forecast';
import {
  COMPARED_MODELS,
  getModelHour,
  type ModelForecasts,
} from '@/domain/planner/model-agreement';
import { useFormatter } from '@/hooks/use-formatter';
import type { ModelComparison } from '@/queries/model-comparison';

import { CardAge, CardFailure } from './card-notices';
import type { ForecastView } from './forecast-view';
import { ModelAgreement } from './model-agreement';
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
  const { forecast, activity, day } = view;
  const outlook = view.outlooks[view.dayIndex];
  const { forecasts, isLoading } = models;
  const lines = listModelLines(forecasts, day.hours);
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
          highlightedSpan={outlook?.bestWindow?.window}
          timeZone={forecast.timeZone}
          label={t('forecastCards.models.summary', { ranges: ranges.join(', ') })}
        />
      )}
      <ModelsLegend drawnModels={lines.map(({ model }) => model)} statuses={models.statuses} />
      {activity && isLoading && <Skeleton blocks={SENTENCE_SKELETON_BLOCKS} />}
      {outlook && !isLoading && (
        <ModelAgreement view={view} outlook={outlook} forecasts={forecasts} />
      )}
    </>
  );
}
