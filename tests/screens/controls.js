import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressControl(name, role = 'button') {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export function enterText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
