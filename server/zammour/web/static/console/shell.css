.shell {
  --button-height: var(--touch-target);
  --font-size-button: var(--font-size-body);

  display: grid;
  grid-template: "sidebar alerts" auto "sidebar main" 1fr / 240px minmax(0, 1fr);
  min-block-size: 100dvh;
}

.top-bar {
  display: none;
}

/* The sidebar is a popover, whose default position, size and border this rule replaces. */
.sidebar {
  position: sticky;
  inset: 0 auto auto;
  grid-area: sidebar;
  display: flex;
  flex-direction: column;
  inline-size: auto;
  block-size: 100dvh;
  margin: 0;
  padding: 28px 14px var(--gap);
  border: 0;
  border-inline-end: 1px solid var(--color-border);
  background: var(--color-surface);
  color: inherit;
}

.sidebar .brand,
.sidebar-heading,
.sidebar-link {
  padding-inline: var(--gap);
}

.sidebar-heading {
  margin-block: 16px 4px;
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
}

.sidebar-link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-block-size: 36px;
  border-radius: var(--radius-input);
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.sidebar-link:hover {
  background: var(--color-panel);
}

.sidebar-link[aria-current] {
  background: var(--color-brand-fill);
  color: var(--color-brand-text);
}

.sidebar-footer {
  display: grid;
  gap: 8px;
  margin-block-start: auto;
  padding: var(--gap) 8px 0;
}

.page {
  padding-block: 24px;
  padding-inline: max(28px, calc((100vw - 1700px) / 2));
}

.page .heading {
  font-size: var(--font-size-input);
}

.page-header,
.page-actions {
  display: flex;
  align-items: center;
  gap: var(--gap);
}

.page-header {
  flex-wrap: wrap;
  min-block-size: var(--touch-target);
}

.page-header h1 {
  flex: auto;
}

.page-actions:empty {
  display: none;
}

@media (width < 800px) {
  .shell {
    grid-template: "alerts" auto "top-bar" auto "main" 1fr / minmax(0, 1fr);
  }

  .top-bar {
    display: flex;
    gap: var(--gap);
    padding: 8px 16px;
    border-block-end: 1px solid var(--color-border);
    background: var(--color-surface);
  }

  .menu-button {
    position: relative;
  }

  /* The closed drawer hides the ticket count, so a dot on its button shows an urgent ticket. */
  .shell:has([data-urgent]) .menu-button::after {
    content: "";
    position: absolute;
    inset-block-start: 0;
    inset-inline-end: 0;
    padding: 6px;
    border-radius: 50%;
    background: var(--color-danger);
  }

  .sidebar {
    position: fixed;
    inset-inline-start: 0;
    inline-size: 280px;
  }

  .sidebar:not(:popover-open) {
    display: none;
  }

  .sidebar::backdrop {
    background: var(--color-backdrop);
  }

  /* A popover is not modal, so the tap that closes it would also reach the control below. */
  .sidebar:popover-open + main {
    pointer-events: none;
  }

  .sidebar-link {
    min-block-size: var(--touch-target);
  }

  .page {
    --gutter: 16px;

    padding: var(--gutter);
  }

  .page-actions:has(.tabs, .search) {
    flex-wrap: wrap;
    inline-size: 100%;
  }

  .page-actions .search + .button {
    flex: auto;
  }
}
