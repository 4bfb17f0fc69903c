import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const projectDirectory = mkdtempSync(join(tmpdir(), "keepdear-prebuild-"));

function readGeneratedFile(path: string): string {
  return readFileSync(join(projectDirectory, path), "utf8");
}

const readManifest = () => readGeneratedFile("android/app/src/main/AndroidManifest.xml");
const readEntitlements = () => readGeneratedFile("ios/Keepdear/Keepdear.entitlements");

beforeAll(() => {
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(join(__dirname, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(__dirname, "../../node_modules"), join(projectDirectory, "node_modules"));
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "pipe",
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: "https://api.keepdear.example",
      EXPO_PUBLIC_LINK_URL: "https://keepdear.example/",
    },
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the generated Android project", () => {
  test("is excluded from backups and device transfers", () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain(
      'dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    );
  });

  test("requests only the permissions in use", () => {
    const requestedPermissions = readManifest()
      .split("\n")
      .filter((line) => line.includes("<uses-permission") && !line.includes('tools:node="remove"'))
      .map((line) => line.match(/android\.permission\.(\w+)/)?.[1]);

    expect(requestedPermissions).toEqual([
      "INTERNET",
      "READ_CONTACTS",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  test.each(["/w/", "/join/"])("claims the link path %s", (path) => {
    expect(readManifest()).toContain('android:autoVerify="true"');
    expect(readManifest()).toContain(
      `android:host="keepdear.example" android:pathPrefix="${path}"`,
    );
  });

  test("accepts shared text", () => {
    expect(readManifest()).toContain('android:mimeType="text/*"');
  });

  test("raises the size limit of AsyncStorage", () => {
    expect(readGeneratedFile("android/gradle.properties")).toContain(
      "AsyncStorage_db_size_in_MB=512",
    );
  });
});

describe("the generated iOS project", () => {
  test("excludes the vault directory from backups", () => {
    expect(readGeneratedFile("ios/Keepdear/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions.*"vault".*isExcludedFromBackup = true/s,
    );
  });

  test("has a usage text of its own for each permission in use, and for no other", () => {
    const usageTexts = readGeneratedFile("ios/Keepdear/Info.plist").matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+)/g,
    );

    expect(
      Object.fromEntries([...usageTexts].map(([, name, firstWord]) => [name, firstWord])),
    ).toEqual({
      Camera: "Keepdear",
      Contacts: "Keepdear",
      FaceID: "Keepdear",
      PhotoLibrary: "Keepdear",
      PhotoLibraryAdd: "Keepdear",
    });
  });

  test("claims the link domain", () => {
    expect(readEntitlements()).toContain("<string>applinks:keepdear.example</string>");
  });

  test("is entitled to Apple sign-in", () => {
    expect(readEntitlements()).toContain("com.apple.developer.applesignin");
  });
});
