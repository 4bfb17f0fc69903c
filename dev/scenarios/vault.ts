import { seedVault } from "../sample/seedVault";
import { addVaultDocument, damageVaultFile, loseVaultKey } from "../sample/vaultDocuments";
import type { Seed } from "../seedContext";

export const scenarios: Record<string, Seed> = {
  vault: seedVault,
  "vault-locked": ({ services }) => services.biometrics.setResult("cancelled"),
  "vault-passcode": ({ services }) => services.biometrics.setDeviceSecurity("passcode"),
  "vault-no-passcode": ({ services }) => services.biometrics.setDeviceSecurity("none"),
  async "vault-damaged"(context) {
    await addVaultDocument(context, { title: "Old passport" });
    await addVaultDocument(context, { title: "Old lease" });
    await loseVaultKey(context);
    const passport = await seedVault(context);
    const { id } = await addVaultDocument(context, { title: "Will" });
    await damageVaultFile(context, `${id}/metadata`);
    await damageVaultFile(context, `${passport.id}/${passport.files[1]?.id}`);
  },
};
