import type { ComponentProps } from 'react';

import type { Activity } from '@/domain/activity';
import { useFormatter } from '@/hooks/use-formatter';

import { Pill } from './pill';
import { SportIcon } from './sport-icon';

interface ActivityPillProps extends Omit<ComponentProps<typeof Pill>, 'label' | 'renderIcon'> {
  activity: Pick<Activity, 'name' | 'sport'>;
}

export function ActivityPill({ activity, ...pillProps }: ActivityPillProps) {
  const { formatActivityName } = useFormatter();
  return (
    <Pill
      label={formatActivityName(activity)}
      renderIcon={(color) => <SportIcon sport={activity.sport} color={color} />}
      {...pillProps}
    />
  );
}
