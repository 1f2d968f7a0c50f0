import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createContractions } from '@test/contraction-series';
import { createLaborData } from '@test/labor-data';
import { renderApp } from '@test/render-app';
import { enterText, findControl, pressControl } from '@test/user-actions';

const activeData = createLaborData(
  createContractions({ count: 6, durationSeconds: 65, intervalMinutes: 4 }),
);
const dataWithNumber = {
  ...activeData,
  profile: { ...activeData.profile, careProviderPhoneNumber: '(212) 555-0142' },
};

describe('"When to call"', () => {
  it('lists the reasons for the care provider and for the emergency number', async () => {
    await renderApp(activeData);

    await pressControl('When to call');

    expect(screen.getByText('Your baby is moving less than usual')).toBeOnTheScreen();
    expect(screen.getByText('You feel or see the cord')).toBeOnTheScreen();
  });

  it('dials a number that was just entered', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    const app = await renderApp({ ...activeData, url: '/when-to-call' });
    await pressControl('Add the number to call');
    await enterText('Phone number', ' +44 20 7946 0018 ');
    await pressControl('Save');
    await app.advanceTime(1000);

    await pressControl('Call +44 20 7946 0018');

    expect(openUrl).toHaveBeenLastCalledWith('tel:+442079460018');
  });

  it('shows the number when the call does not start', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('injected: no dialer'));
    await renderApp(dataWithNumber);

    await pressControl('Call');

    expect(screen.getByText(/didn’t start\. The number is \(212\) 555-0142/)).toBeOnTheScreen();
  });

  it('keeps an invalid number and says what is allowed', async () => {
    await renderApp({ ...activeData, url: '/care-provider-number' });

    await enterText('Phone number', 'Labor ward');
    await pressControl('Save');

    expect(screen.getByText(/^Enter the full number in digits/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('Labor ward');
  });

  it('clears the error once the number is corrected', async () => {
    await renderApp({ ...activeData, url: '/care-provider-number' });
    await enterText('Phone number', 'Labor ward');
    await pressControl('Save');

    await enterText('Phone number', '(212) 555-0142');

    expect(screen.queryByText(/^(Enter the full number|Not saved yet)/)).toBeNull();
  });

  it('removes the number when the field is emptied', async () => {
    await renderApp({ ...dataWithNumber, url: '/when-to-call' });

    await pressControl(/^Change number/);
    await enterText('Phone number', '');
    await pressControl('Remove number');

    expect(await findControl('Add the number to call')).toBeOnTheScreen();
  });

  it('shares the summary as text', async () => {
    const app = await renderApp({ ...activeData, url: '/when-to-call' });

    await pressControl('Share summary');

    expect(app.services.fileSharer.sharedTexts).toEqual([
      expect.stringContaining('Last hour: 6 in 21 minutes'),
    ]);
  });
});
