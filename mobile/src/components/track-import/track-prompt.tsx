import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionText } from '@/components/log/use-session-text';
import { TrackPreview } from '@/components/session-form/track-preview';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card, SectionTitle } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { IconTile } from '@/components/ui/list';
import { SportIcon } from '@/components/ui/sport-icon';
import { SPACING } from '@/constants/theme';
import type { ImportedTrack } from '@/domain/imports/track-session';
import type { Session } from '@/domain/sessions/session';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';

interface TrackPromptProps {
  imported: ImportedTrack;
  title: string;
  message: string;
  /** The logged session that `message` refers to. */
  session?: Session;
  /** The first is the main one. */
  actions: readonly { label: string; onPress: () => void }[];
}

/** Shows a track with the decision that must precede its form. */
export function TrackPrompt({ imported, title, message, session, actions }: TrackPromptProps) {
  const { t } = useTranslation();
  const { formatDate, formatTimeSpan } = useFormatter();
  const { startTime, endTime, track, start, sport } = imported;
  const timeZone = session?.spot.timeZone ?? undefined;
  useAnnouncement(`${title}. ${message}`);
  return (
    <FormScreen
      title={t('trackImport.title')}
      footer={actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
      ))}
    >
      <Card>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {session && <SessionLine session={session} />}
      </Card>
      <SectionTitle
        title={t('trackImport.recorded', {
          date: formatDate(startTime, 'shortDate', timeZone),
          times: formatTimeSpan({ start: startTime, end: endTime }, timeZone),
        })}
      />
      <TrackPreview track={track} position={start} sport={sport} />
    </FormScreen>
  );
}

function SessionLine({ session }: { session: Session }) {
  const text = useSessionText();

  return (
    <View style={styles.row}>
      <IconTile>
        <SportIcon sport={text.getActivity(session).sport} size={22} color="brand" />
      </IconTile>
      <View style={styles.details}>
        <AppText variant="rowTitle">{text.getSpotName(session)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${text.formatStart(session, 'shortDate')} · ${text.formatTimes(session)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xxs },
});
