import { router } from 'expo-router';
import { useDeferredValue, useRef, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivitiesField } from '@/components/spot-form/activities-field';
import { LevelField } from '@/components/spot-form/level-field';
import { TextButton } from '@/components/ui/button';
import { CancelButton, Screen, screenStyles } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import {
  deselectCandidates,
  filterCandidates,
  getDefaultSelection,
  selectCandidates,
} from '@/domain/imports/candidate-selection';
import type { CandidateList, SpotCandidate } from '@/domain/imports/spot-candidates';
import { DEFAULT_LEVEL } from '@/domain/levels';
import type { Spot } from '@/domain/spot';
import { getDefaultActivityIds } from '@/domain/spot-defaults';
import { DEFAULT_SPOT_RULES } from '@/domain/spot-rules';
import { DEFAULT_POSITION_SETTINGS } from '@/domain/position-settings';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { applyRiderLevel, useActivities } from '@/stores/activities';
import { addSpots } from '@/stores/spots';

import { CandidateRows } from './candidate-rows';
import { CandidatesFooter } from './candidates-footer';
import { FileSummary } from './file-summary';

/** A longer list gets a filter, and the fields precede it, since few riders would reach its end. */
const MAX_SHORT_LIST_LENGTH = 6;

interface CandidatesFormProps {
  list: CandidateList;
  fileName: string;
  /** The spots that were saved before this import. */
  spots: Spot[];
}

export function CandidatesForm({ list, fileName, spots }: CandidatesFormProps) {
  const { t } = useTranslation();
  const { candidates, capacity } = list;
  const activities = useActivities();
  const form = useForm({
    defaultValues: { activityIds: getDefaultActivityIds(spots, activities), level: DEFAULT_LEVEL },
  });
  const { isDirty } = useFormState({ control: form.control });
  const [defaultSelection] = useState(() => getDefaultSelection(list));
  const [selection, setSelection] = useState(defaultSelection);
  const [query, setQuery] = useState('');
  const isSavedRef = useRef(false);
  const leaveForm = useDiscardGuard(
    selection.size > 0 && (isDirty || selection !== defaultSelection),
  );
  const deferredQuery = useDeferredValue(query);
  const matches = filterCandidates(candidates, deferredQuery);
  const hasSelectedMatch = filterCandidates([...selection], deferredQuery).length > 0;
  const isLongList = candidates.length > Math.min(MAX_SHORT_LIST_LENGTH, capacity);

  function changeSelection(changedCandidates: SpotCandidate[], isSelected: boolean): void {
    setSelection((current) =>
      isSelected
        ? selectCandidates(current, changedCandidates, capacity)
        : deselectCandidates(current, changedCandidates),
    );
  }

  function saveSpots(): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    const { activityIds, level } = form.getValues();
    const defaults = { ...DEFAULT_SPOT_RULES, ...DEFAULT_POSITION_SETTINGS, activityIds };
    applyRiderLevel(level);
    addSpots(
      candidates
        .filter((candidate) => selection.has(candidate))
        .map(({ name, lat, lon }) => ({ ...defaults, name, lat, lon })),
    );
    leaveForm(() => router.dismissTo('/'));
  }

  const fields = (
    <View style={styles.section}>
      {spots.length === 0 && <LevelField />}
      <ActivitiesField />
    </View>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t('spotImport.title')}
        headerLeft={<CancelButton />}
        headerRight={
          <TextButton
            label={t(hasSelectedMatch ? 'spotImport.selectNone' : 'spotImport.selectAll')}
            onPress={() => changeSelection(matches, !hasSelectedMatch)}
            style={[screenStyles.headerAction, styles.toggle]}
          />
        }
      >
        {isLongList && (
          <TextField
            label={t('spotImport.filter')}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            style={styles.filter}
          />
        )}
        <CandidateRows
          candidates={matches}
          query={deferredQuery}
          selection={selection}
          isFull={selection.size >= capacity}
          onChange={(candidate, isSelected) => changeSelection([candidate], isSelected)}
          header={
            // The matches stay directly under the filter, above the keyboard.
            deferredQuery.trim() === '' ? (
              <View style={[styles.section, styles.header]}>
                <FileSummary list={list} fileName={fileName} />
                {isLongList && fields}
              </View>
            ) : null
          }
          footer={isLongList ? null : fields}
        />
        <CandidatesFooter selectedCount={selection.size} capacity={capacity} onSave={saveSpots} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'flex-end' },
  filter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  section: { gap: SPACING.md },
  header: { paddingBottom: SPACING.md },
});
