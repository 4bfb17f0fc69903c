/* "optional" with a preload never swaps the font in late, so the layout cannot shift. */
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: optional;
  src: url("fraunces-600.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  /* Keeps a focused control clear of the offline banner. */
  scroll-padding-bottom: 80px;
  --background: #fdf9f7;
  --surface: #f6efec;
  --surface-raised: #ede4e0;
  --text: #241a1c;
  --text-secondary: #66595b;
  --divider: #e7ddd9;
  --outline: #8a7c7e;
  --accent: #9b2c55;
  --on-accent: #fff7f9;
  --accent-tint: #f8e2e9;
  --success: #1b6e47;
  --danger: #bd2318;
  --gradient-start: #f9d5e0;
  --gradient-end: #fbe6d2;
  --scrim: #120e0f99;
  --hue-0: #9b2c55;
  --hue-1: #8a5410;
  --hue-2: #1b6e47;
  --hue-3: #235f9e;
  --hue-4: #5f45a8;
  --hue-5: #70562e;
  --serif: Fraunces, Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #120e0f;
    --surface: #1d1819;
    --surface-raised: #292224;
    --text: #f5efee;
    --text-secondary: #b3a8a8;
    --divider: #30282a;
    --outline: #7a6e70;
    --accent: #f4a0b9;
    --on-accent: #2a0b17;
    --accent-tint: #3a2029;
    --success: #7ad3a4;
    --danger: #ff6b60;
    --gradient-start: #5a2238;
    --gradient-end: #3a2420;
    --scrim: #000000b3;
    --hue-0: #f4a0b9;
    --hue-1: #f2b872;
    --hue-2: #8fd0ae;
    --hue-3: #8dbdf0;
    --hue-4: #bba6f2;
    --hue-5: #e0c49e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: linear-gradient(var(--gradient-start), var(--background) 240px) no-repeat
    var(--background);
  color: var(--text);
  font:
    1.125rem / 1.4 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font: 600 2.125rem / 1.15 var(--serif);
  letter-spacing: -0.01em;
  text-wrap: balance;
}

ul {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.sprite {
  display: none;
}

.icon {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}
