import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NapPose } from '@/components/mascot/nap-pose';
import { SearchPose } from '@/components/mascot/search-pose';
import { WagPose } from '@/components/mascot/wag-pose';

const poses = { wag: WagPose, nap: NapPose, search: SearchPose };

export type MascotPose = keyof typeof poses;

export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactNode {
  const Pose = poses[pose];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Pose />
    </View>
  );
}
