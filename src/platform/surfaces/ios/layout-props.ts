import type { OngoingTimer } from '@/domain/surfaces/ongoing-timers';
import type { WidgetContent } from '@/domain/surfaces/widget-timeline';

import type { WidgetPalettes } from '../widget-palette';

export interface StatusWidgetProps {
  content: WidgetContent;
  palettes: WidgetPalettes;
}

export interface TimerActivityProps {
  timer: OngoingTimer;
  palettes: WidgetPalettes;
}
