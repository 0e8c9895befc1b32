import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

/** The tab navigator and a new list both update their state from timers within this time. */
const TRANSITION_MS = 200;

export async function openTab(label: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
  await act(() => delay(TRANSITION_MS));
}
