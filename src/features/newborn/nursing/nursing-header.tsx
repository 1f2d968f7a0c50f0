import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { discardNursing } from '@/commands/newborn/nursing';
import { ChildSwitcher } from '@/components/child-switcher';
import { IconButton } from '@/components/icon-button';
import { closeScreen, returnToHome } from '@/components/navigation';
import { Text } from '@/components/text';
import { usePerformAction } from '@/components/use-perform-action';
import type { ChildActivity } from '@/domain/child-activity';
import { joinTextParts } from '@/domain/format/entry-text';
import { useRunCommand } from '@/state/app-context';
import { useAppState } from '@/state/app-state-hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';

import { useDistinguishingName } from '../use-distinguishing-name';
import { useLogConfirmations } from '../use-log-confirmations';

function describeOpenFeed({ openNursing }: ChildActivity): string | null {
  if (!openNursing) {
    return null;
  }
  return openNursing.activeSide === 'none' ? 'paused' : openNursing.activeSide;
}

export function NursingHeader({ activity }: { activity: ChildActivity }): ReactElement {
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const { describeDiscard } = useLogConfirmations();
  const getDistinguishingName = useDistinguishingName();
  const activities = useAppState((state) => state.activities);
  const { childId, openNursing } = activity;
  const childChoices = activities.map((item) => ({
    value: item.childId,
    label: joinTextParts([getDistinguishingName(item.childId), describeOpenFeed(item)]),
  }));

  function discardFeed(): void {
    performAction(async () => {
      const deletedFeed = await runCommand((context) => discardNursing(context, childId));
      returnToHome();
      return describeDiscard(deletedFeed);
    }, 'Couldn’t discard');
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton label="Close" glyph={IconChevronDown} onPress={closeScreen} />
        <Text
          role="heading"
          variant="bodyBold"
          align="center"
          maximumScale={1.5}
          numberOfLines={1}
          style={styles.title}
        >
          {joinTextParts(['Nursing', getDistinguishingName(childId)])}
        </Text>
        <View style={styles.trailing}>
          {openNursing && (
            <IconButton label="Discard feed" glyph={IconTrash} onPress={discardFeed} />
          )}
        </View>
      </View>
      <ChildSwitcher
        choices={childChoices}
        value={childId}
        onChange={async (nextChildId) => router.setParams({ childId: nextChildId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE + SPACING.sm,
  },
  title: { flex: 1 },
  trailing: { width: TOUCH_TARGET_SIZE },
});
