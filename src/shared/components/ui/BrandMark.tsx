import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from '../../../assets/brandMark';

export function BrandMark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={BRAND_MARK_VIEW_BOX}>
      <Path d={BRAND_MARK_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
