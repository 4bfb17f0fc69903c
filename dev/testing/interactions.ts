import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import type { MemoryServer } from "../server/createMemoryServer";

type Role = Parameters<typeof screen.findByRole>[0];

/** Waits for the control named `name`, and presses it. */
export async function pressControl(name: string | RegExp, role: Role = "button"): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Like `pressControl`, but sends the whole touch sequence, which ancestors can observe. */
export async function tapButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** Waits for the input labelled `label`, and replaces its text. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the switch labelled `label`, and sets it. */
export async function setSwitch(label: string, value: boolean): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), "valueChange", value);
}

/** Chooses `date`, as `YYYY-MM-DD`, in the open date picker. */
export async function pickDate(date: string): Promise<void> {
  await fireEvent.changeText(screen.getByTestId("date-picker"), date);
}

/** Completes the sign-in screen with the code that `server` sends to `email`. */
export async function signInByEmail(server: MemoryServer, email: string): Promise<void> {
  await fillField("Email", email);
  await pressControl("Continue");
  await screen.findByText("Check your email");
  await fillField("Sign-in code", server.getSignInCode(email));
}
