import { screen } from "@testing-library/react-native";
import { ListPage, Row, Text } from "../index";
import { renderWithProviders } from "../testing/renderWithProviders";

beforeEach(() => jest.useFakeTimers());

function renderList(props) {
  return renderWithProviders(
    <ListPage
      getKey={(title) => title}
      renderItem={(title) => <Row title={title} />}
      empty={<Text>Nothing yet</Text>}
      {...props}
    />,
  );
}

test("a list omits the label of an empty section", async () => {
  await renderList({
    sections: [
      { key: "overdue", label: "Overdue", items: [] },
      { key: "later", label: "Later", items: ["Tickets"] },
    ],
  });
  expect(screen.getByRole("heading")).toHaveTextContent("Later");
});

test("a grid renders the items of an incomplete last line", async () => {
  await renderList({ items: ["Item 1", "Item 2", "Item 3"], columnCount: 2 });
  expect(screen.getAllByText(/^Item/)).toHaveLength(3);
});

test("a list without items shows its empty view", async () => {
  await renderList({ items: [] });
  expect(screen.getByText("Nothing yet")).toBeOnTheScreen();
});

test("a loading list without items shows a skeleton instead of its empty view", async () => {
  await renderList({ items: [], isLoading: true });
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  expect(screen.queryByText("Nothing yet")).toBeNull();
});

test("a loading list keeps its cached items visible", async () => {
  await renderList({ items: ["Tickets"], isLoading: true });
  expect(screen.getByText("Tickets")).toBeOnTheScreen();
});
