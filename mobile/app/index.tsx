import type { ReactNode } from 'react';
import { Text } from 'react-native';

export default function Start(): ReactNode {
  return <Text className="bg-page text-ink">Real Estate Plot</Text>;
}
