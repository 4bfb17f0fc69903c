.header-note {
  margin-top: 4px;
  font-size: 1rem;
}

.wish {
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 20px 0;
  border-bottom: 1px solid var(--divider);
}

.wish > .actions:last-child {
  margin-top: auto;
}

.wish-summary {
  display: flex;
  gap: 16px;
}

.wish-text {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 2px;
}

.wish-heading :is(h2, h3) {
  font: 600 1.3125rem / 1.25 var(--serif);
}

.wish-note {
  white-space: pre-line;
}

.priority {
  display: flex;
  float: right;
  gap: 2px;
  margin: 0.4em 0 0 8px;
  color: var(--outline);
  font-size: 0.875rem;
}

.priority .is-filled {
  color: var(--accent);
  fill: currentcolor;
}

.status {
  color: var(--accent);
  font-weight: 600;
}

.status.available {
  color: var(--success);
}

.status.taken,
.is-taken h3 {
  color: var(--text-secondary);
}

.status + .status {
  color: var(--text-secondary);
  font-weight: 400;
}

.is-taken .tile {
  opacity: 0.55;
}

.wish-text progress {
  margin-top: 6px;
}

@media (max-width: 359px) {
  .wish-summary {
    --tile-size: 64px;
    gap: 12px;
  }
}

@media (min-width: 800px) {
  main:has(.wishes) {
    max-width: 1080px;
    padding-inline: 32px;
  }

  .wishes {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 56px;
  }

  .wish {
    --tile-size: 120px;
    gap: 16px;
    padding: 24px 0;
  }
}
