import { fireEvent, screen } from "@testing-library/react-native";

type Role = Parameters<typeof screen.findByRole>[0];

/** Waits for the control named `name`, and presses it. */
export async function pressControl(name: string | RegExp, role: Role = "button"): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the input labelled `label`, and replaces its text. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the switch labelled `label`, and sets it. */
export async function setSwitch(label: string, value: boolean): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), "valueChange", value);
}
