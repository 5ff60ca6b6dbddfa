import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { tones, type Tone } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 22, tone = 'plain' }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={tones[tone].text} aria-hidden />;
}
