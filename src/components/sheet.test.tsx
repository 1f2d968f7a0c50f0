import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal, Platform, ScrollView, TextInput } from 'react-native';

import { createNewbornData } from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { actAndFlush, enterText, pressControl } from '@test/user-actions';

import { FormScrollView } from './form-scroll-view';

async function openBottleSheet(): Promise<void> {
  await renderApp(createNewbornData([]));
  await pressControl('Bottle, Add amount');
}

async function openDiscardDialog(): Promise<void> {
  await openBottleSheet();
  await enterText('Amount', '90');
  await pressControl('Close');
  await screen.findByText('Discard your changes?');
}

async function dragHeader(distance: number): Promise<void> {
  const title = screen.getByRole('heading', { name: 'Bottle' });
  await actAndFlush(() => {
    fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 300 } });
    fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 300 + distance } });
  });
}

function showKeyboard(): Promise<void> {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  return actAndFlush(() =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300, screenY: 500 } }),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('a sheet', () => {
  it('scrolls to the focused input when the keyboard shrinks it', async () => {
    await openBottleSheet();
    const focusedInput = {
      measureLayout: (_content: unknown, onSuccess: (...frame: number[]) => void) =>
        onSuccess(0, 400, 300, 50),
    };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput as never);
    const scrollView = screen.UNSAFE_getByType(FormScrollView).findByType(ScrollView);

    await showKeyboard();
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 262 });
  });

  it('hides the keyboard when a dialog opens above it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openDiscardDialog();

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('a sheet on iOS', () => {
    it('asks about unsaved input without presenting a view controller', async () => {
      await openDiscardDialog();

      expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    });
  });
} else {
  describe('a sheet on Android', () => {
    it('closes after a long drag', async () => {
      await openBottleSheet();

      await dragHeader(200);

      expect(screen.queryByLabelText('Amount')).toBeNull();
    });

    it('stays open after a short drag', async () => {
      await openBottleSheet();

      await dragHeader(30);

      expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
    });

    it('keeps unsaved input after a long drag and "Keep editing"', async () => {
      await openBottleSheet();
      await enterText('Amount', '90');

      await dragHeader(200);
      await pressControl('Keep editing');

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('90');
    });
  });
}
