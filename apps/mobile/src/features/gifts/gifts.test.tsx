import { seedSampleAccount } from "@keepdear/dev/sample/seedSampleAccount";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function press(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

function findRow(server, resource, title) {
  return server.listRows(resource).find((row) => row.title === title);
}

test("acceptance check 11: an idea added offline appears at once and syncs after reconnecting", async () => {
  const { server, services } = await renderApp({ path: "/ideas" });
  services.network.setOnline(false);
  await press("Add an idea");
  await fireEvent.changeText(await screen.findByLabelText("Idea"), "Silk scarf");
  await press("Save");
  expect(await screen.findByText("Silk scarf")).toBeOnTheScreen();
  expect(server.listRows("gift-ideas")).toEqual([]);

  services.network.setOnline(true);
  await advanceTimers(100);

  expect(server.listRows("gift-ideas")).toMatchObject([{ title: "Silk scarf", personId: null }]);
});

test("the idea bank filters by person", async () => {
  await renderApp({ path: "/ideas", seed: seedSampleAccount });

  await press("Tomas", "radio");

  expect(await screen.findByText("Pasta machine")).toBeOnTheScreen();
  expect(screen.queryByText("Changing robe")).not.toBeOnTheScreen();
});

test("one tap promises an idea for the person's next date", async () => {
  const { server, seeded } = await renderApp({ path: "/ideas", seed: seedSampleAccount });

  await press("Promise Changing robe");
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
  await press("Add a promise");
  await fireEvent.changeText(await screen.findByLabelText("Gift"), "Cookbook");

  await press(/^For,/);
  await press("Tomas", "radio");
  await press("Save");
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

    await press("Given: Robe", "checkbox");
    await advanceTimers(10_000);

    expect(server.listRows("promises")).toMatchObject([{ done: true, givenOn: "2027-01-10" }]);
    expect(server.listRows("gift-ideas")).toMatchObject([{ status: "given" }]);
  });

  test("frees the idea when it is deleted", async () => {
    const { server } = await renderPromise();
    await press(/^Robe/);

    await press("Delete");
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

  await press(filter, "tab");

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox")).toHaveLength(1);
});

test("an idea for a private person cannot be shared", async () => {
  await renderApp({
    path: "/ideas",
    seed(context) {
      const partner = context.server.createSession("jo@example.com", "Jo").user;
      context.server.linkCouple(context.session.user.id, partner.id, "monthly");
      seedSampleAccount(context);
    },
  });

  await press(/^Changing robe/);

  expect(await screen.findByText("Only you, because Mum is private.")).toBeOnTheScreen();
  expect(screen.queryByText("You and Jo")).not.toBeOnTheScreen();
});
