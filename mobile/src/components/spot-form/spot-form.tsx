import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  PositionPicker,
  type PositionPickerHandle,
} from '@/components/position-picker/position-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormSection } from '@/components/ui/form-section';
import { FormTextField } from '@/components/ui/form-text-field';
import { getSettingsAt } from '@/domain/position-settings';
import { MAX_SPOT_NAME_LENGTH, type Spot } from '@/domain/spot';
import { getDefaultActivityIds } from '@/domain/spot-defaults';
import { useRuntime } from '@/hooks/runtime-provider';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { getSubmittedPosition } from '@/lib/forms/position-form';
import { createResolver } from '@/lib/forms/schema-resolver';
import {
  createSpotFormSchema,
  getSharedFormValues,
  getSpotFormValues,
  getTrackFormValues,
  type SpotFormValues,
} from '@/lib/forms/spot-form';
import type { SharedSession } from '@/lib/share-link';
import type { TrackStart } from '@/lib/track-start-params';
import { getForecastKeyPrefix } from '@/queries/forecast-resources';
import { removeResources } from '@/queries/runtime';
import { applyRiderLevel, useActivities } from '@/stores/activities';
import { spotCollection } from '@/stores/collections';
import { addSpot, deleteSpot, updateSpot } from '@/stores/spots';

import { ActivitiesField } from './activities-field';
import { LevelField } from './level-field';
import { MovedPinNotice } from './moved-pin-notice';
import { NearbySpotWarning } from './nearby-spot-warning';
import { ShoreCard } from './shore-card';
import { RULES_SECTIONS, SpotRulesScreen } from './spot-rules-screen';
import { SpotSettingsCard } from './spot-settings-card';

interface SpotFormProps {
  /** The spot to edit. Without it, the form adds one. */
  spot?: Spot;
  /** Every other spot, in display order. */
  otherSpots: Spot[];
  /** Fills a new spot's name, position and activity. */
  sharedSession?: SharedSession;
  /** Fills a new spot's position and activity. Saving then returns to the track's import. */
  trackStart?: TrackStart;
}

function returnToSpots(): void {
  router.dismissTo('/');
}

export function SpotForm({ spot, otherSpots, sharedSession, trackStart }: SpotFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const activities = useActivities();
  const runtime = useRuntime();
  const pickerRef = useRef<PositionPickerHandle>(null);
  const { section = '' } = useLocalSearchParams<{ section?: string }>();
  const isRulesOpen = RULES_SECTIONS.includes(section);
  const form = useForm({
    resolver: createResolver(createSpotFormSchema(t)),
    defaultValues: {
      ...getSpotFormValues(formatter, spot, getDefaultActivityIds(otherSpots, activities)),
      ...(sharedSession && getSharedFormValues(formatter, sharedSession, activities)),
      ...(trackStart && getTrackFormValues(formatter, trackStart, activities)),
    },
  });
  const { control, handleSubmit, setFocus, trigger } = form;
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });

  /** The first page does not show the note, so its error is resolved on the second. */
  async function closeRules(): Promise<void> {
    if (await trigger('note', { shouldFocus: true })) router.setParams({ section: 'rules' });
  }

  const onBack = isRulesOpen ? closeRules : undefined;
  const leaveForm = useDiscardGuard(isDirty, onBack);

  /** The cache is keyed by position, so it stays while any spot is at that of `previousSpot`. */
  function evictUnusedCache(previousSpot: Spot): void {
    const spots = spotCollection.getValue();
    if (!spots.some(({ lat, lon }) => lat === previousSpot.lat && lon === previousSpot.lon)) {
      removeResources(runtime, getForecastKeyPrefix(previousSpot));
    }
  }

  const saveSpot = handleSubmit(({ latitude, longitude, level, anchoredSettings, ...fields }) => {
    const position = getSubmittedPosition({ latitude, longitude }, spot);
    const settings = getSettingsAt(anchoredSettings, { lat: latitude, lon: longitude });
    const details = { ...fields, ...position, ...settings };
    if (spot) {
      updateSpot(spot.id, details);
      evictUnusedCache(spot);
      leaveForm();
    } else {
      applyRiderLevel(level);
      addSpot(details);
      leaveForm(trackStart ? undefined : returnToSpots);
    }
  }, onBack);

  function deleteAndLeave(deletedSpot: Spot): void {
    deleteSpot(deletedSpot.id);
    evictUnusedCache(deletedSpot);
    leaveForm(returnToSpots);
  }

  const saveButton = (
    <Button
      label={t('spotForm.save')}
      isBusy={isSubmitting || isSubmitSuccessful}
      onPress={() => saveSpot()}
    />
  );

  if (isRulesOpen) {
    const doneButton = <Button label={t('spotForm.rules.done')} onPress={closeRules} />;
    return (
      <FormProvider {...form}>
        <SpotRulesScreen footer={spot ? saveButton : doneButton} />
      </FormProvider>
    );
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(spot ? 'spotForm.editTitle' : 'spotForm.addTitle')}
        top={
          <PositionPicker
            ref={pickerRef}
            fallbackCenter={otherSpots[0] ?? null}
            onSubmitEditing={() => setFocus('name')}
          />
        }
        footer={saveButton}
      >
        {sharedSession && <Banner tone="info" message={t('share.prefilled')} />}
        {trackStart && <Banner tone="info" message={t('trackImport.spotPrefilled')} />}
        <MovedPinNotice />
        <NearbySpotWarning otherSpots={otherSpots} />
        <FormTextField<SpotFormValues>
          name="name"
          label={t('spotForm.name.label')}
          placeholder={t('spotForm.name.placeholder')}
          lengthLimit={MAX_SPOT_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <FormSection name="shore" isCard>
          <ShoreCard onMovePin={(position) => pickerRef.current?.movePin(position)} />
        </FormSection>
        {!spot && otherSpots.length === 0 && <LevelField />}
        <FormSection name="activities">
          <ActivitiesField />
        </FormSection>
        <SpotSettingsCard onOpenRules={() => router.setParams({ section: 'top' })} />
        {spot && (
          <DeleteButton
            label={t('spotForm.delete.action')}
            confirmation={{
              title: t('spotForm.delete.title', { name: spot.name }),
              message: t('spotForm.delete.message'),
            }}
            onConfirm={() => deleteAndLeave(spot)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
