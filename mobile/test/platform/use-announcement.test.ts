import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

let announcements: string[];

beforeEach(() => {
  announcements = [];
  const recordMessage = (message: string) => void announcements.push(message);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockImplementation(recordMessage);
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mockImplementation(recordMessage);
});

function renderMessages(messages: (string | undefined)[], skipsInitial = false): void {
  const { rerender } = renderHook(
    ({ message }: { message?: string }) => useAnnouncement(message, { skipsInitial }),
    { initialProps: { message: messages[0] } },
  );
  messages.slice(1).forEach((message) => rerender({ message }));
}

describe('useAnnouncement', () => {
  test('announces each new message once', () => {
    renderMessages(['First', 'First', 'Second']);

    expect(announcements).toEqual(['First', 'Second']);
  });

  test('announces a message again after it was cleared', () => {
    renderMessages(['First', undefined, 'First']);

    expect(announcements).toEqual(['First', 'First']);
  });

  test('omits the initial message with skipsInitial', () => {
    renderMessages(['First', 'Second'], true);

    expect(announcements).toEqual(['Second']);
  });
});
