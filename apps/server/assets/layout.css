main {
  flex: 1;
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
  padding: 16px;
}

footer {
  padding: 32px 16px;
  color: var(--text-secondary);
  font-size: 1rem;
  text-align: center;
}

footer strong {
  color: var(--accent);
  font: 600 1.125rem var(--serif);
}

.page-header {
  display: grid;
  gap: 4px;
  padding: 32px 0 16px;
}

.person-header {
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 16px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.stack.compact {
  gap: 8px;
}

.section-label {
  margin-top: 16px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.secondary,
.hint {
  color: var(--text-secondary);
}

.hint {
  font-size: 1rem;
}

.with-icon,
.notice {
  display: flex;
  gap: 8px;
}

.with-icon > .icon,
.notice > .icon {
  height: 1.4em;
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--accent-tint);
}

.notice > .icon {
  color: var(--accent);
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--tile-size, 88px);
  height: var(--tile-size, 88px);
  border-radius: 23%;
  background: color-mix(in srgb, currentcolor 18%, var(--background));
  color: var(--hue-0);
  font: 600 calc(var(--tile-size, 88px) * 0.4) / 1 var(--serif);
  object-fit: cover;
}

.tile .icon {
  width: 1em;
  height: 1em;
}

.tile.round {
  border-radius: 50%;
}

.person-header .tile {
  background: var(--background);
}

.tile.small {
  --tile-size: 44px;
  font-size: 20px;
}

.hue-1 {
  color: var(--hue-1);
}

.hue-2 {
  color: var(--hue-2);
}

.hue-3 {
  color: var(--hue-3);
}

.hue-4 {
  color: var(--hue-4);
}

.hue-5 {
  color: var(--hue-5);
}

.message {
  display: grid;
  gap: 12px;
  max-width: 400px;
  margin: 0 auto;
  padding: 10vh 0 32px;
  text-align: center;
  text-wrap: pretty;
}

.message :is(h1, h2):not(.section-label) {
  padding: 0;
  font: 600 1.75rem / 1.2 var(--serif);
}

.message .button {
  margin-top: 8px;
}

.illustration {
  display: flex;
  align-items: center;
  justify-content: center;
  margin-bottom: 16px;
}

.illustration > :nth-child(odd) {
  --tile-size: 72px;
  margin: 8px -12px 0;
  rotate: -10deg;
}

.illustration > :nth-child(2) {
  z-index: 1;
  --tile-size: 96px;
}

.illustration > :nth-child(3) {
  rotate: 10deg;
}

.invite-code {
  padding: 20px 0;
  border-radius: 20px;
  background: linear-gradient(135deg, var(--gradient-start), var(--gradient-end));
  font: 600 2.5rem / 1.2 var(--serif);
  letter-spacing: 0.16em;
  text-indent: 0.16em;
  user-select: all;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips li {
  padding: 8px 16px;
  border-radius: 22px;
  background: var(--surface);
}

.chips .allergy {
  color: var(--danger);
}

.rows li + li {
  border-top: 1px solid var(--divider);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
  color: inherit;
  text-decoration: none;
}

.row-text {
  flex: 1;
}

.row-value {
  max-width: 60%;
  font-weight: 600;
  text-align: end;
}

.offline-banner {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
}

.offline-banner .notice {
  justify-content: center;
  border-radius: 0;
  background: var(--text);
  color: var(--background);
  font-size: 1rem;
}

.offline-banner .notice > .icon {
  color: inherit;
}

body:not(.is-offline) .offline-notice,
body:has(.guest-form):not(:has(dialog)) .offline-banner,
body:has(dialog[open]) .offline-banner,
.is-closed ~ .is-initially-closed,
.is-closed ~ .guest-form .button {
  display: none;
}

@media (min-width: 800px) {
  main {
    padding-top: 32px;
  }

  .page-header h1 {
    font-size: 3rem;
  }
}
