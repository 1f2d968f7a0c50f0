import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '@/components/button';
import { ChildSwitcher } from '@/components/child-switcher';
import { useToday } from '@/components/clock-hooks';
import { ReadErrorState } from '@/components/empty-state';
import { useFormatter } from '@/components/environment';
import { NoChildState } from '@/components/no-child-state';
import { Screen } from '@/components/screen';
import { BackButton, ScreenHeader } from '@/components/screen-header';
import { usePerformAction } from '@/components/use-perform-action';
import type { Database } from '@/database/database';
import { readReport } from '@/database/queries/checkup';
import type { Report, ReportDayCount } from '@/domain/checkup/report';
import { createReportText, type ReportText } from '@/domain/checkup/report-text';
import { getChildDisplayName } from '@/domain/child';
import { createReportHtml } from '@/file-formats/report/report-html';
import { useServices } from '@/state/app-context';
import { useChildren, useSelectedChild } from '@/state/app-state-hooks';
import { useChildSwitcher } from '@/state/use-child-switcher';
import { useLiveQuery } from '@/state/use-live-query';

import { ReportContent } from './report-content';
import { ReportHeading } from './report-heading';

export function ReportScreen(): ReactElement {
  const { clock, fileSharer } = useServices();
  const formatter = useFormatter();
  const performAction = usePerformAction();
  const children = useChildren();
  const child = useSelectedChild();
  const switcherProps = useChildSwitcher();
  const today = useToday();
  const [dayCount, setDayCount] = useState<ReportDayCount>(7);
  const { timeZone } = formatter;
  const query = useLiveQuery(
    useCallback(
      async (database: Database): Promise<Report | null> =>
        child && readReport(database, { child, dayCount, today, now: clock.getNow(), timeZone }),
      [child, dayCount, clock, timeZone, today],
    ),
  );
  const report = query.status === 'ready' ? query.data : null;
  const text =
    report && createReportText(report, getChildDisplayName(report.child, children), formatter);

  function sharePdf(reportText: ReportText): void {
    const fileName = `Checkup report ${reportText.childName} ${today}.pdf`;
    performAction(
      () => fileSharer.sharePdf(fileName, createReportHtml(reportText)),
      'Couldn’t make the PDF',
    );
  }

  const header = (
    <>
      <ScreenHeader title="Checkup report" leading={<BackButton />} />
      <ChildSwitcher {...switcherProps} />
    </>
  );
  const footer = child && (
    <Button
      label="Share PDF"
      glyph={IconShare2}
      isDisabled={!text}
      onPress={() => text && sharePdf(text)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {child ? (
        <ReportHeading
          childName={getChildDisplayName(child, children)}
          dayCount={dayCount}
          onChange={setDayCount}
        />
      ) : (
        <NoChildState />
      )}
      {query.status === 'error' && <ReadErrorState onRetry={query.retry} />}
      {text && <ReportContent text={text} />}
    </Screen>
  );
}
