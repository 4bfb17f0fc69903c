import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { seedSampleAccount } from "@keepdear/dev/sample/seedSampleAccount";
import { fillField, pickDate, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

function openMum() {
  return renderApp({ seed: seedSampleAccount, path: ({ mum }) => `/people/${mum.id}` });
}

describe("the list", () => {
  test("shows each person's relationship, birthday and closeness", async () => {
    await renderApp({ path: "/people", seed: seedSampleAccount });

    expect(await screen.findByText("Parent · 19 January")).toBeOnTheScreen();
    expect(screen.getByLabelText("Closeness 1 of 5")).toBeOnTheScreen();
  });

  test("is searched without regard to case and accents", async () => {
    await renderApp({ path: "/people", seed: seedSampleAccount });

    await fillField("Search people", "TOMÁŠ");

    expect(screen.getByText("Tomas")).toBeOnTheScreen();
    expect(screen.queryByText("Nina")).toBeNull();
  });

  test("takes several people in a row with the return key", async () => {
    const { server } = await renderApp({ path: "/people" });
    await pressControl("Add a person");

    for (const name of ["Ada", "Bruno"]) {
      await fillField("Name", name);
      await fireEvent(screen.getByLabelText("Name"), "submitEditing");
      await advanceTimers(100);
    }

    expect(server.listRows("people")).toMatchObject([{ name: "Ada" }, { name: "Bruno" }]);
  });
});

describe("a person's page", () => {
  test("counts down to their next date", async () => {
    await openMum();

    expect(await screen.findByRole("button", { name: /Mum turns 60.*9 days/ })).toBeOnTheScreen();
  });

  test.each([
    ["Ideas", "Pottery class for two"],
    ["Promises", "Silk scarf"],
    ["Dates", "19 January"],
  ])("lists their %s", async (tabName, expectedText) => {
    await openMum();

    await pressControl(tabName, "tab");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("adds an idea under that person", async () => {
    const { server, seeded } = await openMum();
    await pressControl("Ideas", "tab");

    await pressControl("Add an idea");
    await fillField("Idea", "Teapot");
    await pressControl("Save");
    await advanceTimers(500);

    expect(server.listRows("gift-ideas")).toContainEqual(
      expect.objectContaining({ title: "Teapot", personId: seeded.mum.id }),
    );
  });

  test("moves the birthday event with an edited birthday", async () => {
    const { server, seeded } = await openMum();

    await pressControl("Edit Mum");
    await pressControl(/^Birthday, /);
    await pickDate("1967-01-21");
    await pressControl("Save");
    await advanceTimers(500);

    expect(server.listRows("date-events")).toContainEqual(
      expect.objectContaining({ id: seeded.mum.birthdayEventId, date: "1967-01-21" }),
    );
  });

  test("stores a chosen photo under that person", async () => {
    const { server, seeded } = await openMum();

    await pressControl("Edit Mum");
    await pressControl("Add a photo");
    await pressControl("Choose a photo");
    await screen.findByText("Change photo");
    await pressControl("Save");
    await advanceTimers(1_000);

    expect(server.listRows("photos")).toMatchObject([{ personId: seeded.mum.id, uploaded: true }]);
  });

  test("offers neither sharing nor deletion for the partner's person", async () => {
    await renderApp({
      seed: (context) =>
        linkPartner(context).addRow("people", {
          name: "Jo's dad",
          relation: "parent",
          closeness: 4,
          visibility: "shared",
        }),
      path: ({ id }) => `/people/${id}`,
    });

    await pressControl("More options");

    expect(await screen.findByText("Edit person")).toBeOnTheScreen();
    expect(screen.queryByText(/Share preferences|Delete person/)).toBeNull();
  });
});

describe("deleting a person", () => {
  async function askToDeleteMum() {
    const app = await openMum();
    await pressControl("More options");
    await pressControl("Delete person");
    return app;
  }

  test("first names what goes with them", async () => {
    await askToDeleteMum();

    expect(
      await screen.findByText(
        /^This also deletes 1 date, 11 preferences, 3 gift ideas(,| and) 1 promise/,
      ),
    ).toBeOnTheScreen();
  });

  test("erases them and their notes on the server", async () => {
    const { server } = await askToDeleteMum();

    await pressControl("Delete");
    await screen.findByText("Deleted Mum");
    await advanceTimers(7_000);

    expect(server.listRows("people").map(({ name }) => name)).not.toContain("Mum");
    expect(server.listRows("preferences")).toEqual([]);
  });

  test("can be undone", async () => {
    const { server } = await askToDeleteMum();

    await pressControl("Delete");
    await pressControl("Undo");
    await advanceTimers(7_000);

    expect(server.listRows("preferences")).toHaveLength(11);
  });
});
