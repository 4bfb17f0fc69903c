import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { seedSampleAccount } from "@keepdear/dev/sample/seedSampleAccount";
import { fillField, pickDate, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

function findRow(server, resource, title) {
  return server.listRows(resource).find((row) => row.title === title);
}

test("acceptance check 11: an idea added offline appears at once and syncs after reconnecting", async () => {
  const { server, services } = await renderApp({ path: "/ideas" });
  await act(() => services.network.setOnline(false));
  await pressControl("Add an idea");
  await fillField("Idea", "Silk scarf");
  await pressControl("Save");
  expect(await screen.findByText("Silk scarf")).toBeOnTheScreen();
  expect(server.listRows("gift-ideas")).toEqual([]);

  await act(() => services.network.setOnline(true));
  await advanceTimers(100);

  expect(server.listRows("gift-ideas")).toMatchObject([{ title: "Silk scarf", personId: null }]);
});

test("the idea bank filters by person", async () => {
  await renderApp({ path: "/ideas", seed: seedSampleAccount });

  await pressControl("Tomas", "radio");

  expect(await screen.findByText("Pasta machine")).toBeOnTheScreen();
  expect(screen.queryByText("Changing robe")).not.toBeOnTheScreen();
});

test("one tap promises an idea for the person's next date", async () => {
  const { server, seeded } = await renderApp({ path: "/ideas", seed: seedSampleAccount });

  await pressControl("Promise Changing robe");
  await advanceTimers(10_000);

  const idea = findRow(server, "gift-ideas", "Changing robe");
  expect(idea.status).toBe("promised");
  expect(findRow(server, "promises", "Changing robe")).toMatchObject({
    giftIdeaId: idea.id,
    dateEventId: seeded.mum.birthdayEventId,
    dueDate: "2027-01-19",
    price: 7500,
  });
});

test("a new promise proposes the next date of the chosen person", async () => {
  const { server, seeded } = await renderApp({ path: "/promises", seed: seedSampleAccount });
  await pressControl("Add a promise");
  await fillField("Gift", "Cookbook");

  await pressControl(/^For,/);
  await pressControl("Tomas", "radio");
  await pressControl("Save");
  await advanceTimers(100);

  expect(findRow(server, "promises", "Cookbook")).toMatchObject({
    dateEventId: seeded.tomas.birthdayEventId,
    dueDate: "2027-02-14",
  });
});

describe("a promise made from an idea", () => {
  function renderPromise() {
    return renderApp({
      path: "/promises",
      seed({ seeder }) {
        const idea = seeder.addRow("gift-ideas", { title: "Robe", status: "promised" });
        seeder.addRow("promises", { title: "Robe", giftIdeaId: idea.id, dueDate: "2027-01-19" });
      },
    });
  }

  test("marks the idea as given when it is done", async () => {
    const { server } = await renderPromise();

    await pressControl("Given: Robe", "checkbox");
    await advanceTimers(10_000);

    expect(server.listRows("promises")).toMatchObject([{ done: true, givenOn: "2027-01-10" }]);
    expect(server.listRows("gift-ideas")).toMatchObject([{ status: "given" }]);
  });

  test("frees the idea when it is deleted", async () => {
    const { server } = await renderPromise();
    await pressControl(/^Robe/);

    await pressControl("Delete");
    await screen.findByText("Deleted Robe");
    await advanceTimers(10_000);

    expect(server.listRows("gift-ideas")).toMatchObject([{ status: "idea" }]);
  });
});

test.each([
  ["Overdue", "Concert tickets"],
  ["Done", "Silk scarf"],
])("the %s filter lists only %s", async (filter, expectedTitle) => {
  await renderApp({ path: "/promises", seed: seedSampleAccount });

  await pressControl(filter, "tab");

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox")).toHaveLength(1);
});

test("the day on which a gift was given can be edited", async () => {
  const { server } = await renderApp({
    path: "/promises",
    seed: ({ seeder }) =>
      seeder.addRow("promises", {
        title: "Robe",
        dueDate: "2027-01-05",
        done: true,
        givenOn: "2027-01-09",
      }),
  });
  await pressControl("Done", "tab");
  await pressControl(/^Robe/);

  await pressControl(/^Given on/);
  await pickDate("2027-01-04");
  await pressControl("Save");
  await advanceTimers(100);

  expect(server.listRows("promises")).toMatchObject([
    { dueDate: "2027-01-05", givenOn: "2027-01-04" },
  ]);
});

test("an idea for a private person cannot be shared", async () => {
  await renderApp({
    path: "/ideas",
    seed(context) {
      linkPartner(context);
      seedSampleAccount(context);
    },
  });

  await pressControl(/^Changing robe/);

  expect(await screen.findByText("Only you, because Mum is private.")).toBeOnTheScreen();
  expect(screen.queryByText("You and Jo")).not.toBeOnTheScreen();
});

test("an idea's person can be added without leaving the form", async () => {
  const { server } = await renderApp({ path: "/ideas" });
  await pressControl("Add an idea");
  await fillField("Idea", "Sweet pea seeds");

  await pressControl("For");
  await fillField("Name", "Gran");
  await pressControl("Add");
  await screen.findByRole("button", { name: "For, Gran" });
  await pressControl("Save");
  await advanceTimers(100);

  const [gran] = server.listRows("people");
  expect(gran.name).toBe("Gran");
  expect(server.listRows("gift-ideas")).toMatchObject([{ personId: gran.id }]);
});

test("an idea added from Home offers the way to it", async () => {
  await renderApp({ seed: seedSampleAccount });
  await pressControl("Add");
  await pressControl("Gift idea");
  await fillField("Idea", "Sweet pea seeds");
  await pressControl("Save");

  await pressControl("See all");

  expect(await screen.findByText("Sweet pea seeds")).toBeOnTheScreen();
});
