import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Paw } from '@/components/mascot/paw';

const paws = [
  { left: '7%', top: '30%', size: 30, rotate: '-20deg' },
  { left: '12%', top: '62%', size: 22, rotate: '14deg' },
  { left: '24%', top: '10%', size: 20, rotate: '10deg' },
  { left: '84%', top: '24%', size: 26, rotate: '22deg' },
  { left: '88%', top: '56%', size: 20, rotate: '-12deg' },
] as const;

/** Scatters paw prints around the edges of its parent. */
export function PawPattern({ color }: { color: string }): ReactNode {
  return paws.map(({ left, top, size, rotate }) => (
    <View key={left} style={[styles.paw, { left, top, transform: [{ rotate }] }]}>
      <Paw size={size} color={color} />
    </View>
  ));
}

const styles = StyleSheet.create({
  paw: { position: 'absolute', opacity: 0.55 },
});
