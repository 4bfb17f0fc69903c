import { expect, test } from "../support/playwright/screenshotFixtures";

const EMAIL = "nina@example.com";

test("sign-in steps", async ({ page, openApp, pressButton, capture }) => {
  await openApp();
  await expect(page.getByLabel("Email")).toBeVisible();
  await capture("sign-in-welcome");

  await page.getByLabel("Email").fill("nina@example");
  await pressButton("Continue");
  await capture("sign-in-email-error");

  await page.getByLabel("Email").fill(EMAIL);
  await pressButton("Continue");
  await page.getByLabel("Sign-in code").fill("482");
  await capture("sign-in-code");

  const code = await page.evaluate((email) => keepdearControls.server?.getSignInCode(email), EMAIL);
  await page.getByLabel("Sign-in code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("wrong or has expired")).toBeVisible();
  await capture("sign-in-code-error");

  await page.getByLabel("Sign-in code").fill(code ?? "");
  await page.getByLabel("Your name").fill("Nina");
  await capture("sign-in-name");
});

for (const scenario of ["sign-in-apple", "sign-in-expired"]) {
  test(scenario, async ({ page, openApp, capture }) => {
    await openApp({ scenario });
    await expect(page.getByRole("button", { name: /Apple/ })).toBeVisible();
    await capture(scenario);
  });
}
