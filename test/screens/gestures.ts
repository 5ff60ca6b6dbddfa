import { act, fireEvent, screen } from '@testing-library/react-native';

export async function press(words) {
  const control = await screen.findByText(words);
  await act(async () => fireEvent.press(control));
}

/** Moves the fake clock on. */
export function pass(ms) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}
