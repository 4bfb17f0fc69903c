import { type Account, signIn } from "../support/client";
import { describeContract } from "./support/describeContract";
import {
  CREATED,
  createRow,
  findPulledRow,
  getOutcome,
  sendDelete,
  sendPut,
  type TestRow,
} from "./support/rows";

const ONE_PIXEL_PNG = Uint8Array.from(
  Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
    "base64",
  ),
);

describeContract("photo content", (server) => {
  let owner: Account;
  let photo: TestRow;
  beforeEach(async () => {
    owner = await signIn(server);
    photo = await createRow(owner, "photos");
  });

  const getPath = () => `/v1/photos/${photo.id}/content`;
  const upload = (account: Account) =>
    account.http.put(getPath(), ONE_PIXEL_PNG, {
      headers: { "Content-Type": "application/octet-stream" },
    });

  test("content is not found before the upload", async () => {
    expect(await getOutcome(owner.http.get(getPath()))).toBe("404 not_found");
  });

  test("uploaded content can be downloaded", async () => {
    expect(await getOutcome(upload(owner))).toBe("204");

    const { status, data } = await owner.http.get(getPath(), { responseType: "arraybuffer" });

    expect(status).toBe(200);
    expect(data.byteLength).toBeGreaterThan(0);
  });

  test("an upload marks the row and keeps its updatedAt", async () => {
    await upload(owner);

    expect(await findPulledRow(owner, photo.id)).toMatchObject({
      uploaded: true,
      updatedAt: CREATED,
    });
  });

  test("a later write of the row keeps it uploaded", async () => {
    await upload(owner);

    expect((await sendPut(owner, "photos", photo, { uploaded: false })).data.uploaded).toBe(true);
  });

  test("another account can neither read nor replace the content", async () => {
    const stranger = await signIn(server);
    await upload(owner);

    expect(await getOutcome(stranger.http.get(getPath()))).toBe("404 not_found");
    expect(await getOutcome(upload(stranger))).toBe("404 not_found");
  });

  test("deleting the album ends downloads and uploads", async () => {
    await upload(owner);

    await sendDelete(owner, "albums", String(photo.albumId));

    expect(await getOutcome(owner.http.get(getPath()))).toBe("404 not_found");
    expect(await getOutcome(upload(owner))).toBe("410 row_deleted");
  });
});
