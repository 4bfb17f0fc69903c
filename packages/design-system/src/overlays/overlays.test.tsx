import { act, fireEvent, screen } from "@testing-library/react-native";
import Trash from "lucide-react-native/icons/trash";
import { createContext, use } from "react";
import { BackHandler } from "react-native";
import {
  Button,
  Sheet,
  SheetHost,
  Text,
  useActionMenu,
  useConfirm,
  useSheet,
  useShowToast,
} from "../index";
import { renderWithProviders } from "../testing/renderWithProviders";

let hooks: ReturnType<typeof useOverlayHooks>;

function useOverlayHooks() {
  return {
    openSheet: useSheet(),
    openMenu: useActionMenu(),
    confirm: useConfirm(),
    showToast: useShowToast(),
  };
}

function Page() {
  hooks = useOverlayHooks();
  return <Text>Page</Text>;
}

const advanceTime = (durationMs = 1000) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const queryHeading = (name: string) => screen.queryByRole("heading", { name });

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

async function openSheet(title: string, props = {}) {
  await act(() =>
    hooks.openSheet((close) => (
      <Sheet title={title} {...props}>
        <Button label="Save" onPress={close} />
      </Sheet>
    )),
  );
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderWithProviders(<Page />);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe("a sheet", () => {
  test("hides the page from screen readers while it is open", async () => {
    await openSheet("Task");
    expect(queryHeading("Task")).toBeOnTheScreen();
    expect(screen.queryByText("Page")).toBeNull();
  });

  test("unmounts and calls onClosed once after it closes", async () => {
    const onClosed = jest.fn();
    await openSheet("Task", { onClosed });
    await pressButton("Close");
    expect(screen.queryByText("Task", { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText("Page")).toBeOnTheScreen();
    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  test("with unsaved input stays open when the user keeps editing", async () => {
    await openSheet("Task", { isDirty: true });
    await pressButton("Close");
    await pressButton("Keep editing");
    expect(queryHeading("Task")).toBeOnTheScreen();
  });

  test("with unsaved input closes when the user discards it", async () => {
    await openSheet("Task", { isDirty: true });
    await pressButton("Close");
    await pressButton("Discard");
    expect(screen.getByText("Page")).toBeOnTheScreen();
  });

  test("with unsaved input closes without a question when close is called", async () => {
    await openSheet("Task", { isDirty: true });
    await pressButton("Save");
    expect(screen.getByText("Page")).toBeOnTheScreen();
  });

  test("that is opened during a dismissal waits for it", async () => {
    await openSheet("First");
    await fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await act(() => hooks.openSheet(() => <Sheet title="Second" />));
    expect(queryHeading("Second")).toBeNull();
    await advanceTime();
    expect(queryHeading("Second")).toBeOnTheScreen();
  });

  test("closes alone on the back button when it is the topmost of two", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await openSheet("Lower");
    await openSheet("Upper");
    const listeners = addListener.mock.calls.map(([, listener]) => listener);
    await act(() => listeners.toReversed().some((listener) => listener()));
    await advanceTime();
    expect(screen.queryByText("Upper", { includeHiddenElements: true })).toBeNull();
    expect(queryHeading("Lower")).toBeOnTheScreen();
  });

  test("sees the contexts above its host", async () => {
    const NameContext = createContext("default");
    const NameSheet = () => <Sheet title={use(NameContext)} />;
    await renderWithProviders(
      <NameContext value="Provided">
        <SheetHost>
          <Page />
        </SheetHost>
      </NameContext>,
    );
    await act(() => hooks.openSheet(() => <NameSheet />));
    expect(queryHeading("Provided")).toBeOnTheScreen();
  });
});

test("a menu action runs only after the menu has closed", async () => {
  const onPress = jest.fn();
  await act(() =>
    hooks.openMenu({ title: "Mum", actions: [false, { label: "Delete", icon: Trash, onPress }] }),
  );
  await fireEvent.press(screen.getByRole("button", { name: "Delete" }));
  expect(onPress).not.toHaveBeenCalled();
  await advanceTime();
  await advanceTime();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves a confirmation over a sheet with %s", async (buttonName, expected) => {
  const onResolve = jest.fn();
  await openSheet("Task");
  await act(() => {
    hooks.confirm({ title: "Delete it?", confirmLabel: "Delete" }).then(onResolve);
  });
  await advanceTime();
  await pressButton(buttonName);
  expect(onResolve).toHaveBeenCalledWith(expected);
});

describe("a toast", () => {
  test("runs onUndo and disappears when Undo is pressed over a sheet", async () => {
    const onUndo = jest.fn();
    await openSheet("Task");
    await act(() => hooks.showToast({ message: "Deleted", onUndo }));
    await pressButton("Undo");
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Deleted")).toBeNull();
  });

  test("gets its full duration when it replaces another", async () => {
    await act(() => hooks.showToast({ message: "First" }));
    await advanceTime(4000);
    await act(() => hooks.showToast({ message: "Second" }));
    await advanceTime(4000);
    expect(screen.getByRole("alert")).toHaveTextContent("Second");
    await advanceTime(1000);
    expect(screen.queryByRole("alert")).toBeNull();
  });
});
