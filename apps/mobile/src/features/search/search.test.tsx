import { seedSampleAccount } from "@keepdear/dev/sample/seedSampleAccount";
import { addVaultDocument } from "@keepdear/dev/sample/vaultDocuments";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { renderApp } from "@keepdear/dev/testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

async function runSearch(query: string) {
  const app = await renderApp({
    path: "/people",
    async seed(context) {
      await seedSampleAccount(context);
      context.seeder.addRow("albums", {
        title: "Paris weekend",
        caption: "Crêpes by the Seine",
        date: "2026-04-02",
      });
      await addVaultDocument(context, { title: "Mortgage deed" });
    },
  });
  await act(() => router.push("/search"));
  await fillField("Search", query);
  return app;
}

test.each([
  ["RAVI", /Ravi/, /^\/people\/./],
  ["péonies", /Peonies/, /^\/people\/./],
  ["shoes mum", /Shoes: EU 39/, /^\/people\/./],
  ["midsummer", /Midsummer/, /^\/dates\/./],
  ["birthday list", /Birthday list/, /^\/wishlist$/],
  ["balcony", /Balcony garden/, /^\/goals\/./],
  ["decide", /Decide/, /^\/goals\/./],
  ["sintra", /Day trip to Sintra/, /^\/goals\/./],
  ["crepes", /Paris weekend/, /^\/memories\/./],
])("the result for %p opens its screen", async (query, resultName, expectedPath) => {
  const app = await runSearch(query);

  await pressControl(resultName);

  expect(app.getPathname()).toMatch(expectedPath);
});

test.each([
  ["saturday market", "Letterpress notebooks"],
  ["concert", "Concert tickets"],
  ["hardback", "Atlas of remote islands"],
  ["tomatoes", "Sow tomatoes"],
])("the result for %p opens its sheet", async (query, title) => {
  await runSearch(query);

  await fireEvent.press(await screen.findByText(title));

  expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();
});

test("the vault is not searched", async () => {
  await runSearch("mortgage");

  expect(await screen.findByText("Nothing matches “mortgage”")).toBeOnTheScreen();
});
