import { Circle, Path, Svg } from 'react-native-svg';
import { useColors } from '../hooks/useTheme';

export function BrandMark({ size = 48, color = 'primary' }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d="M9 20 21 36 39 10" fill="none" stroke={colors[color]} strokeWidth={3.5} />
      <Circle cx={9} cy={20} r={5.5} fill={colors[color]} />
      <Circle cx={39} cy={10} r={5.5} fill={colors[color]} />
      <Circle cx={21} cy={36} r={7} fill={colors.heroAccent} />
    </Svg>
  );
}
