import type { RecipeRow } from '@brunoise/core/contract/recipes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/theme/tokens';

const SIZE = 48;

/** A plate from above, and a lidded pot from the side: the rim or lid, then the body. */
const DRAWINGS = {
  dish: ['M2 24a22 22 0 1 0 44 0a22 22 0 1 0-44 0', 'M9 24a15 15 0 1 0 30 0a15 15 0 1 0-30 0'],
  sub: [
    'M21 7V5a3 2 0 0 1 6 0v2M6 13q2-6 18-6t18 6zM7 18H3a2 2 0 0 0 0 5h4zM41 18h4a2 2 0 0 1 0 5h-4z',
    'M7 13h34v22a8 8 0 0 1-8 8H15a8 8 0 0 1-8-8z',
  ],
} as const;

/** `SF` for Steak frites, `Ma` for Mayonnaise. */
function monogram(name: string): string {
  const [first = '', ...others] = name.match(/\p{L}{3,}/gu) ?? [name];
  const [initial = '', second = ''] = first;
  const [next] = others.find((word) => word.length > 3) ?? '';
  return initial.toUpperCase() + (next?.toUpperCase() ?? second);
}

interface Props {
  recipe: Pick<RecipeRow, 'name' | 'type' | 'photo_key'>;
}

/** A recipe's photo, or else its monogram on a plate or a pot. */
export function Thumbnail({ recipe: { photo_key, name, type } }: Props): ReactNode {
  if (photo_key) return <Photo key={photo_key} photo={photo_key} label="" style={styles.photo} />;
  const [rim, body] = DRAWINGS[type];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} stroke={colors.ink} strokeLinejoin="round">
        <Path d={rim} fill={colors.wash} />
        <Path d={body} fill={colors.card} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.monogram, type === 'sub' && styles.underLid]}>
        <Text kind="tag" allowFontScaling={false}>
          {monogram(name)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: SIZE, height: SIZE, borderRadius: radius.field },
  monogram: { alignItems: 'center', justifyContent: 'center' },
  underLid: { top: 8 },
});
