import { useId } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, withSpring } from 'react-native-reanimated';
import { ClipPath, Defs, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const OUTLINE_PATH =
  'M21 12h22v9c0 7 11 13 11 25v44a10 10 0 0 1-10 10H20a10 10 0 0 1-10-10V46c0-12 11-18 11-25z';
const TALLY_PATH = 'M23 66v20M29 66v20M35 66v20M41 66v20M19 82l26-12';
const EMPTY_LEVEL_Y = 94;
const FULL_LEVEL_Y = 30;
const FULL_QTY_ML = 2000;

function getMilkPath(levelY: number): string {
  'worklet';
  return `M6 ${levelY}q13-6 26 0t26 0V104H6z`;
}

interface BottleProps {
  qtyMl: number;
  height?: number;
  /** Uses the logo's colors, for a `hero` background. */
  isOnHero?: boolean;
}

/** The app's bottle, filled to a level that follows `qtyMl`. */
export function Bottle({ qtyMl, height = 84, isOnHero = false }: BottleProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const outlineColor = isOnHero ? colors.onHero : colors.primary;

  const fillRatio = Math.min(qtyMl / FULL_QTY_ML, 1);
  const targetY = EMPTY_LEVEL_Y - fillRatio * (EMPTY_LEVEL_Y - FULL_LEVEL_Y);
  const levelY = useDerivedValue(() => withSpring(targetY, { duration: 400, dampingRatio: 0.7 }));
  const milkProps = useAnimatedProps(() => ({ d: getMilkPath(levelY.value) }));

  return (
    <Svg width={height / 2} height={height} viewBox="6 0 52 104" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={OUTLINE_PATH} />
        </ClipPath>
      </Defs>
      <Path d={OUTLINE_PATH} fill={isOnHero ? colors.heroWave : colors.bottleTrack} />
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath animatedProps={milkProps} fill={colors.bottleFill} />
      </G>
      <Path
        d={OUTLINE_PATH}
        fill="none"
        stroke={outlineColor}
        strokeWidth={2.6}
        strokeLinejoin="round"
      />
      <Rect x={17.5} y={3} width={29} height={10} rx={4} fill={outlineColor} />
      <Path
        d={TALLY_PATH}
        stroke={isOnHero ? colors.hero : colors.primary}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
