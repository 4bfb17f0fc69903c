.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: none;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition: filter 150ms ease-out;
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.button.tonal {
  border-color: transparent;
  background: var(--surface-raised);
}

.button:active,
.button[aria-busy],
[aria-busy] > .button {
  opacity: 0.65;
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(1.08);
  }

  .button:not(.primary, .tonal):hover {
    background: var(--surface);
  }
}

@media (scripting: none) {
  .button[data-copy] {
    display: none;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions > * {
  display: flex;
  flex: 1 1 5.5em;
}

.actions .button {
  flex-grow: 1;
}

.back-link {
  display: inline-flex;
  align-items: center;
  justify-self: start;
  gap: 4px;
  min-height: 44px;
  margin-left: -4px;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-weight: 600;
}

.field label span {
  color: var(--text-secondary);
  font-weight: 400;
}

input,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}

input:focus-visible,
textarea:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}

input[readonly] {
  border-color: transparent;
  text-overflow: ellipsis;
}

.copy-field {
  display: flex;
  gap: 8px;
}

.copy-field .button {
  flex: 0 0 7em;
}

[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 1rem;
  font-weight: 500;
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--surface-raised);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent);
}

progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--accent);
}

dialog {
  width: 100%;
  max-width: 520px;
  max-height: calc(100dvh - 16px);
  margin: auto auto 0;
  padding: 0;
  overscroll-behavior: contain;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: var(--background);
  box-shadow: 0 0 0 1px var(--divider);
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog h1 {
  padding-right: 44px;
  font-size: 1.75rem;
}

.dialog-content {
  padding: 24px 16px;
}

.button.dialog-close {
  position: absolute;
  top: 16px;
  right: 12px;
  width: 48px;
  border-radius: 50%;
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 24px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  dialog[open] {
    animation: slide-in 220ms ease-out;
  }
}

@media (min-width: 600px) {
  dialog {
    margin: auto;
    border-radius: 20px;
  }

  .dialog-content {
    padding: 24px;
  }
}
