import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the frontmost control of that name, as a dialog can repeat a screen's button. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
