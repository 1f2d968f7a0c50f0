import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { ErrorText } from './error-text';
import { closeScreen } from './navigation';
import { Sheet, type SheetProps } from './sheet';
import { SAVE_FAILURE_MESSAGE, type SubmissionResult, useSubmission } from './use-submission';

type SubmitForm = (save: () => Promise<SubmissionResult>) => void;

interface FormSheetProps extends Omit<SheetProps, 'footer' | 'headerAction' | 'children'> {
  /** Resolves to `invalid` after showing field errors. A rejection is shown as a failed save. */
  onSave: () => Promise<SubmissionResult>;
  /** Makes closing, swiping and Android's back button ask before they discard the input. */
  hasUnsavedChanges: boolean;
  /** False once the errors of a refused save have been corrected, which hides the reminder. */
  hasFieldErrors?: boolean;
  saveLabel?: string;
  /** Replaces the Save button, for a form whose choices save on tap. */
  renderSaveControls?: (submitForm: SubmitForm) => ReactElement;
  /** Runs after a successful save. Defaults to closing the sheet. */
  onSaved?: () => void;
  /** `submitForm` runs another write, such as a deletion, that ends the form as Save does. */
  renderHeaderAction?: (submitForm: SubmitForm) => SheetProps['headerAction'];
  children: SheetProps['children'] | ((submitForm: SubmitForm) => SheetProps['children']);
}

/** A sheet with a Save button, which keeps its input when a save fails. */
export function FormSheet({
  onSave,
  hasUnsavedChanges,
  hasFieldErrors = true,
  saveLabel = 'Save',
  onSaved = closeScreen,
  renderSaveControls,
  renderHeaderAction,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const navigation = useNavigation();
  const { status, submitSave } = useSubmission();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSaved = status === 'saved';
  const handleSaved = useEffectEvent(onSaved);

  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) {
      handleSaved();
    }
  }, [isSaved]);

  /** A tap on another control while the sheet is closing must not write a second time. */
  function submitForm(save: () => Promise<SubmissionResult>): void {
    if (!isSaved) {
      void submitSave(save);
    }
  }

  const footer = (
    <View>
      <ErrorText message={status === 'failed' ? SAVE_FAILURE_MESSAGE : null} align="center" />
      <ErrorText
        message={
          status === 'invalid' && hasFieldErrors
            ? 'Not saved yet – check what’s marked above.'
            : null
        }
        align="center"
      />
      {renderSaveControls?.(submitForm) ?? (
        <Button label={saveLabel} isDisabled={isSaved} onPress={() => submitSave(onSave)} />
      )}
    </View>
  );
  return (
    <Sheet {...sheetProps} headerAction={renderHeaderAction?.(submitForm)} footer={footer}>
      {typeof children === 'function' ? children(submitForm) : children}
      {blockedAction && (
        <ConfirmDialog
          title="Discard your changes?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Sheet>
  );
}
