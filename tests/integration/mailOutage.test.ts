import { createRow, getOutcome, sendPut } from "../contract/support/rows";
import { createEmail, createHttpClient, signIn } from "../support/client";
import { findFreePort } from "../support/network";
import { type RealServer, startRealServer } from "../support/realServer";
import { SmtpRelay } from "./support/SmtpRelay";

let relay: SmtpRelay;
let server: RealServer;

beforeAll(async () => {
  relay = new SmtpRelay(await findFreePort());
  const environment = { SMTP_URL: relay.url, MAIL_FROM: "hello@keepdear.example" };
  server = await startRealServer({ binary: "keepdear-server", environment });
  server.getSignInCode = (email) => relay.getSignInCode(email);
});

beforeEach(() => relay.start());

afterAll(() => Promise.all([server.dispose(), relay.stop()]));

function requestCode(email: string): Promise<string> {
  return getOutcome(createHttpClient(server).post("/v1/auth/codes", { email }));
}

test("a code request is refused during an SMTP outage and succeeds after it", async () => {
  const email = createEmail();

  await relay.stop();
  const outcome = await requestCode(email);
  await relay.start();

  expect(outcome).toBe("503 mail_unavailable");
  expect((await signIn(server, { email })).user.email).toBe(email);
});

test("a failed request for another code leaves the delivered code valid", async () => {
  const email = createEmail();
  await requestCode(email);
  await relay.stop();
  await requestCode(email);

  const code = relay.getSignInCode(email);
  const request = createHttpClient(server).post("/v1/auth/sessions", { email, code });

  expect(await getOutcome(request)).toBe("200");
});

test("guests reserve and owners write during an SMTP outage", async () => {
  const owner = await signIn(server);
  const wishlist = await createRow(owner, "wishlists", { sharingEnabled: true });
  const item = await createRow(owner, "wish-items", { wishlistId: wishlist.id });
  const path = `/v1/guest/wishlists/${wishlist.shareToken}/items/${item.id}/reservations`;
  await relay.stop();

  const reservation = { guestName: "Ana", guestEmail: createEmail() };

  expect(await getOutcome(createHttpClient(server).post(path, reservation))).toBe("200");
  expect(await getOutcome(sendPut(owner, "wish-items", item, { title: "Lantern" }))).toBe("200");
});
