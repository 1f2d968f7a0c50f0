import type { ReactElement } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type HexColor,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import type { WidgetPanel, WidgetRow } from '@/domain/surfaces/widget-panels';
import { FONT_FAMILIES } from '@/theme/typography';

import type { WidgetPalette } from '../widget-palette';
import { drawIcon, drawScene } from './widget-drawings';

export const PANEL_PADDING = 14;
export const COMPACT_ROW_HEIGHT = 20;
export const WIDE_ROW_HEIGHT = 48;

/** Below this height, a sky has no room for the caption. */
const FULL_SKY_HEIGHT = 76;

export function createLinkProps(url: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

interface LineProps {
  text: string;
  family: keyof typeof FONT_FAMILIES;
  size: number;
  color: string;
}

export function Line({ text, family, size, color }: LineProps): ReactElement {
  const style = { fontFamily: FONT_FAMILIES[family], fontSize: size, color: color as HexColor };
  // The launcher fixes the widget's size, so larger text would be cut off.
  return (
    <TextWidget text={text} style={style} maxLines={1} truncate="END" allowFontScaling={false} />
  );
}

interface SkyProps {
  panel: WidgetPanel;
  palette: WidgetPalette;
  width: number;
  height: number;
}

export function Sky({ panel, palette, width, height }: SkyProps): ReactElement {
  const { sky, label, headline, caption } = panel;
  const color = palette.text;
  const hasRoom = height >= FULL_SKY_HEIGHT;
  const paddingTop = hasRoom ? Math.min(PANEL_PADDING, height / 10) : 4;
  const headlineSize = height > 100 ? 30 : 24;
  return (
    <OverlapWidget style={{ width, height }}>
      <SvgWidget
        svg={drawScene(sky, palette.scenes[sky], width, height)}
        style={{ width, height }}
      />
      <FlexWidget style={{ width, paddingTop, paddingHorizontal: PANEL_PADDING }}>
        <Line text={label} family="sansBold" size={12} color={color} />
        <Line text={headline} family="serif" size={hasRoom ? headlineSize : 16} color={color} />
        {hasRoom && <Line text={caption} family="sans" size={12} color={color} />}
      </FlexWidget>
    </OverlapWidget>
  );
}

interface RowProps {
  row: WidgetRow;
  palette: WidgetPalette;
}

export function CompactRow({ row, palette }: RowProps): ReactElement {
  const icon = drawIcon(row.icon, palette.tones[row.icon].foreground);
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: COMPACT_ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <SvgWidget svg={icon} style={{ width: 15, height: 15, marginRight: 5 }} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Line text={row.label} family="sans" size={12} color={palette.textMuted} />
      </FlexWidget>
      <Line text={row.value} family="sansBold" size={12} color={palette.text} />
    </FlexWidget>
  );
}

export function WideRow({ row, palette }: RowProps): ReactElement {
  const { foreground, background } = palette.tones[row.icon];
  return (
    <FlexWidget
      {...createLinkProps(row.url, `${row.label} ${row.value}`)}
      style={{
        width: 'match_parent',
        height: WIDE_ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <FlexWidget
        style={{
          padding: 8,
          marginRight: 10,
          borderRadius: 12,
          backgroundColor: background as HexColor,
        }}
      >
        <SvgWidget svg={drawIcon(row.icon, foreground)} style={{ width: 20, height: 20 }} />
      </FlexWidget>
      <FlexWidget>
        <Line text={row.label} family="sans" size={12} color={palette.textMuted} />
        <Line text={row.value} family="sansBold" size={16} color={palette.text} />
      </FlexWidget>
    </FlexWidget>
  );
}
