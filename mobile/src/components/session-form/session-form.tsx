import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteSessionButton } from '@/components/log/delete-session-button';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { FieldError } from '@/components/ui/text-field';
import { hasLogCapacity } from '@/domain/sessions/log-capacity';
import type { Session } from '@/domain/sessions/session';
import { getSnapshotKey } from '@/domain/sessions/session-snapshot';
import { useTakeSnapshot } from '@/hooks/forecast/use-session-snapshot';
import { useSpotForecast } from '@/hooks/forecast/use-spot-states';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormErrors } from '@/hooks/use-form-errors';
import { createResolver } from '@/lib/forms/schema-resolver';
import {
  createSessionFormSchema,
  toSession,
  type SessionFormValues,
} from '@/lib/forms/session-form';
import { sessionStore } from '@/stores/collections';
import { deleteSession, saveSession } from '@/stores/sessions';

import { ActivityField } from './activity-field';
import { GearField } from './gear-field';
import { NotesField } from './notes-field';
import { RatingField } from './rating-field';
import { SpotField } from './spot-field';
import { TimeFields } from './time-fields';
import { TrackField } from './track-field';
import { TrackPreview } from './track-preview';

const FIELD_LABELS = [
  ['startTime', 'sessionForm.startTime.label'],
  ['endTime', 'sessionForm.endTime.label'],
  ['gearNotes', 'sessionForm.gearNotes'],
  ['notes', 'sessionForm.notes'],
] as const;

interface SessionFormProps {
  /** Read once, when the form opens. */
  values: SessionFormValues;
  /** Absent for a new session. */
  session?: Session;
  /** True when `values.track` comes from a file that has just been read. */
  isImport?: boolean;
}

export function SessionForm({ values, session, isImport = false }: SessionFormProps) {
  const { t } = useTranslation();
  const [initialValues] = useState(values);
  const [sessionId] = useState(() => session?.id ?? randomUUID());
  const isEdit = session !== undefined && !isImport;
  const { track } = initialValues;
  const form = useForm({
    resolver: createResolver(createSessionFormSchema(t)),
    defaultValues: initialValues,
  });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const errors = useFormErrors(control);
  const leaveForm = useDiscardGuard(isDirty);
  const startSnapshot = useTakeSnapshot();
  const spot = useWatch({ control, name: 'spot' });
  const forecast = useSpotForecast(spot.timeZone ? null : spot);
  const timeZone = spot.timeZone ?? forecast?.timeZone;

  const submitSession = handleSubmit((fields) => {
    // A snapshot can have arrived since the form opened.
    const previousSession = sessionStore.getSession(sessionId);
    const spotWithZone = { ...fields.spot, timeZone: timeZone ?? null };
    const nextSession = toSession(sessionId, { ...fields, spot: spotWithZone }, previousSession);
    if (!hasLogCapacity(sessionStore.store.getState().sessions, nextSession)) {
      form.setError('root', { message: t('data.logFull') });
      return;
    }
    void saveSession(nextSession);
    if (!previousSession || getSnapshotKey(previousSession) !== getSnapshotKey(nextSession))
      startSnapshot(nextSession);
    leaveForm(
      isEdit ? undefined : () => router.dismissTo(`/log/${sessionId}`, { withAnchor: true }),
    );
  });

  function deleteAndLeave(): void {
    leaveForm(() => router.dismissTo('/log'));
    void deleteSession(sessionId);
  }

  // The fields themselves can be scrolled out of view.
  const invalidLabels = FIELD_LABELS.filter(([name]) => errors[name]).map(([, key]) => t(key));
  const TrackCard = isImport ? TrackPreview : TrackField;
  const titleKey = session ? 'sessionForm.editTitle' : 'sessionForm.newTitle';
  const footer = (
    <>
      {invalidLabels.length > 0 && (
        <FieldError
          message={t('sessionForm.errors.incomplete', { fields: invalidLabels.join(', ') })}
        />
      )}
      <FieldError message={errors.root?.message} />
      <Button label={t('sessionForm.save')} onPress={() => submitSession()} />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={t(isImport ? 'trackImport.title' : titleKey)} footer={footer}>
        {track && <TrackCard track={track} position={spot} sport={initialValues.activity.sport} />}
        <SpotField initialValues={initialValues} />
        <TimeFields
          timeZone={timeZone}
          hasSavedClockTimes={Boolean(session?.spot.timeZone)}
          isRecorded={track !== null}
        />
        <ActivityField initialChoice={initialValues} />
        <RatingField />
        <GearField />
        <NotesField name="notes" />
        {isEdit && <DeleteSessionButton session={session} onConfirm={deleteAndLeave} />}
      </FormScreen>
    </FormProvider>
  );
}
