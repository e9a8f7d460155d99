body {
  background: var(--color-panel);
}

/* The page stays darker than its cards. */
@media (prefers-color-scheme: dark) {
  body {
    background: color-mix(in srgb, var(--color-surface) 65%, black);
  }
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--gap);
}

.spread {
  justify-content: space-between;
}

.end {
  justify-content: flex-end;
}

.fill {
  flex: 1;
  min-inline-size: 0;
}

.wrap {
  flex-wrap: wrap;
}

.wrap > .fill {
  flex-basis: 200px;
}

@media (width < 500px) {
  .wrap > .button {
    flex: auto;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px var(--gutter);
}

@container (inline-size < 600px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

.divided {
  padding-block-start: 16px;
  border-block-start: 1px solid var(--color-border);
}

.unbroken {
  white-space: nowrap;
}

.standalone {
  display: grid;
  grid-template-rows: auto 1fr;
  gap: var(--gutter);
  min-block-size: 100dvh;
  padding: var(--gutter);
}

.standalone .language-toggle {
  background: var(--color-surface);
}

.standalone-card {
  place-self: center;
  inline-size: min(100%, 440px);
  padding: clamp(24px, 6vw, 36px);
  border-radius: var(--radius-dialog);
  background: var(--color-surface);
  box-shadow: var(--shadow-raised);
  text-align: center;
}

.standalone-card :is(.illustration, .artwork) {
  align-self: center;
}
