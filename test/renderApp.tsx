import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { FAKE_VIEWS } from './fakeViews';

/** A screen renders its body in its second frame. */
async function waitForNextFrame() {
  await act(() => new Promise(requestAnimationFrame));
}

/** Launches the whole app on `device`. Unmount it and call this again to simulate a restart. */
export async function renderApp({ services, apiClient, clock }) {
  render(<App services={{ ...FAKE_VIEWS, ...services }} apiClient={apiClient} clock={clock} />);
  await screen.findAllByRole('heading');
  await waitForNextFrame();
}

/** Waits for the control, presses it, and lets the resulting database work finish. */
export async function tapControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
  await waitForNextFrame();
}

/** Replaces the text of the field with this label. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

/** Confirms `instant` in the open date or time picker. */
export async function pickDateTime(instant) {
  const picker = await screen.findByTestId('date-time-picker');
  await act(async () => fireEvent(picker, 'confirm', new Date(instant)));
}

/** From the home screen, opens a tab of the unit. */
export async function openUnitTab(tabName, unitName = 'North Pasture') {
  await tapControl(unitName);
  await tapControl(tabName, 'tab');
}
