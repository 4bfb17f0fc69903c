import fc from "fast-check";
import { createShareToken } from "./shareToken";

test("creates 22 base64url characters from any random bytes", async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 22, maxLength: 22 }), async (bytes) => {
      const token = await createShareToken({ getBytes: async (count) => bytes.slice(0, count) });
      expect(token).toMatch(/^[A-Za-z0-9_-]{22}$/);
    }),
    { seed: 22 },
  );
});
