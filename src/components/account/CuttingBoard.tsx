import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/theme/tokens';

const LEAST_HEIGHT = 110;

/** Each as x, y and how far it is turned. */
const BATONS = [
  [176, 77, -3],
  [178, 97, 0],
  [176, 117, 4],
] as const;
const DICE = [
  [243, 76, -6],
  [245, 97, 3],
  [243, 119, 9],
  [266, 82, 16],
  [267, 105, -10],
  [268, 128, 24],
  [291, 97, 32],
  [294, 121, -14],
] as const;

/** A carrot on its way to a brunoise. It fills the spare room, and is left out where that is little. */
export function CuttingBoard(): ReactNode {
  const [fits, setFits] = useState(true);
  return (
    <View
      aria-hidden
      style={styles.room}
      onLayout={({ nativeEvent }) => setFits(nativeEvent.layout.height >= LEAST_HEIGHT)}
    >
      {fits && (
        <Svg width="100%" height="100%" viewBox="0 0 360 280" style={StyleSheet.absoluteFill}>
          <G
            stroke={colors.ink}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill={colors.card}
            transform="rotate(-7 180 140)"
          >
            <Rect x={22} y={48} width={318} height={196} rx={28} fill={colors.rule} />
            <Rect x={22} y={38} width={318} height={196} rx={28} fill={colors.wash} />

            <Path d="M40 106c22-12 62-26 96-29q6 0 6 6v44q0 6-6 6c-34-2-74-12-96-21q-5-3 0-6z" />
            <Path d="M70 94l2 8M96 87l2 12M122 80l1 9M84 124l1-8M112 129l1-12" />
            <Rect x={150} y={77} width={15} height={56} rx={5} transform="rotate(3 157 105)" />
            {BATONS.map(([x, y, turn]) => (
              <Rect
                key={y}
                width={56}
                height={15}
                rx={4}
                transform={`translate(${x} ${y}) rotate(${turn})`}
              />
            ))}
            {DICE.map(([x, y, turn]) => (
              <Rect
                key={`${x} ${y}`}
                width={15}
                height={15}
                rx={4}
                transform={`translate(${x} ${y}) rotate(${turn} 7 7)`}
              />
            ))}
            <Rect
              x={296}
              y={64}
              width={17}
              height={17}
              rx={4}
              fill={colors.ink}
              transform="rotate(21 304 72)"
            />

            <G transform="rotate(-3 200 185)">
              <Path d="M46 166c50-5 120-6 194-6v48h-84c-50 0-88-16-110-42z" />
              <Path d="M68 174c22 16 52 24 88 24h74" fill="none" stroke={colors.rule} />
              <Path d="M240 160h14v25c-8 1-13 6-14 14z" fill={colors.rule} />
              <Path
                d="M254 160h80c11 0 16 8 16 17s-4 15-10 15c-7 0-8-7-16-7h-70z"
                fill={colors.ink}
              />
              {[274, 300, 326].map((x) => (
                <Circle key={x} cx={x} cy={172} r={3} stroke="none" />
              ))}
            </G>
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
});
