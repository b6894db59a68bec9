import { AppText, type AppTextProps } from '@/components';
import { MAX_STAGE_FONT_SCALE } from '@/theme';

import { LINE_HEIGHT_RATIO } from './summaryMetrics';

interface SummaryTextProps extends AppTextProps {
  fontSize: number;
}

export function getSummaryTextProps(fontSize: number) {
  return {
    maxFontSizeMultiplier: MAX_STAGE_FONT_SCALE,
    style: { flexShrink: 1, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
  } satisfies AppTextProps;
}

/** Text at a size that the layout chose. */
export function SummaryText({ fontSize, ...props }: SummaryTextProps) {
  return <AppText {...getSummaryTextProps(fontSize)} {...props} />;
}
