import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../app/App';
import { createFakeServices, TEST_USER } from './fakeServices';
import { type FakeServices, prepareProfile, type ProfileOptions } from './profiles';

interface RenderOptions extends ProfileOptions {
  services?: FakeServices;
  /** Launches as `TEST_USER`, who takes over the guest's profile. */
  isSignedIn?: boolean;
}

// The preset's mocks record every call: React reads the time for each component that it renders,
// and the recorded native components retain every tree that was rendered.
performance.now = Date.now;
afterEach(() => jest.clearAllMocks());

/** Timers are fake in every screen test. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on in-memory services, and resolves with those services. */
export async function renderApp({
  services = createFakeServices(),
  isSignedIn = false,
  ...profileOptions
}: RenderOptions = {}) {
  jest.useFakeTimers();
  await prepareProfile(services, profileOptions);
  if (isSignedIn) services.auth.currentUser = TEST_USER;
  await render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Presses the control with this accessible name. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function submitSearch(text: string) {
  const field = screen.getByPlaceholderText('Type any Korean to practise');
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  await advanceTime(0);
}

export async function startRecording() {
  await fireEvent(screen.getByLabelText('Record'), 'pressIn');
  await advanceTime(0);
}

export async function stopRecording() {
  await fireEvent(screen.getByLabelText('Stop recording'), 'pressOut');
}

/** Holds the record button for `durationMs`, then waits until the recording has been uploaded. */
export async function recordSpeech(durationMs = 600) {
  await startRecording();
  await advanceTime(durationMs);
  await stopRecording();
  await advanceTime(250);
}

export async function setAppActive(services: FakeServices, isActive: boolean) {
  await act(() => services.appState.setState({ isActive }));
  await advanceTime(0);
}

export async function setOnline(services: FakeServices, isOnline: boolean) {
  await act(() => services.network.setState({ isOnline }));
  await advanceTime(0);
}

/** Returns the matching accessibility labels, in screen order. */
export function listLabels(pattern: RegExp) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
