import { View } from 'react-native';

import { BackButton, Screen, screenStyles } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';

const SKELETON_BLOCKS = [{ height: 72 }, { height: 140 }, { height: 96 }, { height: 64 }];

export function LoadingSessionScreen({ title }: { title: string }) {
  return (
    <Screen title={title} headerLeft={<BackButton />}>
      <View style={screenStyles.content}>
        <Skeleton blocks={SKELETON_BLOCKS} />
      </View>
    </Screen>
  );
}
