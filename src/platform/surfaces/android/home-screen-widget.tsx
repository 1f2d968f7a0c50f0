import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { joinTextParts } from '@/domain/format/entry-text';
import { formatAppLink } from '@/domain/surfaces/app-link';
import type { WidgetPanel } from '@/domain/surfaces/widget-panels';
import type { WidgetContent } from '@/domain/surfaces/widget-timeline';
import { RADIUS } from '@/theme/spacing';

import type { WidgetPalette } from '../widget-palette';
import { drawScene } from './widget-drawings';
import {
  COMPACT_ROW_HEIGHT,
  CompactRow,
  createLinkProps,
  Line,
  PANEL_PADDING,
  Sky,
  WIDE_ROW_HEIGHT,
  WideRow,
} from './widget-parts';

const MINIMUM_COLUMN_WIDTH = 140;
const COLUMN_GAP = 2;
const COMPACT_ROWS_PADDING = 6;

interface AreaProps {
  palette: WidgetPalette;
  width: number;
  height: number;
}

interface PanelProps extends AreaProps {
  panel: WidgetPanel;
}

/** The widget is drawn as a bitmap, so a screen reader has only this label. */
function describePanel({ label, headline, caption, rows }: WidgetPanel): string {
  const rowTexts = rows.map((row) => `${row.label} ${row.value}`);
  return joinTextParts([label, headline, caption || null, ...rowTexts]);
}

function NeutralPanel({ palette, width, height }: AreaProps): ReactElement {
  const linkProps = createLinkProps(formatAppLink({ target: 'home' }), 'Open Newborn');
  return (
    <OverlapWidget {...linkProps} style={{ width, height }}>
      <SvgWidget
        svg={drawScene('day', palette.scenes.day, width, height)}
        style={{ width, height }}
      />
      <FlexWidget style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
        <Line text="Tap to open" family="sans" size={14} color={palette.text} />
      </FlexWidget>
    </OverlapWidget>
  );
}

interface CompactPanelProps extends PanelProps {
  /** The largest row count among the adjacent panels, so that their horizons line up. */
  rowCount: number;
}

function CompactPanel({
  panel,
  palette,
  width,
  height,
  rowCount,
}: CompactPanelProps): ReactElement {
  const rowsHeight = rowCount * COMPACT_ROW_HEIGHT + 2 * COMPACT_ROWS_PADDING;
  return (
    <FlexWidget {...createLinkProps(panel.url, describePanel(panel))} style={{ width, height }}>
      <Sky panel={panel} palette={palette} width={width} height={height - rowsHeight} />
      <FlexWidget
        style={{ width, paddingHorizontal: PANEL_PADDING, paddingVertical: COMPACT_ROWS_PADDING }}
      >
        {panel.rows.map((row) => (
          <CompactRow key={row.icon} row={row} palette={palette} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

function WidePanel({ panel, palette, width, height }: PanelProps): ReactElement {
  const columnWidth = width / 2;
  const Row = height >= panel.rows.length * WIDE_ROW_HEIGHT ? WideRow : CompactRow;
  return (
    <FlexWidget
      {...createLinkProps(panel.url, describePanel(panel))}
      style={{ width, height, flexDirection: 'row', alignItems: 'center' }}
    >
      <Sky panel={panel} palette={palette} width={columnWidth} height={height} />
      <FlexWidget style={{ width: columnWidth, paddingHorizontal: PANEL_PADDING }}>
        {panel.rows.map((row) => (
          <Row key={row.icon} row={row} palette={palette} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

interface HomeScreenWidgetProps extends AreaProps {
  content: WidgetContent;
}

function renderPanels({ content, ...area }: HomeScreenWidgetProps): ReactElement | ReactElement[] {
  const columnCount = Math.max(1, Math.floor(area.width / MINIMUM_COLUMN_WIDTH));
  const firstIndex = Math.max(0, content.selectedPanelIndex + 1 - columnCount);
  const panels = content.panels.slice(firstIndex, firstIndex + columnCount);
  const [firstPanel] = panels;
  if (!firstPanel) {
    return <NeutralPanel {...area} />;
  }
  if (panels.length === 1 && columnCount > 1) {
    return <WidePanel {...area} panel={firstPanel} />;
  }
  const width = (area.width - (panels.length - 1) * COLUMN_GAP) / panels.length;
  const rowCount = Math.max(...panels.map(({ rows }) => rows.length));
  return panels.map((panel) => (
    <CompactPanel key={panel.url} {...area} panel={panel} width={width} rowCount={rowCount} />
  ));
}

/** react-native-android-widget calls this as a plain function, so it and its parts use no hooks. */
export function HomeScreenWidget(props: HomeScreenWidgetProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: COLUMN_GAP,
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: props.palette.surface as HexColor,
      }}
    >
      {renderPanels(props)}
    </FlexWidget>
  );
}
