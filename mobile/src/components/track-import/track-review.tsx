import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionForm } from '@/components/session-form/session-form';
import { findSessionMatch, type ImportedTrack } from '@/domain/imports/track-session';
import type { Session } from '@/domain/sessions/session';
import { useFormatter } from '@/hooks/use-formatter';
import { getSessionValues } from '@/lib/forms/session-form';
import { useActivities } from '@/stores/activities';
import { useSpots } from '@/stores/spots';

import { NewTrackSession } from './new-track-session';
import { TrackPrompt } from './track-prompt';

interface TrackReviewProps {
  imported: ImportedTrack;
  sessions: Session[];
  onPickFile: () => void;
}

/** Checks a track against the clock and the log, then opens the form that saves it. */
export function TrackReview({ imported, sessions, onPickFile }: TrackReviewProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const spots = useSpots();
  const activities = useActivities();
  // Computed once, so that the saved session is not its own duplicate during the transition.
  const [match] = useState(() => findSessionMatch(sessions, imported));
  const [isInFuture] = useState(() => imported.endTime > Date.now());
  const [target, setTarget] = useState<'existing' | 'new' | null>(null);
  const pickAction = { label: t('imports.pickAnother'), onPress: onPickFile };

  if (isInFuture) {
    return (
      <TrackPrompt
        imported={imported}
        title={t('trackImport.future.title')}
        message={t('trackImport.future.message', { end: formatDateTime(imported.endTime, 'date') })}
        actions={[pickAction]}
      />
    );
  }
  if (!match || target === 'new') return <NewTrackSession imported={imported} />;

  const { kind, session } = match;
  if (target === 'existing') {
    const values = { ...getSessionValues(session, spots, activities), track: imported.track };
    return <SessionForm isImport session={session} values={values} />;
  }

  const openSession = () => router.dismissTo(`/log/${session.id}`, { withAnchor: true });
  const openAction = { label: t('trackImport.openSession'), onPress: openSession };
  const attachAction = { label: t('trackImport.attach'), onPress: () => setTarget('existing') };
  const createAction = { label: t('trackImport.createSession'), onPress: () => setTarget('new') };
  const actionsByKind = {
    duplicate: [openAction, pickAction] as const,
    withTrack: [openAction, createAction] as const,
    withoutTrack: [attachAction, createAction] as const,
  };
  return (
    <TrackPrompt
      imported={imported}
      title={t(`trackImport.${kind}.title`)}
      message={t(`trackImport.${kind}.message`)}
      actions={actionsByKind[kind]}
      session={session}
    />
  );
}
