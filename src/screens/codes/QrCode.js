import { create as createQrCode } from 'qrcode';
import Svg, { Path } from 'react-native-svg';

export function QrCode({ text, size, color }) {
  const { data, size: sideLength } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % sideLength} ${Math.floor(index / sideLength)}h1v1h-1z` : '',
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}
