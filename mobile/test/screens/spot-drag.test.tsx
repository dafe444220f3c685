import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { buildSpot } from '../helpers/builders';
import { renderApp } from '../helpers/render-app';

function getListProps() {
  return screen.UNSAFE_getByType(DraggableFlatList).props;
}

function isRefreshEnabled(): boolean {
  return screen.UNSAFE_getByType(RefreshControl).props.enabled;
}

describe('pull to refresh on Spots', () => {
  beforeEach(async () => {
    await renderApp({ spots: [buildSpot()] });
    act(() => getListProps().onDragBegin(1));
  });

  test('is disabled during a drag', () => {
    expect(isRefreshEnabled()).toBe(false);
  });

  test('is enabled again after the drop', () => {
    act(() => getListProps().onDragEnd({ from: 1, to: 1, data: getListProps().data }));

    expect(isRefreshEnabled()).toBe(true);
  });
});
