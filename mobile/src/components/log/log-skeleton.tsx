import { View } from 'react-native';

import { screenStyles } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';

const BLOCKS = [{ height: 104 }, { height: 20, width: 120 }, { height: 240, isCard: true }];

/** Shown while the sessions are read from storage. */
export function LogSkeleton() {
  return (
    <View style={screenStyles.content}>
      <Skeleton blocks={BLOCKS} />
    </View>
  );
}
