import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { FieldError } from '@/components/ui/text-field';
import { findNearest, getDistanceM } from '@/domain/distance';
import { getHourAt } from '@/domain/forecast/forecast-days';
import { MAX_COMMENT_LENGTH, toSpotKey } from '@/domain/reports/report';
import { isInReportingRange } from '@/domain/reports/reporter';
import type { Spot } from '@/domain/spot';
import { useSpotForecast } from '@/hooks/forecast/use-spot-states';
import { usePostReport } from '@/hooks/reports/use-post-report';
import { useReporterPosition } from '@/hooks/reports/use-reporter-position';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormErrors } from '@/hooks/use-form-errors';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import {
  createReportFormSchema,
  getInitialReportValues,
  type ReportFormValues,
} from '@/lib/forms/report-form';
import { createResolver } from '@/lib/forms/schema-resolver';

import { PostErrorBanner } from './post-error-banner';
import { SpotField } from './spot-field';
import { useReportRestriction } from './use-report-restriction';
import { WaterFields } from './water-fields';
import { WindFields } from './wind-fields';

interface ReportFormProps {
  spots: [Spot, ...Spot[]];
  /** Without it, the spot nearest to the rider is selected. */
  initialSpot: Spot | undefined;
}

export function ReportForm({ spots, initialSpot }: ReportFormProps) {
  const { t } = useTranslation();
  const location = useReporterPosition();
  const { position } = location;
  const [selectedSpot, setSelectedSpot] = useState(initialSpot);
  const nearestSpot = position && findNearest(position, spots, Infinity)?.candidate;
  const spot = selectedSpot ?? nearestSpot ?? spots[0];
  const distanceM = position && location.status === 'found' ? getDistanceM(position, spot) : null;
  const restriction = useReportRestriction(spot, distanceM, location);

  // Fixed at opening, so that the values do not change on the hour.
  const [openedAt] = useState(useNow());
  const forecast = useSpotForecast(spot);
  const initialValues = getInitialReportValues(forecast && getHourAt(forecast, openedAt));
  const schema = createReportFormSchema(t, useFormatter());
  const form = useForm({
    resolver: createResolver(schema),
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const errors = useFormErrors(control);
  const leaveForm = useDiscardGuard(isDirty);
  const { submitDraft, isPosting, wasSentEarlier, error, clearError } = usePostReport(() =>
    leaveForm(),
  );
  const submitReport = handleSubmit(async (values) => {
    // A new position must not move the entered values to another spot.
    setSelectedSpot(spot);
    if (!isInReportingRange(await location.getFreshPosition(), spot)) return;
    submitDraft({ ...values, spotKey: toSpotKey(spot) });
  });

  function selectSpot(nextSpot: Spot): void {
    setSelectedSpot(nextSpot);
    clearError();
  }

  // The fields themselves can be scrolled out of view.
  const invalidLabels = schema
    .keyof()
    .options.filter((name) => errors[name])
    .map((name) => t(`reportForm.${name}`));
  const sentFooter = (
    <>
      <Banner isAnnounced tone="info" message={t('reportForm.sentEarlier')} />
      <Button label={t('reportForm.done')} onPress={() => leaveForm()} />
    </>
  );
  const footer = (
    <>
      {restriction && !isPosting && <Banner {...restriction} />}
      {error && !restriction && <PostErrorBanner error={error} />}
      {invalidLabels.length > 0 && (
        <FieldError
          message={t('reportForm.errors.incomplete', { fields: invalidLabels.join(', ') })}
        />
      )}
      <Button
        label={t(error ? 'reportForm.retry' : 'reportForm.send')}
        isBusy={isPosting}
        disabled={restriction !== null && !isPosting}
        onPress={() => submitReport()}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={t('reportForm.title')} footer={wasSentEarlier ? sentFooter : footer}>
        <SpotField spot={spot} distanceM={distanceM} onSelect={selectSpot} />
        <WindFields initialValues={initialValues} />
        <WaterFields />
        <FormTextField<ReportFormValues>
          name="comment"
          label={t('reportForm.comment')}
          lengthLimit={MAX_COMMENT_LENGTH}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('reportForm.privacy')}
        </AppText>
      </FormScreen>
    </FormProvider>
  );
}
