import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type { Point } from '@/types/geometry';
import { pressButton } from './app';

/** Gives the Page tool's viewport a size, which the test renderer does not, and waits for the page. */
export async function waitForPage(): Promise<void> {
  fireEvent(await screen.findByTestId('page-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await screen.findByRole('img');
}

/** From the Editor, opens the page that is `pageNumber`, counted from 1. */
export async function openPageTool(pageNumber = 1): Promise<void> {
  await pressButton(`Page ${pageNumber}`);
  await waitForPage();
}

export function selectTool(name: string): void {
  fireEvent.press(screen.getByRole('tab', { name }));
}

/** Converts fractions of the unzoomed page to points of the viewport. */
export function getViewportPoint({ x, y }: Point): Point {
  const { left, top, width, height } = StyleSheet.flatten(
    screen.getByRole('img').props.style,
  );
  return { x: left + x * width, y: top + y * height };
}

export async function fireGesture(
  testId: string,
  events: object[],
): Promise<void> {
  // A gesture receives the callbacks of the latest render asynchronously.
  await act(async () => {});
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** `from` and `to` are fractions of the unzoomed page. */
export function dragOnPage(
  from: Point,
  to: Point,
  { numberOfPointers = 1, endState = State.END as State } = {},
): Promise<void> {
  return fireGesture('page-pan', [
    { state: State.BEGAN, ...getViewportPoint(from) },
    { state: State.ACTIVE, ...getViewportPoint(from) },
    { state: State.ACTIVE, ...getViewportPoint(to), numberOfPointers },
    { state: endState, ...getViewportPoint(to) },
  ]);
}

/** Performs a screen reader's action on the element that has `label`. */
export function performAction(label: string, actionName: string): void {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
