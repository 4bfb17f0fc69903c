// Plain JavaScript, because an old Node cannot run the TypeScript scripts.

const REQUIRED_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < REQUIRED_MAJOR_VERSION) {
  console.error(
    `Keepdear needs Node ${REQUIRED_MAJOR_VERSION} or later, not ${process.version}: install it (for example with "nvm install") and run "npm ci" again.`,
  );
  process.exit(1);
}
