import type { ComponentProps } from 'react';

import { Text } from '../common';

/** Axis labels have fixed positions, so they would overlap above this scale. */
export const MAX_AXIS_FONT_SCALE = 1.2;

export function AxisText(props: ComponentProps<typeof Text>) {
  return (
    <Text
      variant="small"
      color="muted"
      numberOfLines={1}
      selectable={false}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      {...props}
    />
  );
}
