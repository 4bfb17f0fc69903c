import { act, fireEvent, screen, within } from "@testing-library/react-native";
import {
  Avatar,
  Button,
  CheckCircle,
  DelayedSpinner,
  ProgressBar,
  RatingInput,
  Row,
  SwitchRow,
} from "../index";
import { renderWithProviders } from "../testing/renderWithProviders";

afterEach(() => jest.useRealTimers());

test("a row's control is outside the row's own button", async () => {
  await renderWithProviders(
    <Row
      title="Book the table"
      onPress={jest.fn()}
      leadingControl={<CheckCircle label="Done" isChecked onChange={jest.fn()} />}
    />,
  );
  expect(screen.getByRole("checkbox", { name: "Done" })).toBeChecked();
  expect(within(screen.getByRole("button")).queryByRole("checkbox")).toBeNull();
});

test("a loading button ignores presses", async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" isLoading onPress={onPress} />);
  await fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(onPress).not.toHaveBeenCalled();
});

test("a switch row reports the new value", async () => {
  const onChange = jest.fn();
  await renderWithProviders(<SwitchRow title="Shared" value={false} onChange={onChange} />);
  await fireEvent(screen.getByRole("switch", { name: "Shared" }), "valueChange", true);
  expect(onChange).toHaveBeenCalledWith(true);
});

test("a rating input reports the pressed level", async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <RatingInput
      kind="dots"
      label="Closeness"
      value={1}
      getLevelLabel={String}
      onChange={onChange}
    />,
  );
  await fireEvent.press(screen.getByRole("radio", { name: "4" }));
  expect(onChange).toHaveBeenCalledWith(4);
});

test("a progress bar clamps a value above 1", async () => {
  await renderWithProviders(<ProgressBar label="Budget" value={1.1} />);
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 100 });
});

test("an avatar keeps a leading emoji whole", async () => {
  await renderWithProviders(<Avatar name=" 🌻 Gran" label="Gran" />);
  expect(screen.getByRole("img")).toHaveTextContent("🌻");
});

test("a delayed spinner appears after one second", async () => {
  jest.useFakeTimers();
  await renderWithProviders(<DelayedSpinner />);
  await act(() => jest.advanceTimersByTime(999));
  expect(screen.queryByLabelText("Loading")).toBeNull();
  await act(() => jest.advanceTimersByTime(1));
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});
