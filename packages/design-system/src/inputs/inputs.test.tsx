import { fireEvent, screen } from "@testing-library/react-native";
import { CodeField, PickerField, SelectField, TextInputField } from "../index";
import { renderWithProviders } from "../testing/renderWithProviders";

test("a text field shows its error instead of its hint", async () => {
  await renderWithProviders(<TextInputField label="Name" hint="Any name" error="Enter a name" />);
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a name");
  expect(screen.queryByText("Any name")).toBeNull();
});

test("clearing a picker field does not open its picker", async () => {
  const onPress = jest.fn();
  const onClear = jest.fn();
  await renderWithProviders(
    <PickerField label="Due" value="1 May" onPress={onPress} onClear={onClear} />,
  );
  await fireEvent.press(screen.getByRole("button", { name: "Clear, Due" }));
  expect(onClear).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

describe("a code field", () => {
  test.each([
    ["digits", " 123 456\n", "123456"],
    ["alphanumeric", "ab3-de7f", "AB3DE7"],
  ])("of kind %s completes the pasted %j as %s", async (kind, pastedText, expected) => {
    const onComplete = jest.fn();
    await renderWithProviders(
      <CodeField
        label="Code"
        kind={kind}
        value=""
        onChangeText={jest.fn()}
        onComplete={onComplete}
      />,
    );
    await fireEvent.changeText(screen.getByLabelText("Code"), pastedText);
    expect(onComplete).toHaveBeenCalledWith(expected);
  });

  test("does not complete again on a seventh digit", async () => {
    const onComplete = jest.fn();
    await renderWithProviders(
      <CodeField label="Code" value="123456" onChangeText={jest.fn()} onComplete={onComplete} />,
    );
    await fireEvent.changeText(screen.getByLabelText("Code"), "1234567");
    expect(onComplete).not.toHaveBeenCalled();
  });
});

describe("a select field", () => {
  const options = [
    { value: null, label: "No one" },
    { value: "zoe", label: "Zoë" },
    ...Array.from({ length: 20 }, (_, index) => ({
      value: `id${index}`,
      label: `Friend ${index}`,
    })),
  ];

  async function openSelectField() {
    const onChange = jest.fn();
    await renderWithProviders(
      <SelectField label="Person" options={options} value="id3" onChange={onChange} />,
    );
    await fireEvent.press(screen.getByRole("button", { name: "Person, Friend 3" }));
    return onChange;
  }

  test("reports a null option and collapses", async () => {
    const onChange = await openSelectField();
    await fireEvent.press(screen.getByRole("radio", { name: "No one" }));
    expect(onChange).toHaveBeenCalledWith(null);
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("filters a long list, ignoring accents", async () => {
    await openSelectField();
    await fireEvent.changeText(screen.getByLabelText("Search"), "zoe");
    expect(screen.getByRole("radio")).toHaveTextContent("Zoë");
  });

  test("shows the new label when the selected option is renamed", async () => {
    const createField = (label: string) => (
      <SelectField
        label="Person"
        options={[{ value: "a", label }]}
        value="a"
        onChange={jest.fn()}
      />
    );
    await renderWithProviders(createField("Mum"));
    await screen.rerender(createField("Mother"));
    expect(screen.getByText("Mother")).toBeOnTheScreen();
  });
});
