import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { TextButton } from '@/components/ui/button';
import type { SessionFormValues } from '@/lib/forms/session-form';

import { TrackPreview, type TrackPreviewProps } from './track-preview';

/** The track of a saved session. Its removal can be undone until the form is saved. */
export function TrackField(props: Omit<TrackPreviewProps, 'children'>) {
  const { t } = useTranslation();
  const { field } = useController<SessionFormValues, 'track'>({ name: 'track' });
  if (!field.value) {
    return (
      <Banner
        isAnnounced
        message={t('sessionForm.track.removed')}
        action={{ label: t('sessionForm.track.keep'), onPress: () => field.onChange(props.track) }}
      />
    );
  }
  return (
    <TrackPreview {...props}>
      <TextButton
        color="onNo"
        style={styles.remove}
        label={t('sessionForm.track.remove')}
        onPress={() => field.onChange(null)}
      />
    </TrackPreview>
  );
}

const styles = StyleSheet.create({
  remove: { alignItems: 'center' },
});
