import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { Controller, FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionPicker } from '@/components/position-picker/position-picker';
import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListCard, SwitchRow } from '@/components/ui/list';
import { MAX_SPOT_NAME_LENGTH, type Spot } from '@/domain/spot';
import { getDefaultActivityIds } from '@/domain/spot-defaults';
import { DEFAULT_SPOT_RULES } from '@/domain/spot-rules';
import { useRuntime } from '@/hooks/runtime-provider';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { formatPositionText, getSubmittedPosition } from '@/lib/forms/position-form';
import { createSpotFormSchema, type SpotFormValues } from '@/lib/forms/spot-form';
import { getForecastKeyPrefix } from '@/queries/forecast-resources';
import { removeResources } from '@/queries/runtime';
import { useActivities } from '@/stores/activities';
import { spotCollection } from '@/stores/collections';
import { addSpot, deleteSpot, updateSpot } from '@/stores/spots';

import { ActivitiesField } from './activities-field';
import { NearbySpotWarning } from './nearby-spot-warning';
import { OrientationField } from './orientation-field';

interface SpotFormProps {
  /** The spot to edit. Without it, the form adds one. */
  spot?: Spot;
  /** Every other spot, in display order. */
  otherSpots: Spot[];
}

function returnToSpots(): void {
  router.dismissTo('/');
}

export function SpotForm({ spot, otherSpots }: SpotFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const activities = useActivities();
  const runtime = useRuntime();
  const form = useForm({
    resolver: zodResolver(createSpotFormSchema(t)),
    defaultValues: {
      ...formatPositionText(formatter, spot),
      name: spot?.name ?? '',
      activityIds: spot?.activityIds ?? getDefaultActivityIds(otherSpots, activities),
      orientationDeg: spot?.orientationDeg ?? null,
      isFlatWater: spot?.isFlatWater ?? false,
    },
  });
  const { control, handleSubmit, setFocus } = form;
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const leaveForm = useDiscardGuard(isDirty);

  /** The cache is keyed by position, so it stays while any spot is at that of `previousSpot`. */
  function evictUnusedCache(previousSpot: Spot): void {
    const spots = spotCollection.getValue();
    if (!spots.some(({ lat, lon }) => lat === previousSpot.lat && lon === previousSpot.lon)) {
      removeResources(runtime, getForecastKeyPrefix(previousSpot));
    }
  }

  const saveSpot = handleSubmit(({ latitude, longitude, ...fields }) => {
    const position = getSubmittedPosition({ latitude, longitude }, spot);
    if (spot) {
      updateSpot(spot.id, { ...fields, ...position });
      evictUnusedCache(spot);
      leaveForm();
    } else {
      addSpot({ ...DEFAULT_SPOT_RULES, ...fields, ...position });
      leaveForm(returnToSpots);
    }
  });

  function deleteAndLeave(deletedSpot: Spot): void {
    deleteSpot(deletedSpot.id);
    evictUnusedCache(deletedSpot);
    leaveForm(returnToSpots);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(spot ? 'spotForm.editTitle' : 'spotForm.addTitle')}
        top={
          <PositionPicker
            fallbackCenter={otherSpots[0] ?? null}
            onSubmitEditing={() => setFocus('name')}
          />
        }
        footer={
          <Button
            label={t('spotForm.save')}
            isBusy={isSubmitting || isSubmitSuccessful}
            onPress={() => saveSpot()}
          />
        }
      >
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
        <ActivitiesField />
        <OrientationField />
        <ListCard>
          <Controller
            control={control}
            name="isFlatWater"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                title={t('spotForm.flatWater.title')}
                subtitle={t('spotForm.flatWater.subtitle')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </ListCard>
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
