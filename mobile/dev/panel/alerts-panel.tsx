import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { NotificationPermission, ScheduledNotification } from '@/services/notifications';

import { backgroundTaskStandIn, notificationsStandIn } from '../stand-ins/alert-stand-ins';
import { ChoiceRow } from './choice-row';

const PERMISSION_OPTIONS: Record<string, NotificationPermission> = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
};

export function AlertsPanel({ onClose }: { onClose: () => void }) {
  const { store } = notificationsStandIn;
  const { permission, scheduled } = useStore(store);
  const [taskStatus, setTaskStatus] = useState('');

  function deliverAndTap({ id, target }: ScheduledNotification): void {
    notificationsStandIn.deliver(id);
    onClose();
    notificationsStandIn.tap(target);
  }

  function runTask(): void {
    setTaskStatus('The task is running.');
    backgroundTaskStandIn.run().then(
      () => setTaskStatus('The task has finished.'),
      (error: Error) => setTaskStatus(`The task failed. ${error.message}`),
    );
  }

  return (
    <Card title="Alerts">
      <ChoiceRow
        title="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={(value) => store.setState({ permission: value })}
      />
      {scheduled.length === 0 && <AppText>No alert is scheduled.</AppText>}
      {scheduled.map((notification) => (
        <View key={notification.id} testID="scheduled-alert">
          <AppText variant="rowTitle">{notification.title}</AppText>
          <AppText>{notification.body}</AppText>
          <AppText variant="caption" color="textSecondary">
            {new Date(notification.fireAt).toLocaleString()}
          </AppText>
          <Button label="Deliver" onPress={() => deliverAndTap(notification)} />
        </View>
      ))}
      <Button label="Run the background task" onPress={runTask} />
      <AppText role="status">{taskStatus}</AppText>
    </Card>
  );
}
