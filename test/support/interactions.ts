import { act, fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { type GestureType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type Name = string | RegExp;

/** Together they outlast every animation and `DOUBLE_TAP_MS`. React commits after each step. */
const IDLE_STEP_COUNT = 6;
const IDLE_STEP_MS = 100;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitUntilIdle() {
  for (let step = 0; step < IDLE_STEP_COUNT; step += 1) await advanceTime(IDLE_STEP_MS);
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

/** Presses each button in turn. */
export async function pressButton(...names: Name[]) {
  for (const name of names) await pressControl('button', name);
}

/** The second press arrives before React has rendered the first. */
export async function doublePressButton(name: Name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitUntilIdle();
}

/** Replaces the text of the field with this label. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

/** Sends the events of a whole gesture, and does not wait for the animation that follows it. */
export function fireGesture(testId: string, events: object[]) {
  const [firstEvent, ...activeEvents] = events;
  fireGestureHandler(getByGestureTestId(testId) as GestureType, [
    { ...firstEvent, state: State.BEGAN },
    { ...firstEvent, state: State.ACTIVE },
    ...activeEvents.map((event) => ({ ...event, state: State.ACTIVE })),
    { ...events.at(-1), state: State.END },
  ]);
}

/** Returns the label of each field that was given the focus in this test, in order. */
export function getFocusedLabels(): string[] {
  // The instances of React Native's TextInput mock share one `focus` function.
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return contexts.map((input) => (input as TextInput).props['aria-label'] ?? '');
}

/** Returns the URI that an image element shows. */
export function getImageUri({ props }: ReturnType<typeof screen.getByTestId>): string {
  return [props.source].flat()[0].uri;
}

/** Keeps a method's later calls pending if `isMatch` accepts them, until the result is called. */
export function suspendCalls<Target extends object>(
  target: Target,
  methodName: keyof Target,
  isMatch: (...parameters: unknown[]) => boolean = () => true,
) {
  const method = target[methodName] as (...parameters: unknown[]) => unknown;
  let resolveGate = () => {};
  const gate = new Promise<void>((resolve) => {
    resolveGate = resolve;
  });
  Object.assign(target, {
    [methodName]: async (...parameters) => {
      if (isMatch(...parameters)) await gate;
      return method(...parameters);
    },
  });
  return async function resumeCalls() {
    resolveGate();
    await waitUntilIdle();
  };
}
